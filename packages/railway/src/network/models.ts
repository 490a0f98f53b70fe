import type { Point, Position } from '../geo';
import type { Localized } from '../language';
import type { DaysMask, ServiceDate } from '../time';

/** The railway's code for a station, such as `HTCY`. */
export type StationId = string;

export const TERMINAL_CODES = ['SC', 'HYB', 'KCG'] as const;

export type TerminalCode = (typeof TERMINAL_CODES)[number];

export interface Station extends Position {
  id: StationId;
  code: string;
  names: Localized;
  /** Other names that people use for it, in any script. */
  aliases: string[];
  /** One of the 26 in the twin cities, rather than on an outer line. */
  isCore: boolean;
  isCommuter: boolean;
  isTerminal: boolean;
  /** False means that none is known, not that there is none. */
  hasTicketMachine: boolean;
}

/** Where a rider boards and alights. */
export interface StationPair {
  fromId: StationId;
  toId: StationId;
}

/** A line of stations. Its trains run either way, over all or part of it. */
export interface Route {
  id: string;
  names: Localized;
  stationIds: StationId[];
  kmFromStart: number[];
}

/** Times are `HH:MM` on the trip's service date; hours may pass 23. */
export interface ScheduledStop {
  stationId: StationId;
  arr: string;
  dep: string;
}

export interface ScheduledTrip {
  tripId: string;
  trainNo: string;
  routeId: string;
  stops: ScheduledStop[];
  daysMask: DaysMask;
}

export interface ScheduleMeta {
  validFrom: ServiceDate;
  version: number;
}

/** The track between two neighbouring stations, given once for both ways. */
export interface TrackSection extends StationPair {
  points: Point[];
}
