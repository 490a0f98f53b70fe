import type { TerminalCode } from '@jodi/railway/network';
import { MINUTE } from '@jodi/railway/time';
import {
  terminalMovementSchema,
  type TerminalMovement,
} from '@jodi/railway/wire';
import { defineFeed, type SharedFeed } from '@/core/feed/feed-store';

function feedFor(code: TerminalCode): SharedFeed<TerminalMovement> {
  return defineFeed({
    path: `/live/terminal?code=${code}`,
    rowSchema: terminalMovementSchema,
    pollEvery: MINUTE,
  });
}

export const terminalFeeds = {
  SC: feedFor('SC'),
  HYB: feedFor('HYB'),
  KCG: feedFor('KCG'),
};
