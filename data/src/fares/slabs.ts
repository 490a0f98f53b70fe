import type { FareSlab, PassSlab } from '@jodi/railway/fares';
import { cell, DataError, readTable, type Folder, type Row } from '../table';

const BAND = { km_min: cell.whole, km_max: cell.whole };

/** Sorts slabs, and sees that each km up to the last falls in exactly one. */
function inOrder<Slab extends Row<typeof BAND>>(slabs: Slab[]): Slab[] {
  const sorted = slabs.toSorted((a, b) => a.km_min - b.km_min);
  let nextKm = 1;
  for (const { km_min, km_max, at } of sorted) {
    if (km_min !== nextKm) {
      throw new DataError(
        at,
        `km_min is ${km_min}, but must be ${nextKm} to leave no gap or overlap`,
      );
    }
    if (km_max < km_min) throw new DataError(at, 'km_max is below km_min');
    nextKm = km_max + 1;
  }
  return sorted;
}

export function readFareSlabs(tables: Folder): FareSlab[] {
  const slabs = readTable(tables('fare-slabs.csv'), {
    ...BAND,
    first: cell.rupees,
    second: cell.rupees,
  });
  return inOrder(slabs).map((slab) => ({
    kmMin: slab.km_min,
    kmMax: slab.km_max,
    fareFirst: slab.first,
    fareSecond: slab.second,
  }));
}

export function readPassSlabs(tables: Folder): PassSlab[] {
  const slabs = readTable(tables('pass-slabs.csv'), {
    ...BAND,
    first_monthly: cell.rupees,
    second_monthly: cell.rupees,
  });
  return inOrder(slabs).map((slab) => ({
    kmMin: slab.km_min,
    kmMax: slab.km_max,
    firstMonthly: slab.first_monthly,
    secondMonthly: slab.second_monthly,
  }));
}
