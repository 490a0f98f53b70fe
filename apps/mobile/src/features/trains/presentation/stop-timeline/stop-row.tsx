import type { StationPair } from '@jodi/railway/network';
import { isLive, isOutdated, type Run } from '@jodi/railway/runs';
import { formatClock, type Instant } from '@jodi/railway/time';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { RoundIcon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { useLocale, type Locale } from '@/core/i18n/locale';
import { line, sentence } from '@/core/i18n/phrases';
import { formatCountdown } from '@/core/i18n/time-phrases';
import { radius, space, type ColorName } from '@/core/theme/tokens';
import { themedStyles } from '@/core/theme/use-colors';
import { routeColor, stationName } from '@/features/stations';
import type { Stop } from '../../domain/stops';
import { whereabouts } from '../run-phrases';

export const MARKER_SIZE = 40;

const ICONS = {
  cancelled: X,
  passed: Check,
  'just-left': TrainFront,
  standing: TrainFront,
  ahead: MapPin,
};

interface Props {
  stop: Stop;
  run: Run;
  now: Instant;
  pair: Partial<StationPair>;
}

function progressPhrase(
  locale: Locale,
  { stop, run, now }: Props,
): string | undefined {
  const { t } = locale;
  switch (stop.progress) {
    case 'cancelled':
      return t('status.cancelled');
    case 'passed':
      return t('trains.passed');
    case 'just-left':
      return isLive(run) ? t('trains.lastLeft') : whereabouts(locale, run, now);
    case 'standing':
      return isLive(run)
        ? t('trains.atPlatform')
        : whereabouts(locale, run, now);
    case 'ahead':
      return stop.expected && isLive(run)
        ? formatCountdown(t, stop.expected, now)
        : undefined;
  }
}

function markerColor({ stop: { progress }, run }: Props): ColorName {
  if (progress === 'ahead') return isOutdated(run) ? 'muted' : 'accent';
  return ICONS[progress] === TrainFront && isLive(run)
    ? routeColor(run.routeId)
    : 'muted';
}

export function StopRow(props: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const { stop, run, pair } = props;
  const { stationId, isCancelled } = stop.call;

  const name = stationName(locale, stationId);
  const mark =
    (stationId === pair.fromId && t('trains.boardHere')) ||
    (stationId === pair.toId && t('trains.alightHere'));
  const detail = line(progressPhrase(locale, props), !isCancelled && mark);
  const scheduled = formatClock(stop.scheduled);
  const time = formatClock(stop.expected ?? stop.scheduled);
  const isToCome = stop.progress === 'ahead' || stop.progress === 'standing';
  const color = isToCome && !isOutdated(run) ? 'text' : 'muted';
  // On a reported run, a time from the timetable must not pass for a real one.
  const timeNote =
    time === scheduled
      ? !isToCome && !isCancelled && t('status.scheduled')
      : `${t('status.scheduled')} ${scheduled}`;

  return (
    <ListRow
      sentence={sentence(name, time, timeNote, detail)}
      hasDivider={false}
      style={[styles.row, mark !== false && styles.marked]}
      leading={
        <RoundIcon
          icon={ICONS[stop.progress]}
          color={markerColor(props)}
          size={MARKER_SIZE}
        />
      }
      trailing={
        <>
          <Text bold={isToCome} color={color} struck={isCancelled}>
            {time}
          </Text>
          {timeNote && (
            <Text size="caption" color="muted" struck={time !== scheduled}>
              {time === scheduled ? timeNote : scheduled}
            </Text>
          )}
        </>
      }
    >
      <Text bold color={color}>
        {name}
      </Text>
      {detail !== '' && (
        <Text size="detail" color="muted">
          {detail}
        </Text>
      )}
    </ListRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: 0 },
  marked: {
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
}));
