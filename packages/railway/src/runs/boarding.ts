import type { Instant } from '../time';
import { hasLeft, type Call, type Run } from './run';

/** A train, and the call at which a rider would get on. */
interface Boarding {
  run: Run;
  board: Call;
}

/** Whether a report shows that the train has gone from there. */
export function isGone({ run, board }: Boarding): boolean {
  return hasLeft(run, run.calls.indexOf(board));
}

export function isAtPlatform({
  run: { status, calls },
  board,
}: Boarding): boolean {
  return (
    status.kind === 'running' &&
    status.seen.isStanding &&
    calls[status.seen.callIndex] === board
  );
}

export function isApproaching(boarding: Boarding): boolean {
  return boarding.run.status.kind === 'running' && !isAtPlatform(boarding);
}

/** When a train on its way will come in; for any other, when it leaves. */
export function boardingTime(boarding: Boarding): Instant {
  const { arrival, departure } = boarding.board;
  return isApproaching(boarding) ? arrival : departure;
}
