import { SECOND } from '@jodi/railway/time';
import { reasonOf } from '@jodi/server';
import { setTimeout as sleep } from 'node:timers/promises';
import { simulateCommuterTrains } from './commuter';
import type { Simulation, Simulator } from './simulator';
import { simulateTerminals } from './terminal';

const SIMULATORS: Simulator[] = [simulateCommuterTrains, simulateTerminals];

const STEP_EVERY = 5 * SECOND;

/** Takes every simulator's first step, keeps them going, and gives their stop. */
export async function startSimulators(
  simulation: Simulation,
): Promise<() => Promise<void>> {
  const { clock } = simulation;
  const steps = SIMULATORS.map((simulator) => simulator(simulation));
  for (const step of steps) await step(clock());

  const stopping = new AbortController();
  async function keepStepping({ signal }: AbortController): Promise<void> {
    while (await sleep(STEP_EVERY, true, { signal }).catch(() => false)) {
      for (const step of steps) {
        await step(clock()).catch((error: unknown) =>
          console.error(`The simulator will try again: ${reasonOf(error)}`),
        );
      }
    }
  }

  const stepping = keepStepping(stopping);
  return () => {
    stopping.abort();
    return stepping;
  };
}
