import { india } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { packVisits, unpackVisits } from './packed-visits';

test('unpacking returns every field of the packed visits, in order', () => {
  const visits = [0, 1].map((index) => ({
    runIndex: 7 + index,
    visitIndex: 3 + index,
    arrival: { scheduledAt: india('18:00'), at: india('18:02') + index },
    departure: { scheduledAt: india('18:01'), at: india('18:04') + index },
  }));

  expect(unpackVisits(packVisits(visits))).toEqual(visits);
});
