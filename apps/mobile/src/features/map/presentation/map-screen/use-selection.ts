import { network } from '@jodi/railway/bundled/network';
import type { StationId } from '@jodi/railway/network';
import { runKey, type Run } from '@jodi/railway/runs';
import { DAY } from '@jodi/railway/time';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useLinkCode } from '@/core/navigation/use-link-param';
import { plannerFor } from '@/features/journeys';
import type { Trains } from '@/features/trains';
import { reachFrom, reachWindow } from '../../domain/reach';
import type { Choice, Highlight } from '../../domain/scene';

export interface Selection {
  /** Those that can be chosen. */
  runs: readonly Run[];
  highlight: Highlight;
  /** A station stays chosen when its sheet closes, to explore its reach. */
  hasDetails: boolean;
  choose: (choice: Choice) => void;
  closeDetails: () => void;
  clear: () => void;
}

interface Details {
  runKey?: string;
  /** The station whose sheet the rider closed. A link to another opens anew. */
  closedId?: StationId;
}

// Some outer stations see no train from Friday night until Monday.
const LOOK_AHEAD = 3 * DAY;

/** The chosen station, which lives in the link, and the chosen train. */
export function useSelection({ now, runsDuring }: Trains): Selection {
  const stationId = network.station(useLinkCode('station') ?? '')?.id;
  const [details, setDetails] = useState<Details>({});

  return useMemo(() => {
    // Only a station's departures include trains that are not yet running.
    const end = stationId ? now + LOOK_AHEAD : now;
    const runs = runsDuring({ start: now, end });
    const run = runs.find((each) => runKey(each) === details.runKey);
    const reach =
      stationId && !run
        ? reachFrom(plannerFor(runsDuring(reachWindow(now))), stationId, now)
        : undefined;

    return {
      runs,
      highlight: { stationId, reach, run },
      hasDetails: Boolean(run ?? (stationId && stationId !== details.closedId)),
      choose(choice) {
        if ('stationId' in choice)
          router.setParams({ station: choice.stationId });
        setDetails('run' in choice ? { runKey: runKey(choice.run) } : {});
      },
      closeDetails: () => setDetails({ closedId: stationId }),
      clear: () => router.setParams({ station: undefined }),
    };
  }, [details, now, runsDuring, stationId]);
}
