export { NearestStationScreen } from './presentation/nearest-station-screen';
