import { destinationOf, type Run, type RunsDuring } from '@jodi/railway/runs';
import {
  isServiceDate,
  startOfDate,
  WEEK,
  type Instant,
} from '@jodi/railway/time';

interface RunQuery {
  trainNo: string;
  date?: string;
}

/** A train's run on a date or, failing that, the one under way or next to go. */
export function findRun(
  runsDuring: RunsDuring,
  { trainNo, date = '' }: RunQuery,
  now: Instant,
): Run | undefined {
  const runsFrom = (start: Instant, length: number): Run[] =>
    runsDuring({ start, end: start + length })
      .filter((run) => run.trainNo === trainNo)
      .sort((a, b) => a.calls[0].departure - b.calls[0].departure);

  const dated = isServiceDate(date)
    ? runsFrom(startOfDate(date), 0).find((run) => run.serviceDate === date)
    : undefined;
  return (
    dated ??
    runsFrom(now, WEEK).find(
      (run) =>
        run.status.kind === 'running' || destinationOf(run).arrival >= now,
    )
  );
}
