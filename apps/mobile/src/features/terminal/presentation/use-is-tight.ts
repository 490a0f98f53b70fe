import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsCramped } from '@/core/theme/use-is-cramped';

const SHORTEST_WITH_FIXED_CONTROLS = 560;

/** Whether controls fixed above the list would leave no room for trains. */
export function useIsTight(): boolean {
  const current = useWindowDimensions();
  // A keyboard changes only the height, and must not move its own field.
  const [size, setSize] = useState(current);
  if (size.width !== current.width) setSize(current);

  return useIsCramped() || size.height < SHORTEST_WITH_FIXED_CONTROLS;
}
