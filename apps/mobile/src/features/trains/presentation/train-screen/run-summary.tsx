import { network } from '@jodi/railway/bundled/network';
import { destinationOf, originOf, type Run } from '@jodi/railway/runs';
import type { ReactNode } from 'react';
import { Card } from '@/core/components/card';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { formatDay } from '@/core/i18n/time-phrases';
import { PairName } from '@/features/stations';
import { formatLiveStatus, runningDays, whereabouts } from '../run-phrases';
import type { Trains } from '../use-trains';

interface Props {
  run: Run;
  trains: Trains;
}

export function RunSummary({ run, trains }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const trip = network.trip(run.trainNo);
  const status = formatLiveStatus(t, trains, run);

  return (
    <Card>
      <PairName
        fromId={originOf(run).stationId}
        toId={destinationOf(run).stationId}
      />
      <Text size="detail" color="muted">
        {line(
          formatDay(t, run.serviceDate, trains.now),
          trip && runningDays(t, trip.daysMask),
          whereabouts(locale, run, trains.now),
        )}
      </Text>
      <Text bold size="detail" color={status.color}>
        {status.text}
      </Text>
    </Card>
  );
}
