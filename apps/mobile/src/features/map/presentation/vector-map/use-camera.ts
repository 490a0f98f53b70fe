import { useMemo } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { levelOf, type Camera } from '../../domain/camera';
import { GLIDE_MS, type MapHandle } from '../map-view';

/** A camera that moves without React: no frame of a gesture renders anything. */
export interface MovingCamera extends MapHandle {
  shown: SharedValue<Camera>;
  /** While a finger is on the map, it has not come to rest. */
  isHeld: SharedValue<boolean>;
  /** Moves at once, from where it is seen to be. */
  jump: MapHandle['glide'];
}

const GLIDE = { duration: GLIDE_MS, easing: Easing.out(Easing.cubic) };
const REST = { duration: 150 };

/** @param report Told when it comes to rest, and at each level of a zoom. */
export function useCamera(
  first: Camera,
  report: (camera: Camera) => void,
): MovingCamera {
  const shown = useSharedValue(first);
  // Glides start from here, so that two quick presses zoom twice as far.
  const goal = useSharedValue(first);
  const isHeld = useSharedValue(false);
  const stillness = useSharedValue(1);

  useAnimatedReaction(
    () => ({ ...shown.get(), isHeld: isHeld.get() }),
    (camera, previous) => {
      if (!previous) return;
      if (levelOf(camera.scale) !== levelOf(previous.scale))
        scheduleOnRN(report, camera);
      stillness.set(0);
      if (camera.isHeld) return;
      stillness.set(
        withTiming(1, REST, (hasRested) => {
          if (hasRested) scheduleOnRN(report, camera);
        }),
      );
    },
  );

  return useMemo(
    () => ({
      shown,
      isHeld,
      jump: (change) => {
        'worklet';
        const camera = change(shown.get());
        goal.set(camera);
        shown.set(camera);
      },
      glide: (change) => {
        'worklet';
        const camera = change(goal.get());
        goal.set(camera);
        shown.set(withTiming({ ...camera }, GLIDE));
      },
    }),
    [goal, isHeld, shown],
  );
}
