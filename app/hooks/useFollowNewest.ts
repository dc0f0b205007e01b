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
 * A last row that is taller than the list opens at its first line. `lastRowKey` changes with that row.
 */
export function useFollowNewest(rowCount: number, lastRowKey: string) {
  const listRef = useRef<FlashListRef<string>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const metrics = useRef({
    offset: 0,
    listHeight: 0,
    contentHeight: 0,
    footerHeight: 0,
  }).current;
  const anchor = useRef<'lastRow' | 'footer'>('lastRow');

  const getTargetOffset = useCallback(() => {
    const endOffset = Math.max(0, metrics.contentHeight - metrics.listHeight);
    if (anchor.current === 'footer') {
      return endOffset;
    }
    const rowOffset =
      rowCount > 0 ? listRef.current?.getLayout(rowCount - 1)?.y : 0;
    return Math.min(endOffset, rowOffset ?? endOffset);
  }, [metrics, rowCount]);

  const followNewest = useCallback(() => {
    if (isFollowing) {
      listRef.current?.scrollToOffset({
        offset: getTargetOffset(),
        animated: false,
      });
    }
  }, [getTargetOffset, isFollowing]);

  useEffect(() => {
    anchor.current = 'lastRow';
  }, [lastRowKey]);

  useEffect(followNewest, [followNewest, lastRowKey]);

  return {
    isFollowing,
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
    onFooterLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      if (layout.height !== metrics.footerHeight) {
        anchor.current =
          layout.height > metrics.footerHeight ? 'footer' : 'lastRow';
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
