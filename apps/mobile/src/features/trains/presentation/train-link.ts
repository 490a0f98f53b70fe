import type { StationPair } from '@jodi/railway/network';
import type { RunId } from '@jodi/railway/runs';
import type { Href } from 'expo-router';
import { pairParams } from '@/features/stations';

/** The link to a run's stops, with the rider's two marked. */
export function trainLink(
  { trainNo, serviceDate }: RunId,
  pair: StationPair,
): Href {
  return {
    pathname: '/train/[trainNo]',
    params: { trainNo, date: serviceDate, ...pairParams(pair) },
  };
}
