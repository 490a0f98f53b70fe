export { pairName, stationName } from './presentation/names';
export { PairName } from './presentation/pair-name';
export { pairParams } from './presentation/pair-params';
export { routeColor } from './presentation/route-color';
