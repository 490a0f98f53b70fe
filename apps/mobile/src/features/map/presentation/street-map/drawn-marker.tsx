import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import type { Box, Spot } from '../../domain/plane';
import { coordinateOf } from '../../domain/region';

interface Props extends Pick<
  MapMarkerProps,
  'children' | 'identifier' | 'zIndex' | 'onPress'
> {
  at: Spot;
  /** Where the children stand from there, if not right on it. */
  box?: Box;
  /** All that the children's appearance depends on. */
  look: unknown;
}

const CENTRED: Box = { x: 0, y: 0, width: 1, height: 1 };

/**
 * A marker of our own drawing. Android shows a snapshot that only a change of
 * size renews, so a new look makes a new marker.
 */
export function DrawnMarker({
  at,
  box = CENTRED,
  look,
  children,
  ...props
}: Props): ReactNode {
  const { x, y, width, height } = box;
  return (
    <Marker
      {...props}
      key={JSON.stringify(look)}
      coordinate={coordinateOf(at)}
      // The same offset twice: Google reads the first, and Apple the second.
      anchor={{ x: 0.5 - x / width, y: 0.5 - y / height }}
      centerOffset={{ x, y }}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
