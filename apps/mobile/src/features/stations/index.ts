export { pairName, stationName } from './presentation/names';
export { PairName } from './presentation/pair-name';
export { pairParams } from './presentation/pair-params';
export { RouteCard } from './presentation/route-card';
export { routeColor } from './presentation/route-color';
export { CHANGE_OVER_IDS, RouteRail } from './presentation/route-rail';
