import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { panned, placeUnder, zoomed } from '../../domain/camera';
import type { Size, Spot } from '../../domain/plane';
import type { MovingCamera } from './use-camera';

const TAP_SLIP = 12;
const DOUBLE_TAP_MS = 220;
const FLING_SECONDS = 0.1;

/** Drag and fling, pinch, double tap and tap. */
export function useTouch(
  { shown, isHeld, jump, glide }: MovingCamera,
  { width, height }: Size,
  onTap: (place: Spot, scale: number) => void,
): ComposedGesture {
  return useMemo(() => {
    const fromMiddle = (x: number, y: number): Spot => {
      'worklet';
      return { x: x - width / 2, y: y - height / 2 };
    };

    const drag = Gesture.Pan()
      .averageTouches(true)
      .onStart(() => isHeld.set(true))
      .onChange(({ changeX: x, changeY: y }) =>
        jump((camera) => panned(camera, { x, y })),
      )
      .onEnd(({ velocityX, velocityY }) => {
        const fling = {
          x: velocityX * FLING_SECONDS,
          y: velocityY * FLING_SECONDS,
        };
        glide((camera) => panned(camera, fling));
      })
      .onFinalize(() => isHeld.set(false));

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      jump((camera) => zoomed(camera, scaleChange, fromMiddle(focalX, focalY))),
    );

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(2 * TAP_SLIP)
      .onStart(({ x, y }) =>
        glide((camera) => zoomed(camera, 2, fromMiddle(x, y))),
      );

    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLIP)
      .onStart(({ x, y }) => {
        const camera = shown.get();
        onTap(placeUnder(camera, fromMiddle(x, y)), camera.scale);
      });

    return Gesture.Race(
      Gesture.Simultaneous(drag, pinch),
      Gesture.Exclusive(doubleTap, tap),
    );
  }, [glide, height, isHeld, jump, onTap, shown, width]);
}
