import { network } from '@jodi/railway/bundled/network';
import { runKey } from '@jodi/railway/runs';
import type { ReactNode } from 'react';
import type { Trains } from '@/features/trains';
import type { Selection } from '../map-screen/use-selection';
import { useFocusReturn } from './focus';
import { StationPage } from './station-page';
import { TrainPage } from './train-page';

interface Props {
  selection: Selection;
  trains: Trains;
}

/** Goes from a station's departures to one train's stops, and back. */
export function Details({ selection, trains }: Props): ReactNode {
  const { runs, highlight, choose, closeDetails } = selection;
  const { stationId, run } = highlight;
  const station = network.station(stationId ?? '');
  useFocusReturn();

  if (run) {
    return (
      <TrainPage
        key={runKey(run)}
        run={run}
        fromId={stationId}
        trains={trains}
        onBack={station && (() => choose({ stationId: station.id }))}
        onClose={closeDetails}
      />
    );
  }
  return (
    station && (
      <StationPage
        key={station.id}
        station={station}
        trains={trains}
        runs={runs}
        onChoose={choose}
        onClose={closeDetails}
      />
    )
  );
}
