import { runKey } from '@jodi/railway/runs';
import { useImperativeHandle, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { useLocale } from '@/core/i18n/locale';
import { markAt } from '../../domain/scene';
import type { MapViewProps } from '../map-view';
import { TrainBadge } from '../marks/train-badge';
import { Ground } from './ground';
import { Pin, PinLayer } from './pin';
import { Places } from './places';
import { useCamera } from './use-camera';
import { useTouch } from './use-touch';
import { Viewport } from './viewport';

/** The map that needs no tiles: the web's, and a phone's without a street map. */
export function VectorMap({
  ref,
  scene,
  size,
  camera: firstCamera,
  onCamera,
  onPress,
}: MapViewProps): ReactNode {
  const { t } = useLocale();
  const { layout, labels, trains, highlight } = scene;
  const camera = useCamera(firstCamera, onCamera);
  const { shown } = camera;
  useImperativeHandle(ref, () => camera, [camera]);

  const scale = useDerivedValue(() => shown.get().scale);
  const origin = useDerivedValue(() => ({
    x: shown.get().x + size.width / 2,
    y: shown.get().y + size.height / 2,
  }));
  const projection = useMemo(() => ({ origin, scale }), [origin, scale]);

  const touch = useTouch(camera, size, (place, tappedScale) => {
    const mark = markAt(scene, place, tappedScale);
    if (mark) onPress(mark);
  });

  return (
    <Viewport label={t('map.description')} camera={camera}>
      <GestureHandlerRootView>
        <GestureDetector gesture={touch}>
          <View aria-hidden collapsable={false} style={styles.canvas}>
            <Ground
              layout={layout}
              highlight={highlight}
              projection={projection}
            />
            <PinLayer projection={projection}>
              <Places layout={layout} labels={labels} highlight={highlight} />
              {trains.map(({ run, heading, ...place }) => (
                <Pin
                  key={runKey(run)}
                  testID={`train-${run.trainNo}`}
                  at={place}
                >
                  <TrainBadge
                    run={run}
                    heading={heading}
                    scale={layout.trainScale}
                    isChosen={run === highlight.run}
                  />
                </Pin>
              ))}
            </PinLayer>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Viewport>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
