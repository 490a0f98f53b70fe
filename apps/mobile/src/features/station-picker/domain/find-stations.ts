import { network } from '@jodi/railway/bundled/network';
import { createStationMatcher } from '@jodi/railway/search';

/** The stations that a rider may mean, the likeliest first. */
export const findStations = createStationMatcher(network.stations);
