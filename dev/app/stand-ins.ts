import { SECOND } from '@jodi/railway/time';
import type { Fetch } from '@/core/http/http-backend';
import { fixturesFor } from '../src/fixtures';

/** Answers with the fixtures, a second after the app has given up. */
const slow: Fetch = async (url) => {
  await new Promise((resolve) => setTimeout(resolve, 11 * SECOND));
  return new Response(JSON.stringify(fixturesFor(url, Date.now())));
};

const unreachable: Fetch = () =>
  Promise.reject(new TypeError('Network request failed'));

const refusing: Fetch = () =>
  Promise.resolve(new Response('Internal Server Error', { status: 500 }));

/** By the names that `npm run dev -- --feed` takes. */
export const STAND_INS = new Map(
  Object.entries({ slow, unreachable, refusing }),
);
