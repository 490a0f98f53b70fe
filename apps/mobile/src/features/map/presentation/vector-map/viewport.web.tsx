import {
  useCallback,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { panned, zoomed, type Camera } from '../../domain/camera';
import type { ViewportProps } from './viewport';

const KEY_STEP = 120;
const WHEEL_PER_DOUBLING = 300;
// A pinch on a trackpad comes as a wheel with Ctrl held, in far smaller steps.
const PINCH_PER_DOUBLING = 70;

const KEYS: Record<string, (camera: Camera) => Camera> = {
  ArrowLeft: (camera) => panned(camera, { x: KEY_STEP, y: 0 }),
  ArrowRight: (camera) => panned(camera, { x: -KEY_STEP, y: 0 }),
  ArrowUp: (camera) => panned(camera, { x: 0, y: KEY_STEP }),
  ArrowDown: (camera) => panned(camera, { x: 0, y: -KEY_STEP }),
  '+': (camera) => zoomed(camera, 2),
  '=': (camera) => zoomed(camera, 2),
  '-': (camera) => zoomed(camera, 1 / 2),
};

/** In a browser the wheel and the keyboard move the map too. */
export function Viewport({
  label,
  camera: { jump, glide },
  children,
}: ViewportProps): ReactNode {
  // React's own wheel listener is passive, and could not keep the page still.
  const listenToWheel = useCallback(
    (element: HTMLDivElement) => {
      const zoom = (event: WheelEvent): void => {
        event.preventDefault();
        const { x, y, width, height } = element.getBoundingClientRect();
        const focus = {
          x: event.clientX - x - width / 2,
          y: event.clientY - y - height / 2,
        };
        const doubling = event.ctrlKey
          ? PINCH_PER_DOUBLING
          : WHEEL_PER_DOUBLING;
        jump((camera) =>
          zoomed(camera, 2 ** (-event.deltaY / doubling), focus),
        );
      };
      element.addEventListener('wheel', zoom, { passive: false });
      return () => element.removeEventListener('wheel', zoom);
    },
    [jump],
  );

  function press(event: KeyboardEvent): void {
    const change = KEYS[event.key];
    if (!change || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    glide(change);
  }

  return (
    <div
      ref={listenToWheel}
      role="img"
      aria-label={label}
      tabIndex={0}
      style={style}
      onKeyDown={press}
    >
      {children}
    </div>
  );
}

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  outlineOffset: -3,
  cursor: 'grab',
};
