import platforms from '../../assets/usual-platforms.json' with { type: 'json' };
import type { TerminalCode } from '../network';

const byCall: Partial<Record<string, string>> = platforms;

/**
 * Where a train most often stands. This is no assignment, so only the simulator
 * may read it: a rider is never shown a guess.
 */
export function usualPlatform(
  terminalCode: TerminalCode,
  trainNo: string,
): string | undefined {
  return byCall[`${terminalCode} ${trainNo}`];
}
