import { common, feed, screens } from './common';
import { fares } from './fares';
import { home } from './home';
import { journeys, live } from './journeys';
import { nearest } from './nearest';
import { routes } from './routes';
import { saved, settings } from './settings';
import { stations } from './stations';
import type { StringTable } from './table';
import { status, time } from './time';
import { timetable } from './timetable';
import { trains } from './trains';

/** Every word of the app. None takes a plural, which Hermes cannot choose. */
export const strings = {
  common,
  fares,
  feed,
  home,
  journeys,
  live,
  nearest,
  routes,
  saved,
  screens,
  settings,
  stations,
  status,
  time,
  timetable,
  trains,
} satisfies Record<string, StringTable>;
