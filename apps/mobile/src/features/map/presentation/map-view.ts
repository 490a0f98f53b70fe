import type { Ref } from 'react';
import type { Camera } from '../domain/camera';
import type { Size } from '../domain/plane';
import type { Choice, Scene } from '../domain/scene';

export const GLIDE_MS = 300;

export interface MapHandle {
  /** Moves smoothly from wherever the rider has left the camera. */
  glide: (change: (camera: Camera) => Camera) => void;
}

/** What the street map and the vector map both take. */
export interface MapViewProps {
  ref: Ref<MapHandle>;
  scene: Scene;
  size: Size;
  /** Where the map starts. After that it moves by itself. */
  camera: Camera;
  /** Asks for a scene to suit the camera. Never called for every frame. */
  onCamera: (camera: Camera) => void;
  onPress: (choice: Choice) => void;
}
