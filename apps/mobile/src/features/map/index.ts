export { MapScreen } from './presentation/map-screen/map-screen';
