import type { StationId } from '@jodi/railway/network';
import { destinationOf, type Run } from '@jodi/railway/runs';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { IconButton } from '@/core/components/icon-button';
import { useLocale, type Locale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { formatMoment } from '@/core/i18n/time-phrases';
import { useNotify } from '@/core/notice/notice';
import { shareText } from '@/core/share/share-text';
import { stationName } from '@/features/stations';
import { formatLiveStatus, formatRunStatus, whereabouts } from '../run-phrases';
import type { Trains } from '../use-trains';

interface Props {
  run: Run;
  trains: Trains;
  toId?: StationId;
}

/** One line for whoever is waiting at the other end. */
function describe(locale: Locale, { run, trains, toId }: Props): string {
  const { t } = locale;
  const end =
    run.calls.find((call) => call.stationId === toId) ?? destinationOf(run);
  const status = end.isCancelled
    ? formatRunStatus(t, trains, run, [end])
    : formatLiveStatus(t, trains, run, [end]);
  return line(
    `MMTS ${run.trainNo}`,
    whereabouts(locale, run, trains.now),
    `${stationName(locale, end.stationId)} ${formatMoment(t, end.arrival, trains.now)}`,
    status.text,
  );
}

export function ShareButton(props: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const notify = useNotify();

  async function share(): Promise<void> {
    try {
      const way = await shareText(describe(locale, props));
      if (way === 'clipboard') notify({ message: t('trains.copied') });
    } catch {
      notify({ message: t('trains.notShared') });
    }
  }

  return (
    <IconButton
      icon={Share2}
      label={t('trains.share')}
      onPress={() => void share()}
    />
  );
}
