import type { StationPair } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { stopsOf } from '../../domain/stops';
import { Hop } from './hop';
import { StopRow } from './stop-row';

interface Props {
  run: Run;
  now: Instant;
  /** The rider's stations, which are marked. */
  pair?: Partial<StationPair>;
  /** Starts where the train is, for a view that has little room. */
  skipsPassed?: boolean;
}

/** A run stop by stop, down a dotted line. */
export function StopTimeline({
  run,
  now,
  pair = {},
  skipsPassed,
}: Props): ReactNode {
  const stops = stopsOf(run, pair.toId).filter(
    ({ progress }) => !skipsPassed || progress !== 'passed',
  );
  return (
    <View>
      {stops.map((stop, index) => {
        const next = stops[index + 1];
        return (
          <Fragment key={index}>
            <StopRow stop={stop} run={run} now={now} pair={pair} />
            {next && <Hop from={stop} to={next} />}
          </Fragment>
        );
      })}
    </View>
  );
}
