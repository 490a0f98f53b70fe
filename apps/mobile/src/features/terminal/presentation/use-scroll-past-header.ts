import { useRef, type RefObject } from 'react';
import type { FlatList, ScrollViewProps, ViewProps } from 'react-native';

interface Handlers<Item> {
  listProps: ScrollViewProps & { ref: RefObject<FlatList<Item> | null> };
  onHeaderLayout: ViewProps['onLayout'];
}

// Enough of the header stays in sight to show that it is there.
const SLIVER = 32;

// Offsets are rounded to the screen's pixels.
const ROUNDING = 2;

/** Holds a list at the end of its header, until the rider scrolls it away. */
export function useScrollPastHeader<Item>(): Handlers<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  const isHeld = useRef(true);

  function hold(): void {
    if (!isHeld.current) return;
    ref.current?.scrollToOffset({ offset: offset.current, animated: false });
  }

  return {
    listProps: {
      ref,
      // A phone cannot scroll to rows that it has yet to lay out.
      onContentSizeChange: hold,
      onScroll({ nativeEvent: { contentOffset } }) {
        isHeld.current = Math.abs(contentOffset.y - offset.current) <= ROUNDING;
      },
    },
    onHeaderLayout({ nativeEvent: { layout } }) {
      offset.current = Math.max(0, layout.height - SLIVER);
      hold();
    },
  };
}
