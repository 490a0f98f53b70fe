import { WEDNESDAY } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { tryTrackers, workDay } from './trial';

test(
  'a poor tracker times the calls of a rake that goes out and back',
  { timeout: 300_000 },
  async () => {
    const rake = workDay(WEDNESDAY, 'slice').find((workings) =>
      workings.some(({ run }) => run.trainNo === '47101'),
    );
    const score = await tryTrackers([rake.slice(0, 2)], 'slice');

    expect(score).toMatchObject({ calls: 26, found: 26, onWrongTrain: 0 });
    expect(Math.min(...score.departureLags)).toBeGreaterThan(0);
  },
);
