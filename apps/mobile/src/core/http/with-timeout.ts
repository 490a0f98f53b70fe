import { SECOND } from '@jodi/railway/time';
import { Failure } from '../failure';

const TIMEOUT = 10 * SECOND;

/** Fails after 10 s and aborts the request, even one that ignores its signal. */
export function withTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new Failure('timed-out'));
      controller.abort();
    }, TIMEOUT);
    request(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
