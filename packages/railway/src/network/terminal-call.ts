import type { Localized } from '../language';
import type { DaysMask } from '../time';
import type { TerminalCode } from './models';

/** A time of day, `HH:MM`, and the weekdays on which it comes round. */
export interface WeeklyTime {
  time: string;
  daysMask: DaysMask;
}

/** A regular express or passenger train's stop at a terminal. */
export interface TerminalCall {
  terminalCode: TerminalCode;
  trainNo: string;
  trainName: Localized;
  origin: Localized;
  destination: Localized;
  /** Null where the train starts. */
  arrival: WeeklyTime | null;
  /** Null where the train ends. After midnight, its days are the next ones. */
  departure: WeeklyTime | null;
}
