import {
  dateAt,
  DAY,
  instantOn,
  minuteOfDay,
  MINUTES_PER_DAY,
  type Instant,
  type ServiceDate,
  type ServiceMinutes,
  type TimeWindow,
} from '@jodi/railway/time';

const DEFAULT_LENGTH_MIN = 120;

interface Times {
  start: ServiceMinutes;
  end: ServiceMinutes;
  endsNextDay: boolean;
}

/** What the fields show. */
export interface WindowForm extends Times {
  date: ServiceDate;
}

/** What the rider has set. All the rest follows the clock. */
export interface WindowChoice {
  date?: ServiceDate;
  times?: Times;
  endsNextDay?: boolean;
}

export type WindowProblem = 'endNotAfterStart' | 'longerThanADay';

function defaultTimes(now: Instant): Times {
  const start = minuteOfDay(now);
  const end = (start + DEFAULT_LENGTH_MIN) % MINUTES_PER_DAY;
  return { start, end, endsNextDay: end < start };
}

function getEndTime({ date, end, endsNextDay }: WindowForm): Instant {
  return instantOn(date, end) + (endsNextDay ? DAY : 0);
}

export function formFor(
  { date, times, endsNextDay }: WindowChoice,
  now: Instant,
): WindowForm {
  const today = dateAt(now);
  const shown = times ?? defaultTimes(now);
  const form = {
    ...shown,
    date: date ?? today,
    endsNextDay: endsNextDay ?? shown.endsNextDay,
  };
  // Chosen `times` that span midnight keep yesterday's `date` until they end.
  const isInProgress = times !== undefined && now <= getEndTime(form);
  return form.date > today || isInProgress ? form : { ...form, date: today };
}

/**
 * Setting one time pins both, and the date. A "Next day" that came on by itself lasts only
 * while the window still crosses midnight.
 */
export function withTime(
  choice: WindowChoice,
  change: Partial<Pick<Times, 'start' | 'end'>>,
  now: Instant,
): WindowChoice {
  const { start, end, endsNextDay } = {
    ...(choice.times ?? defaultTimes(now)),
    ...change,
  };
  return {
    ...choice,
    date: formFor(choice, now).date,
    times: { start, end, endsNextDay: endsNextDay && end <= start },
  };
}

export function windowOf(form: WindowForm): TimeWindow | WindowProblem {
  const window = {
    start: instantOn(form.date, form.start),
    end: getEndTime(form),
  };
  if (window.end <= window.start) return 'endNotAfterStart';
  return window.end - window.start > DAY ? 'longerThanADay' : window;
}
