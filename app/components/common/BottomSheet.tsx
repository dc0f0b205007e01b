import {type PropsWithChildren, useEffect, useState} from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useReduceMotion} from '../../hooks/useReduceMotion';
import {
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  PAGE_MARGIN,
  RADII,
} from '../../theme/metrics';
import {AppText} from './AppText';
import {LanguageScope} from './LanguageScope';

const SLIDE_DISTANCE = 48;
const DISMISS_DRAG_DISTANCE = 40;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** Called by the backdrop, a downward drag and the back button. Omit it to require a choice. */
  onClose?(): void;
  testID?: string;
}

/** Open while mounted. iOS presents one modal at a time, so change a sheet's content instead of stacking two. */
export function BottomSheet({
  title,
  description,
  onClose,
  testID,
  children,
}: BottomSheetProps) {
  const theme = useTheme();
  const t = useAppTranslation('common');
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    progress.interpolate({
      inputRange: [0, 1],
      outputRange: [SLIDE_DISTANCE, 0],
    }),
  );
  const [dragStartY, setDragStartY] = useState(0);

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, progress]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present the next sheet during an animated dismissal.
      animationType="none"
      aria-label={title}
      onRequestClose={() => onClose?.()}>
      <LanguageScope
        language={useInterfaceLanguage().tag}
        style={styles.overlay}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: theme.backdrop, opacity: progress},
          ]}
        />
        {onClose && (
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {marginTop: insets.top + 24}]}>
          <Animated.View
            testID={testID}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              {backgroundColor: theme.card, transform: [{translateY}]},
            ]}>
            <View
              style={styles.handleArea}
              onStartShouldSetResponder={() => true}
              onResponderGrant={event => setDragStartY(event.nativeEvent.pageY)}
              onResponderRelease={event => {
                if (
                  event.nativeEvent.pageY - dragStartY >
                  DISMISS_DRAG_DISTANCE
                ) {
                  onClose?.();
                }
              }}>
              {onClose && (
                <View
                  style={[styles.handle, {backgroundColor: theme.border}]}
                />
              )}
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                {paddingBottom: Math.max(insets.bottom, 12) + 8},
              ]}>
              <View style={styles.heading}>
                <AppText
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={1.5}>
                  {title}
                </AppText>
                {description ? (
                  <AppText fontSize={15} color="textMuted">
                    {description}
                  </AppText>
                ) : null}
              </View>
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </LanguageScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  container: {flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handleArea: {height: 28, alignItems: 'center', justifyContent: 'center'},
  handle: {width: 40, height: 5, borderRadius: 3},
  content: {gap: 12, paddingHorizontal: PAGE_MARGIN, paddingTop: 4},
  heading: {gap: 4, paddingBottom: 2},
});
