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

export function formFor(
  { date, times, endsNextDay }: WindowChoice,
  now: Instant,
): WindowForm {
  const today = dateAt(now);
  const shown = times ?? defaultTimes(now);
  return {
    ...shown,
    date: date && date > today ? date : today,
    endsNextDay: endsNextDay ?? shown.endsNextDay,
  };
}

/**
 * Setting one time pins both. A "Next day" that came on by itself lasts only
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
    times: { start, end, endsNextDay: endsNextDay && end <= start },
  };
}

export function windowOf({
  date,
  start,
  end,
  endsNextDay,
}: WindowForm): TimeWindow | WindowProblem {
  const window = {
    start: instantOn(date, start),
    end: instantOn(date, end) + (endsNextDay ? DAY : 0),
  };
  if (window.end <= window.start) return 'endNotAfterStart';
  return window.end - window.start > DAY ? 'longerThanADay' : window;
}
