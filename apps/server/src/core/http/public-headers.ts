import { SCHEDULE_VERSION_HEADER } from '@jodi/railway/wire';
import type { Context } from '../feature';

/** What every answer to a rider carries, a refusal too. */
export function publicHeaders({
  clock,
  network,
}: Context): Record<string, string> {
  return {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': `Age, Date, ETag, ${SCHEDULE_VERSION_HEADER}`,
    date: new Date(clock()).toUTCString(),
    [SCHEDULE_VERSION_HEADER]: String(network.meta.version),
  };
}
