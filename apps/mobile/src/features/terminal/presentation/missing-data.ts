import type { Terminal } from './use-terminal';

/** Undefined if all `terminals` have unexpired data, so an empty result is reliable. */
export function getMissingDataReason(
  terminals: readonly Terminal[],
): 'looking' | 'unknown' | undefined {
  const missing = terminals.filter(
    ({ feed, age }) => !feed.snapshot || age.freshness === 'expired',
  );
  if (missing.length === 0) return undefined;
  return missing.every(({ feed }) => feed.trouble) ? 'unknown' : 'looking';
}
