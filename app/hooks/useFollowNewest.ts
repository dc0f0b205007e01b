import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useRef, useState} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

/** Scroll offsets that differ by less than this count as the same position. */
const OFFSET_TOLERANCE = 24;
/** The share of the list's height that `scrollForward` advances, so that one line stays in view. */
const PAGE_RATIO = 0.7;

/**
 * Keeps the newest content of a list in view until the reader scrolls back.
 * The row at `rowIndex` opens at its first line when it is taller than the list. `rowKey` changes with that row.
 */
export function useFollowNewest(rowIndex: number | null, rowKey: string) {
  const listRef = useRef<FlashListRef<string>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);
  const metrics = useRef({
    offset: 0,
    listHeight: 0,
    contentHeight: 0,
    footerHeight: 0,
  }).current;
  const anchor = useRef({isFooter: false, hasReaderPassed: false});

  const getEndOffset = useCallback(
    () => Math.max(0, metrics.contentHeight - metrics.listHeight),
    [metrics],
  );

  const getAnchorOffset = useCallback(() => {
    const rowOffset =
      rowIndex === null ? 0 : listRef.current?.getLayout(rowIndex)?.y;
    return anchor.current.isFooter
      ? getEndOffset()
      : Math.min(getEndOffset(), rowOffset ?? Infinity);
  }, [getEndOffset, rowIndex]);

  const followAnchor = useCallback(() => {
    let {offset} = metrics;
    if (isFollowing && !anchor.current.hasReaderPassed) {
      offset = getAnchorOffset();
      listRef.current?.scrollToOffset({offset, animated: false});
    }
    setHasMoreBelow(getEndOffset() - offset > OFFSET_TOLERANCE);
  }, [getAnchorOffset, getEndOffset, isFollowing, metrics]);

  useEffect(() => {
    anchor.current = {isFooter: false, hasReaderPassed: false};
  }, [rowKey]);

  useEffect(followAnchor, [followAnchor, rowKey]);

  function handleFooterLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.height !== metrics.footerHeight) {
      metrics.footerHeight = layout.height;
      anchor.current = {isFooter: layout.height > 0, hasReaderPassed: false};
      followAnchor();
    }
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    // The event can precede onContentSizeChange, when shrinking content clamps the offset.
    const endOffset =
      nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const distancePastAnchor = offset - Math.min(endOffset, getAnchorOffset());
    if (distancePastAnchor >= -OFFSET_TOLERANCE) {
      setIsFollowing(true);
    } else if (offset < metrics.offset) {
      setIsFollowing(false);
    }
    anchor.current.hasReaderPassed =
      distancePastAnchor > OFFSET_TOLERANCE && offset > metrics.offset;
    metrics.offset = offset;
    setHasMoreBelow(endOffset - offset > OFFSET_TOLERANCE);
  }

  return {
    isFollowing,
    hasMoreBelow,
    resumeFollowing: useCallback(() => setIsFollowing(true), []),
    scrollForward: () =>
      listRef.current?.scrollToOffset({
        offset: metrics.offset + metrics.listHeight * PAGE_RATIO,
        animated: false,
      }),
    onFooterLayout: handleFooterLayout,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onLayout({nativeEvent}: LayoutChangeEvent) {
        metrics.listHeight = nativeEvent.layout.height;
        followAnchor();
      },
      onContentSizeChange(_width: number, height: number) {
        metrics.contentHeight = height;
        followAnchor();
      },
    },
  };
}
