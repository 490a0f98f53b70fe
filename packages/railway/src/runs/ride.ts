import type { StationPair } from '../network';
import type { Call, Run } from './run';

/** The part of a run between boarding and alighting. */
export interface Ride {
  run: Run;
  board: Call;
  alight: Call;
}

/** The runs that call at From and later at To, cancelled ones included. */
export function ridesBetween(
  runs: readonly Run[],
  { fromId, toId }: StationPair,
): Ride[] {
  return runs.flatMap((run) => {
    const boardIndex = run.calls.findIndex((call) => call.stationId === fromId);
    const board = run.calls[boardIndex];
    const alight = run.calls.find(
      (call, index) => index > boardIndex && call.stationId === toId,
    );
    return board && alight ? { run, board, alight } : [];
  });
}

/** Whether the train will miss either end of a ride. */
export function isRideCancelled({ board, alight }: Ride): boolean {
  return board.isCancelled || alight.isCancelled;
}
