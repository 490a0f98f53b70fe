import { isOutdated, isRideCancelled, type Ride } from '@jodi/railway/runs';
import { formatClock, type Instant } from '@jodi/railway/time';
import { router } from 'expo-router';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { RoundIcon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { StatusText } from '@/core/components/status-text';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { sentence } from '@/core/i18n/phrases';
import type { Status } from '@/core/i18n/status-phrases';
import { routeColor } from '@/features/stations';
import { direction } from './run-phrases';
import { trainLink } from './train-link';

export interface TrainRowProps {
  ride: Ride;
  time: Instant;
  /** Under the time: a countdown, or the day. */
  when?: string;
  status?: Status;
  /** The quiet lines under the direction. */
  details: string[];
  hasDivider?: boolean;
  /** By default the row opens the train's stops. */
  onPress?: () => void;
}

/** How every list draws a commuter train. */
export function TrainRow({
  ride,
  time,
  when,
  status,
  details,
  hasDivider,
  onPress,
}: TrainRowProps): ReactNode {
  const { run, board, alight } = ride;
  const title = direction(useLocale(), run);
  const isCancelled = isRideCancelled(ride);
  const isGrey = isCancelled || isOutdated(run);
  const color = isGrey ? 'muted' : 'text';
  const openStops = (): void =>
    router.push(
      trainLink(run, { fromId: board.stationId, toId: alight.stationId }),
    );

  return (
    <ListRow
      sentence={sentence(
        formatClock(time),
        when,
        status?.text,
        title,
        ...details,
      )}
      leading={
        <RoundIcon
          icon={TrainFront}
          color={isGrey ? 'muted' : routeColor(run.routeId)}
        />
      }
      trailing={
        <>
          <Text bold size="title" color={color} struck={isCancelled}>
            {formatClock(time)}
          </Text>
          {when && (
            <Text size="caption" color={color}>
              {when}
            </Text>
          )}
          {status && <StatusText {...status} />}
        </>
      }
      hasDivider={hasDivider}
      onPress={onPress ?? openStops}
    >
      <Text bold color={color}>
        {title}
      </Text>
      {details.map((detail) => (
        <Text key={detail} size="detail" color="muted">
          {detail}
        </Text>
      ))}
    </ListRow>
  );
}
