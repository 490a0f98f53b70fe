import { HOUR, SECOND, type Instant } from '@jodi/railway/time';
import { NOISE_KM, STRAY_KM, type Mark } from './marks';
import type { Way } from './trace';

// Further from a halt, the train may have changed speed or met a signal.
const FITTED_KM = 0.5;
const FITTED_FOR = 45 * SECOND;
const TIME_STEP = 10 * SECOND;
const SPEEDS = [4, 6, 9, 13, 20, 30, 45, 68].map((kmh) => kmh / HOUR);
/** 0.7 m/s², braking and pulling away alike. */
const ACCELERATION = 0.0007 / SECOND ** 2;

/** How far a train gets from rest, if it speeds up and then holds a speed. */
function kmFromRest(elapsed: number, speed: number): number {
  const ramp = Math.min(Math.max(0, elapsed), speed / ACCELERATION);
  return ACCELERATION * ramp * (elapsed - ramp / 2);
}

/**
 * When a train that was at rest moved off (`way` 1) or had come to rest (-1).
 *
 * No one fix can say, since a train covers less than the noise in its first ten
 * seconds. So this tries every time at every speed, and averages the times by
 * how likely each makes the marks.
 */
export function edgeOfRest(
  rest: Mark,
  marks: readonly Mark[],
  way: Way,
): Instant {
  const outward = marks
    .map(({ at, km }) => ({
      at: way * (at - rest.at),
      km: way * (km - rest.km),
    }))
    .filter(({ at }) => at > 0)
    .sort((a, b) => a.at - b.at);
  const movingAt = outward.find(({ km }) => km >= STRAY_KM)?.at ?? Infinity;
  const end =
    outward.find(
      ({ at, km }) => km >= FITTED_KM || at >= movingAt + FITTED_FOR,
    ) ?? outward.at(-1);
  if (!end) return rest.at;
  const fitted = outward.filter(({ at }) => at <= end.at);

  const guesses: { wait: number; misfit: number }[] = [];
  for (let wait = 0; wait <= end.at; wait += TIME_STEP) {
    for (const speed of SPEEDS) {
      let misfit = 0;
      for (const { at, km } of fitted) {
        misfit += ((km - kmFromRest(at - wait, speed)) / NOISE_KM) ** 2 / 2;
      }
      guesses.push({ wait, misfit });
    }
  }

  const least = Math.min(...guesses.map(({ misfit }) => misfit));
  let total = 0;
  let weights = 0;
  for (const { wait, misfit } of guesses) {
    const weight = Math.exp(least - misfit);
    total += weight * wait;
    weights += weight;
  }
  return rest.at + (way * total) / weights;
}
