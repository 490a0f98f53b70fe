import calls from '../../assets/terminal-calls.json' with { type: 'json' };
import type { TerminalCall } from '../network';

export type { TerminalCall };

/** The regular trains at the three terminals. Too large for the app's bundle. */
export const terminalCalls = calls as readonly TerminalCall[];
