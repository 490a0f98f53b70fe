import type { Matcher } from '@jodi/railway/search';
import { startTransition, useEffect, useState } from 'react';

/**
 * Builds `matcher`'s index in short tasks, which its first query would do in
 * one. Returns the last matcher whose index is complete.
 */
export function usePreparedMatcher<Item>(
  matcher: Matcher<Item> | undefined,
): Matcher<Item> | undefined {
  const [preparedMatcher, setPreparedMatcher] = useState<Matcher<Item>>();

  useEffect(() => {
    let isCurrent = true;
    void matcher?.prepare().then(() => {
      if (isCurrent) startTransition(() => setPreparedMatcher(() => matcher));
    });
    return () => {
      isCurrent = false;
    };
  }, [matcher]);

  return preparedMatcher;
}
