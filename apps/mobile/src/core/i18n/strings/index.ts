import { about, privacy } from './about';
import { articles, links } from './articles';
import { common, feed, screens } from './common';
import { limits, sources, topics } from './credits';
import { fares } from './fares';
import { home } from './home';
import { journeys, live } from './journeys';
import { map } from './map';
import { nearest } from './nearest';
import { routes } from './routes';
import { saved, settings } from './settings';
import { stations } from './stations';
import type { StringTable } from './table';
import { terminal } from './terminal';
import { status, time } from './time';
import { timetable } from './timetable';
import { trains } from './trains';

/** Every word of the app. None takes a plural, which Hermes cannot choose. */
export const strings = {
  about,
  articles,
  common,
  fares,
  feed,
  home,
  journeys,
  limits,
  links,
  live,
  map,
  nearest,
  privacy,
  routes,
  saved,
  screens,
  settings,
  sources,
  stations,
  status,
  terminal,
  time,
  timetable,
  topics,
  trains,
} satisfies Record<string, StringTable>;
