import { SECOND } from '@jodi/railway/time';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import MapView from 'react-native-maps';
import { useIsInView } from '@/core/navigation/use-is-in-view';
import { cameraOf, regionOf } from '../../domain/region';
import { GLIDE_MS, type MapViewProps } from '../map-view';
import { RouteLines, StationMarkers, TrainMarkers } from './overlays';

interface Props extends MapViewProps {
  onTilesFail: () => void;
}

const TILES_TIMEOUT = 15 * SECOND;

/** The scene over Apple's or Google's streets. */
export function StreetMap({
  ref,
  scene,
  size,
  camera,
  onCamera,
  onPress,
  onTilesFail,
}: Props): ReactNode {
  const { layout, labels, trains, highlight } = scene;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isInView = useIsInView();
  const map = useRef<MapView>(null);
  // Neither map reports a failed tile, and only Google's reports success.
  const [isAwaitingTiles, setIsAwaitingTiles] = useState(
    Platform.OS === 'android',
  );

  useEffect(() => {
    if (!isAwaitingTiles || !isInView) return;
    const timer = setTimeout(onTilesFail, TILES_TIMEOUT);
    return () => clearTimeout(timer);
    // A map that keeps moving never finishes, so each move starts the wait over.
  }, [camera, isAwaitingTiles, isInView, onTilesFail]);

  useImperativeHandle(ref, () => ({
    glide: (change) =>
      map.current?.animateToRegion(regionOf(change(camera), size), GLIDE_MS),
  }));

  return (
    <MapView
      // Google's map takes its colours only as it starts.
      key={scheme}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera, size)}
      userInterfaceStyle={scheme}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapLoaded={() => setIsAwaitingTiles(false)}
      onRegionChangeComplete={(region) => {
        // A map that is not laid out yet spans nothing.
        if (region.longitudeDelta > 0) onCamera(cameraOf(region, size));
      }}
    >
      <RouteLines layout={layout} highlight={highlight} />
      <StationMarkers
        layout={layout}
        labels={labels}
        highlight={highlight}
        onPress={onPress}
      />
      <TrainMarkers
        layout={layout}
        trains={trains}
        highlight={highlight}
        onPress={onPress}
      />
    </MapView>
  );
}
