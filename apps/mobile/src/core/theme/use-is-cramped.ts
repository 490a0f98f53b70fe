import { useWindowDimensions } from 'react-native';
import { fonts } from './fonts';

const NARROWEST_SIDE_BY_SIDE = 300;

/** Whether large type leaves too little width to set things side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * fonts.magnification) < NARROWEST_SIDE_BY_SIDE;
}
