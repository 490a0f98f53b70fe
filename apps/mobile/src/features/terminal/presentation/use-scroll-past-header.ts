import { useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps, ViewProps } from 'react-native';

interface Handlers<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  onScroll: ScrollViewProps['onScroll'];
  onHeaderLayout: ViewProps['onLayout'];
}

// Offsets are rounded to the screen's pixels.
const ROUNDING = 2;

/** Holds a list just below its header, until the rider scrolls it elsewhere. */
export function useScrollPastHeader<Item>(): Handlers<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  const headerHeight = useRef(0);

  return {
    listRef,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onHeaderLayout({ nativeEvent: { layout } }) {
      const hasMoved =
        Math.abs(offset.current - headerHeight.current) > ROUNDING;
      headerHeight.current = layout.height;
      if (hasMoved) return;
      offset.current = layout.height;
      listRef.current?.scrollToOffset({
        offset: layout.height,
        animated: false,
      });
    },
  };
}
