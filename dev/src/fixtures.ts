import { formatIso, MINUTE, type Instant } from '@jodi/railway/time';
import type { LiveCommuterTrain, TerminalMovement } from '@jodi/railway/wire';

function towardsSecunderabad(
  trainNo: string,
  lastStationId: string,
  dueAt: Instant,
  now: Instant,
): LiveCommuterTrain {
  return {
    trainNo,
    routeId: 'FM-LPI',
    lastStationId,
    lastReportedAt: formatIso(now),
    delayMin: 0,
    expectedAt: { HTCY: formatIso(dueAt), SC: formatIso(dueAt + 30 * MINUTE) },
  };
}

function withoutPlatform(now: Instant): TerminalMovement {
  return {
    trainNo: '90003',
    trainName: { en: 'Sample Express' },
    terminalCode: 'KCG',
    kind: 'DEP',
    scheduled: formatIso(now + 20 * MINUTE),
    expected: null,
    platform: null,
    status: 'ONTIME',
  };
}

/** Made-up rows for a path of the backend, with none of the optional fields. */
export function fixturesFor(path: string, now: Instant): unknown[] {
  if (path.includes('/live/commuter')) {
    return [
      towardsSecunderabad('90002', 'LPI', now + 12 * MINUTE, now),
      towardsSecunderabad('90001', 'HFZ', now + 4 * MINUTE, now),
    ];
  }
  return path.includes('/live/terminal?code=KCG') ? [withoutPlatform(now)] : [];
}
