import { TERMINAL_CODES } from '@jodi/railway/network';
import { router } from 'expo-router';
import { useLinkCode } from '@/core/navigation/use-link-param';
import { usePreferences } from '@/features/preferences';
import type { BoardChoice } from '../domain/board';

/** The board that the link names, or the default terminal's departures. */
export function useBoardChoice(): BoardChoice {
  const { defaultTerminal } = usePreferences();
  const linked = useLinkCode('code');
  return {
    code: TERMINAL_CODES.find((code) => code === linked) ?? defaultTerminal,
    kind: useLinkCode('kind') === 'ARR' ? 'ARR' : 'DEP',
  };
}

export function chooseBoard({ code, kind }: BoardChoice): void {
  router.setParams({ code, kind });
}
