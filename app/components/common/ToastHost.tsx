import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {useTheme} from '../../context/ThemeContext';
import {MAX_CONTENT_WIDTH, PAGE_MARGIN, RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {Banner} from './Banner';
import {LanguageScope} from './LanguageScope';

export interface ToastContent {
  tone: 'success' | 'danger';
  message: string;
  language: string;
}

function ToastBody({tone, message, language}: ToastContent) {
  const {floatingShadow, tones} = useTheme();
  return (
    <LanguageScope language={language} style={styles.toast}>
      <View
        style={[
          styles.frame,
          {
            borderColor: tones[tone].accent,
            backgroundColor: tones[tone].tint,
            boxShadow: floatingShadow,
          },
        ]}>
        <Banner
          tone={tone}
          message={message}
          icon={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        />
      </View>
    </LanguageScope>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  success: ({isVisible, props}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastBody {...props} />,
};

/** Renders the toasts of `useToast`. They appear beneath an open `BottomSheet`. */
export function ToastHost() {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + 96}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: PAGE_MARGIN},
  frame: {borderWidth: 1, borderRadius: RADII.input + 1},
});
