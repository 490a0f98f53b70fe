import type { StationId } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import type { ReactNode } from 'react';
import { Text } from '@/core/components/text';
import { useLocale } from '@/core/i18n/locale';
import { line } from '@/core/i18n/phrases';
import { formatOtherDay } from '@/core/i18n/time-phrases';
import {
  direction,
  formatLiveStatus,
  StopTimeline,
  type Trains,
} from '@/features/trains';
import { Page, type PageActions } from './page';

interface Props extends PageActions {
  run: Run;
  fromId: StationId | undefined;
  trains: Trains;
}

export function TrainPage({
  run,
  fromId,
  trains,
  ...actions
}: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const status = formatLiveStatus(t, trains, run);
  return (
    <Page
      {...actions}
      title={direction(locale, run)}
      subtitle={
        <Text bold size="caption" color={status.color}>
          {line(
            run.trainNo,
            formatOtherDay(t, run.calls[0].departure, trains.now),
            status.text,
          )}
        </Text>
      }
    >
      <StopTimeline
        skipsPassed={run.status.kind !== 'finished'}
        run={run}
        now={trains.now}
        pair={{ fromId }}
      />
    </Page>
  );
}
