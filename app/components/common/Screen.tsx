import type {PropsWithChildren, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {MAX_CONTENT_WIDTH, PAGE_MARGIN} from '../../theme/metrics';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen with its own list, which then applies the margins and the bottom inset. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = {paddingBottom: Math.max(insets.bottom, 8) + 8};
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: theme.background}]}>
      <View style={[styles.column, {paddingTop: insets.top}]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !footer && bottomPadding,
              contentStyle,
            ]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH},
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 4,
  },
  footer: {gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: 12},
});
