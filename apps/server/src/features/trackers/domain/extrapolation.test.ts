import { network } from '@jodi/railway/bundled/network';
import { trackSections } from '@jodi/railway/bundled/track';
import { india, WEDNESDAY } from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import { expect, test } from 'vitest';
import { planRun } from '../../commuter/domain/plan';
import { callsAlong, reportsOf } from './calls';
import { dutyOf } from './duty';
import { revise } from './revision';

const plan = planRun({ trainNo: '47188', serviceDate: WEDNESDAY }, network);
const [leg] = dutyOf([plan], network, trackSections);

/** Reports from marks, 10 s apart from 18:20, at these distances before Hitech City. */
function getReportsBeforeHitechCity(distancesKm: number[]) {
  const marks = distancesKm.map((distanceKm, index) => ({
    at: india('18:20') + index * 10 * SECOND,
    km: leg.path.stationKm.get('HTCY') - distanceKm,
  }));
  return reportsOf(leg, callsAlong(leg, marks));
}

test('a train held just short of a station has not departed from it', () => {
  const reports = getReportsBeforeHitechCity([0.19, ...Array(40).fill(0.26)]);

  expect(reports).toMatchObject([{ event: 'departed', stationId: 'HFZ' }]);
});

test('an extrapolated departure does not replace a stored one', () => {
  const stored = {
    stationId: 'HFZ',
    event: 'departed',
    at: india('18:07'),
    isRetracted: false,
  } as const;
  const extrapolated = getReportsBeforeHitechCity([1, 1]);

  expect(revise([stored], extrapolated, india('18:20'))).toEqual({
    outdated: [],
    fresh: [],
  });
});
