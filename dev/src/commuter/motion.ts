import { HOUR, SECOND } from '@jodi/railway/time';

// Distances are in km and times in milliseconds: 90 km/h, and 0.6 m/s².
const TOP_SPEED = 90 / HOUR;
const ACCELERATION = 0.0006 / SECOND ** 2;

/** The least time in which a train covers a distance, from rest to rest. */
export function fastestTime(km: number): number {
  const peak = Math.min(TOP_SPEED, Math.sqrt(km * ACCELERATION));
  return km / peak + peak / ACCELERATION;
}

/**
 * How far a train has gone that speeds up, cruises and brakes so as to cover a
 * distance in a given time.
 */
export function kmAfter(elapsed: number, km: number, time: number): number {
  const spare = Math.max(0, time ** 2 - (4 * km) / ACCELERATION);
  const ramp = (time - Math.sqrt(spare)) / 2;
  const left = time - elapsed;

  if (elapsed < ramp) return (ACCELERATION * elapsed ** 2) / 2;
  if (left < ramp) return km - (ACCELERATION * left ** 2) / 2;
  return ACCELERATION * ramp * (elapsed - ramp / 2);
}
