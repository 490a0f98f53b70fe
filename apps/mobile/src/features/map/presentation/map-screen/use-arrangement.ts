import { useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/core/theme/tokens';
import { useIsCramped } from '@/core/theme/use-is-cramped';
import type { Margins } from '../../domain/camera';
import type { Size } from '../../domain/plane';

/** How the screen's room is shared between the map and what lies over it. */
export interface Arrangement {
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Details stand in a side panel, rather than in a sheet. */
  isWide: boolean;
  /** Large type or a low screen leaves room only for what is needed. */
  isTight: boolean;
  hasSheet: boolean;
  sheetHeight: number;
  /** What the search field, the details and the legend hide of the map. */
  covered: Margins;
  /** For the controls at either end of the screen. */
  padding: Record<'top' | 'bottom', ViewStyle>;
}

export const PANEL_WIDTH = 428;

const WIDE_FROM = 900;
const ROOMY_FROM = 660;
const SEARCH_HEIGHT = 60;
const LEGEND_HEIGHT = 68;

export function useArrangement(hasDetails: boolean): Arrangement {
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isWide = size.width >= WIDE_FROM;
  const isTight = useIsCramped() || size.height < ROOMY_FROM;
  const hasSheet = hasDetails && !isWide;
  const sheetHeight = Math.round(size.height * (isTight ? 0.6 : 0.48));
  const legendHeight = isTight ? 0 : LEGEND_HEIGHT;
  const sides = { paddingLeft: left + space.l, paddingRight: right + space.l };
  // Apple's or Google's logo, along the bottom edge, must stay in sight.
  const floor = hasSheet ? sheetHeight + space.s : bottom + space.xxl;

  return {
    size,
    onLayout: ({
      nativeEvent: {
        layout: { width, height },
      },
    }) => {
      const hasChanged = width !== size.width || height !== size.height;
      // A browser measures a screen that another hides as nothing.
      if (hasChanged && width > 0) setSize({ width, height });
    },
    isWide,
    isTight,
    hasSheet,
    sheetHeight,
    covered: isWide
      ? { top: 0, bottom: 0, left: PANEL_WIDTH }
      : {
          top: top + SEARCH_HEIGHT,
          bottom: sheetHeight + legendHeight,
          left: 0,
        },
    padding: {
      top: { ...sides, paddingTop: top + space.m },
      bottom: { ...sides, paddingBottom: floor },
    },
  };
}
