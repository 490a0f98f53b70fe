import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MovingCamera } from './use-camera';

export interface ViewportProps {
  label: string;
  camera: MovingCamera;
  children: ReactNode;
}

/** The map as one picture to a screen reader. A phone moves it by touch alone. */
export function Viewport({ label, children }: ViewportProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
