import { SECOND } from '@jodi/railway/time';
import { SCHEDULE_VERSION_HEADER } from '@jodi/railway/wire';
import { Failure, failWith } from '../failure';
import type { Backend } from './backend';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export function createHttpBackend(apiUrl: string, send: Fetch): Backend {
  return async (path, signal) => {
    const response = await send(apiUrl.replace(/\/$/, '') + path, {
      signal,
      credentials: 'omit',
      // Browsers revalidate. Phones ignore this and honour the 5 s `max-age`.
      cache: 'no-cache',
    }).catch(failWith('unreachable'));
    if (!response.ok) throw new Failure('refused', response.status);

    const { headers } = response;
    const age = (Number(headers.get('Age')) || 0) * SECOND;
    const body: unknown = await response
      .json()
      .catch(failWith('unreadable-answer'));
    return {
      body,
      age,
      serverTime: Date.parse(headers.get('Date') ?? '') + age || undefined,
      scheduleVersion:
        Number(headers.get(SCHEDULE_VERSION_HEADER)) || undefined,
    };
  };
}
