import { movementTime } from '@jodi/railway/board';
import { formatClock } from '@jodi/railway/time';
import { memo, type ReactNode } from 'react';
import { ListRow } from '@/core/components/list-row';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import { formatMoment, formatOtherDay } from '@/core/i18n/time-phrases';
import type { BoardRow } from '../domain/board';
import {
  formerTime,
  movementStatus,
  platformNote,
  trainLine,
} from './movement-phrases';
import { PlatformBadge } from './platform-badge';
import type { Age } from './use-terminal';

interface Props {
  movement: BoardRow;
  age: Age;
}

export const MovementRow = memo(function MovementRow({
  movement,
  age,
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { platform, lastExpectedAt } = movement;
  const time = movementTime(movement);

  const isCancelled = movement.status === 'CANCELLED';
  // An expired board keeps no live data except a completed arrival or departure.
  const isOutdated =
    age.freshness === 'expired'
      ? movement.status === 'ARRIVED'
      : age.freshness === 'outdated' && !isCancelled;
  const isGrey = isOutdated || isCancelled || movement.status === 'DEPARTED';
  const isChanged = Boolean(platform && movement.previousPlatform) && !isGrey;
  const color = isGrey ? 'muted' : 'text';

  const name = locale.local(movement.trainName);
  const train = trainLine(locale, movement);
  const day = formatOtherDay(t, time, age.now);
  const former = formerTime(t, movement, age.now);
  const status = movementStatus(t, movement, age);
  const note =
    lastExpectedAt && !isCancelled
      ? t('terminal.lastExpected', {
          time: formatMoment(t, lastExpectedAt, age.now),
        })
      : platformNote(t, movement, age);
  const warning = isOutdated && t('status.outdated');

  return (
    <ListRow
      sentence={sentence(
        name,
        train,
        formatMoment(t, time, age.now),
        status.text,
        former && t('terminal.timetabled', { time: former }),
        platform !== null && t('terminal.platform', { platform }),
        note,
        warning,
      )}
      leading={
        <PlatformBadge
          platform={platform}
          isChanged={isChanged}
          isGrey={isGrey}
        />
      }
      trailing={
        <>
          {day && (
            <Text size="caption" color={color}>
              {day}
            </Text>
          )}
          <Text bold size="title" color={color} struck={isCancelled}>
            {formatClock(time)}
          </Text>
          {former && (
            <Text struck size="caption" color="muted">
              {former}
            </Text>
          )}
          <StatusText
            text={status.text}
            color={isOutdated ? 'muted' : status.color}
          />
        </>
      }
    >
      <Text bold color={color}>
        {name}
      </Text>
      <Text size="detail" color="muted">
        {train}
      </Text>
      {note && (
        <Text
          bold={isChanged}
          size="detail"
          color={isChanged ? 'late' : 'muted'}
        >
          {note}
        </Text>
      )}
      {warning && (
        <Text size="detail" color="muted">
          {warning}
        </Text>
      )}
    </ListRow>
  );
});
