// Browsers have no street map, and importing react-native-maps would crash them.
export { VectorMap as StreetMap } from '../vector-map/vector-map';
