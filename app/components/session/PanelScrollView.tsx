import {type PropsWithChildren, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {PAGE_MARGIN} from '../../theme/metrics';
import {ScrollButton} from './ScrollButton';

const BOTTOM_PADDING = 8;
/** The share of the visible height that one press scrolls, so that one line stays in view. */
const PAGE_RATIO = 0.7;

/** Takes the height of its content, and scrolls with an arrow when the pane is shorter. */
export function PanelScrollView({children}: PropsWithChildren) {
  const t = useAppTranslation('session');
  const scrollViewRef = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasMoreBelow = contentHeight - visibleHeight - offset > BOTTOM_PADDING;

  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={event => setOffset(event.nativeEvent.contentOffset.y)}>
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <ScrollButton
          tone="visitor"
          label={t('turn.showMore')}
          onPress={() =>
            scrollViewRef.current?.scrollTo({
              y: offset + visibleHeight * PAGE_RATIO,
              animated: false,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  scrollView: {flexGrow: 0},
  content: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: BOTTOM_PADDING,
  },
});
