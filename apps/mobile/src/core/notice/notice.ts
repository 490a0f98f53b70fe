import { createContext, use } from 'react';
import type { Action } from '../components/button';

/** A passing word of confirmation or failure. */
export interface Notice {
  message: string;
  action?: Action;
}

export const NotifyContext = createContext<(notice: Notice) => void>(
  () => undefined,
);

export function useNotify(): (notice: Notice) => void {
  return use(NotifyContext);
}
