import { correctedClock } from '../clock/corrected-clock';
import { Failure } from '../failure';
import { withTimeout } from '../http/with-timeout';
import type { Services } from '../services';
import { validRows } from '../valid-rows';
import type { FeedSource, Snapshot } from './feed-source';

/** Asks the backend for a feed. Rejects with a `Failure` within 10 s. */
export async function fetchSnapshot<Row>(
  services: Services,
  { path, rowSchema, pollEvery }: FeedSource<Row>,
  previous: () => Snapshot<Row> | undefined,
): Promise<Snapshot<Row>> {
  const answer = await withTimeout((signal) => services.backend(path, signal));
  const { body, serverTime, scheduleVersion, age = 0 } = answer;
  if (!Array.isArray(body)) throw new Failure('unreadable-answer');

  // A list of nothing but bad rows must not pass for "no trains".
  const rows = validRows(rowSchema, body);
  if (body.length > 0 && rows.length === 0) {
    throw new Failure('unreadable-answer');
  }

  // The phone's own HTTP cache replays an answer with its first `Date`.
  const last = previous();
  if (serverTime && serverTime === last?.serverTime) return { ...last, rows };

  const clock = correctedClock(services);
  if (serverTime && pollEvery) clock.setBy(serverTime);
  return { rows, fetchedAt: clock.now() - age, serverTime, scheduleVersion };
}
