import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/** How far above the newest content the reader may be and still count as following it. */
const FOLLOW_TOLERANCE = 32;

/**
 * Keeps the newest content of a list in view until the reader scrolls back.
 * The row at `rowIndex` opens at its first line when it is taller than the list. `rowKey` changes with that row.
 */
export function useFollowNewest(rowIndex: number | null, rowKey: string) {
  const listRef = useRef<FlashListRef<string>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const metrics = useRef({
    offset: 0,
    listHeight: 0,
    contentHeight: 0,
    footerHeight: 0,
  }).current;
  const anchor = useRef<'row' | 'footer'>('row');

  const getTargetOffset = useCallback(() => {
    const endOffset = Math.max(0, metrics.contentHeight - metrics.listHeight);
    if (anchor.current === 'footer') {
      return endOffset;
    }
    const rowOffset =
      rowIndex === null ? 0 : listRef.current?.getLayout(rowIndex)?.y;
    return Math.min(endOffset, rowOffset ?? endOffset);
  }, [metrics, rowIndex]);

  const followNewest = useCallback(() => {
    if (isFollowing) {
      listRef.current?.scrollToOffset({
        offset: getTargetOffset(),
        animated: false,
      });
    }
  }, [getTargetOffset, isFollowing]);

  useEffect(() => {
    anchor.current = 'row';
  }, [rowKey]);

  useEffect(followNewest, [followNewest, rowKey]);

  return {
    isFollowing,
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
    onFooterLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      if (layout.height !== metrics.footerHeight) {
        anchor.current = layout.height > 0 ? 'footer' : 'row';
        metrics.footerHeight = layout.height;
        followNewest();
      }
    },
    listProps: {
      ref: listRef,
      onLayout({nativeEvent}: LayoutChangeEvent) {
        metrics.listHeight = nativeEvent.layout.height;
        followNewest();
      },
      onContentSizeChange(_width: number, height: number) {
        metrics.contentHeight = height;
        followNewest();
      },
      onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
        const offset = nativeEvent.contentOffset.y;
        const endOffset =
          nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
        if (
          offset >=
          Math.min(endOffset, getTargetOffset()) - FOLLOW_TOLERANCE
        ) {
          setIsFollowing(true);
        } else if (offset < metrics.offset) {
          setIsFollowing(false);
        }
        metrics.offset = offset;
      },
    },
  };
}
