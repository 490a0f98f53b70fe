import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DataError } from '../table';
import { aFeed } from '../test/feed';
import { aProject, zipOf } from '../test/project';

const FEED = {
  ...aFeed(
    '47101 daily: HYB 05:50, LKPL 05:52-05:53, KQD 05:56',
    '47220 weekdays: SC 23:50, JET 23:59-24:00, BMT 24:04',
  ),
  'feed_info.txt': 'feed_start_date,feed_end_date\n20270105,20270601\n',
  'calendar_dates.txt': 'service_id,date\ndaily,20270126\n',
};

const junk = fc.oneof(
  fc.constantFrom(
    '',
    '"',
    ',',
    '\n',
    '\0',
    '-1',
    '0',
    '99:99',
    '00000000',
    '99991231',
    'SC',
    'T2',
    '__proto__',
  ),
  fc.string({ unit: 'binary' }),
);

/** The feed with a few of its cells, separators or line ends spoiled. */
const spoiledFeed = fc
  .array(fc.tuple(fc.constantFrom(...Object.keys(FEED)), fc.nat(), junk), {
    minLength: 1,
    maxLength: 4,
  })
  .map((faults) => {
    const feed = { ...FEED };
    for (const [name, place, text] of faults) {
      const pieces = feed[name].split(/([,\n])/);
      feed[name] = pieces.with(place % pieces.length, text).join('');
    }
    return feed;
  });

/** Whether a feed was taken. If not, the fault is in it and no file changed. */
function isTaken(project, gtfs) {
  const before = project.contents();
  try {
    project.run({ gtfs });
    return true;
  } catch (error) {
    expect(error).toBeInstanceOf(DataError);
    expect(error.message).toContain(gtfs);
    expect(project.contents()).toEqual(before);
    return false;
  }
}

test('a malformed feed is refused with nothing changed, or gives sound trains', () => {
  const project = aProject();

  fc.assert(
    fc.property(spoiledFeed, (feed) => {
      if (!isTaken(project, project.folder(feed))) return;
      for (const { stops } of project.asset('schedule.json').trips) {
        const times = stops.flatMap(({ arr, dep }) => [arr, dep]);
        expect(times.join()).toMatch(/^(\d\d:\d\d,?){4,}$/);
        expect(times).toEqual(times.toSorted());
      }
    }),
    { seed: 2019, numRuns: 80 },
  );
});

test('a zip damaged on its way is refused, or reads as it was sent', () => {
  const project = aProject();
  const zip = zipOf(FEED);
  project.run({ gtfs: project.file('feed.zip', zip) });
  const { trips } = project.asset('schedule.json');

  fc.assert(
    fc.property(fc.nat(zip.length - 1), fc.nat(7), (place, bit) => {
      const damaged = Buffer.from(zip);
      damaged[place] ^= 1 << bit;
      isTaken(project, project.file('feed.zip', damaged));
      expect(project.asset('schedule.json').trips).toEqual(trips);
    }),
    { seed: 2019, numRuns: 20, unbiased: true },
  );
});

test('a feed for another city is refused', () => {
  const project = aProject();
  const mumbai = aFeed('90001 daily: CCG 04:15, BVI 05:20');

  expect(isTaken(project, project.folder(mumbai))).toBe(false);
});
