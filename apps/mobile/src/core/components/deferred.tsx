import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/**
 * Renders `children` after the rest of the screen, in interruptible work. The
 * previous children stay meanwhile, unless `key` changes.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
