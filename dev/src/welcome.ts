import { dateAt, formatClock } from '@jodi/railway/time';
import { DEV_KEY, type DevServer } from './dev-server';
import type { Feed } from './options';

/** What a developer needs to know once everything is up. */
export function welcome(
  { clock, publicUrl, operatorUrl }: DevServer,
  app?: { appPort: number; feed?: Feed },
): string {
  const now = clock();
  const feed = app?.feed ? `, with its live feed ${app.feed}` : '';
  return [
    `Jodi Rail is running on simulated trains, from ${formatClock(now)} on ${dateAt(now)}, India time.`,
    '',
    ...(app ? [`  App        http://localhost:${app.appPort}${feed}`] : []),
    `  Riders     ${publicUrl}/live/commuter`,
    `  Operators  export OPERATOR_URL=${operatorUrl} OPERATOR_KEY=${DEV_KEY}`,
    '             npm run ops -- status',
    '',
    'Ctrl-C stops everything.',
    '',
  ].join('\n');
}
