import * as v from 'valibot';
import {
  isoInstantSchema,
  serviceDateSchema,
  serviceTimeSchema,
} from './fields';

const WEEK_IN_MINUTES = 7 * 24 * 60;

export const scheduledStopSchema = v.object({
  stationId: v.string(),
  arr: serviceTimeSchema,
  dep: serviceTimeSchema,
});

/** One row of `GET /live/commuter`. */
export const liveCommuterTrainSchema = v.object({
  trainNo: v.string(),
  routeId: v.string(),
  lastStationId: v.string(),
  lastReportedAt: isoInstantSchema,
  /** The expected delay at the next call. Negative when the train is early. */
  delayMin: v.pipe(
    v.number(),
    v.minValue(-WEEK_IN_MINUTES),
    v.maxValue(WEEK_IN_MINUTES),
  ),
  /** Expected arrivals at the stations ahead. */
  expectedAt: v.optional(v.record(v.string(), isoInstantSchema), {}),
  /** Absent: the run nearest to `lastReportedAt`. */
  serviceDate: v.optional(serviceDateSchema),
  /** Absent: `departed`, so the train has left `lastStationId`. */
  state: v.optional(
    v.picklist([
      'not-started',
      'standing',
      'departed',
      'finished',
      'cancelled',
    ]),
  ),
  /** Stops that this run will not serve. */
  cancelledStationIds: v.optional(v.array(v.string())),
  /** Scheduled calls that override the app's own timetable. */
  stops: v.optional(v.array(scheduledStopSchema)),
});

export type LiveCommuterTrain = v.InferOutput<typeof liveCommuterTrainSchema>;
