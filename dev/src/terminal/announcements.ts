import { usualPlatform } from '@jodi/railway/bundled/usual-platforms';
import { formatIso, HOUR, MINUTE, type Instant } from '@jodi/railway/time';
import type { Express } from './expresses';

/** Something that station staff tell the server, and when they do. */
interface Announcement {
  at: Instant;
  changes: Record<string, string | boolean>;
}

/** All that is said of a train, in order. */
export function announcementsOf(express: Express): Announcement[] {
  const { terminalCode, trainNo, arrival, departure, due, delay } = express;
  const ahead = (lead: number): Instant =>
    Math.min(due - lead, express.announcedBy);

  if (express.isCancelled) {
    return [{ at: ahead(12 * HOUR), changes: { cancelled: true } }];
  }

  const forecast = arrival ? 'expectedArrival' : 'expectedDeparture';
  const platform = usualPlatform(terminalCode, trainNo) ?? '1';
  const said: Announcement[] = [
    { at: ahead(2 * HOUR), changes: { [forecast]: formatIso(due + delay) } },
    { at: ahead(50 * MINUTE - delay), changes: { platform } },
  ];
  if (express.changesPlatform) {
    const changes = { platform: platform === '2' ? '3' : '2' };
    said.push({ at: ahead(15 * MINUTE - delay), changes });
  }
  if (express.fallsSilent) return said;

  const events = { arrivedAt: arrival, departedAt: departure };
  for (const [field, scheduled] of Object.entries(events)) {
    const at = scheduled && scheduled + delay;
    if (at) said.push({ at, changes: { [field]: formatIso(at) } });
  }
  return said;
}
