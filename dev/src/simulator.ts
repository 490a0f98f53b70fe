import type { Clock, Instant } from '@jodi/railway/time';
import type { OperatorClient } from '@jodi/server';

/** All that a simulator has: what a real operator would have, and a seed. */
export interface Simulation {
  operator: OperatorClient;
  operatorUrl: string;
  /** For making keys, as `ops key create` does. */
  databaseUrl: string;
  clock: Clock;
  seed: string;
}

/** Tells the server what has happened since the last step, or before the first. */
type Step = (now: Instant) => Promise<void>;

export type Simulator = (simulation: Simulation) => Step;
