import {
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import {I18nManager, StyleSheet, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {useInterfaceLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {LanguageScope} from '../common/LanguageScope';
import {Touchable} from '../common/Touchable';

/** Swipeable measures its actions by `I18nManager`, which does not follow the app language. */
const SYSTEM_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

interface SwipeToDeleteProps {
  /** A list recycles rows, so the row closes when this changes. */
  itemId: string;
  /** Shared by the rows of a list, of which one is open at a time. */
  openRowRef: RefObject<Swipeable | null>;
  onDelete(): void;
  /** `isOpen` lasts from the start of a swipe until the row has closed again. */
  children(isOpen: boolean): ReactNode;
}

/** Reveals a Delete button at the row's end. */
export function SwipeToDelete({
  itemId,
  openRowRef,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const t = useAppTranslation('history');
  const {tag, direction} = useInterfaceLanguage();
  const backgroundColor = useTheme().tones.danger.accent;
  const rowRef = useRef<Swipeable>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    rowRef.current?.reset();
    setIsOpen(false);
  }, [itemId]);

  function startOpening() {
    setIsOpen(true);
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
      openRowRef.current = rowRef.current;
    }
  }

  const renderAction = () => (
    <Touchable
      testID="swipe-delete"
      aria-label={t('delete.action')}
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={() => {
        rowRef.current?.close();
        onDelete();
      }}
      style={[styles.action, {backgroundColor}]}>
      <Icon name="trash-outline" size={22} color="accentForeground" />
      <AppText
        variant="captionMedium"
        color="accentForeground"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isCentered>
        {t('delete.action')}
      </AppText>
    </Touchable>
  );

  return (
    <View style={{direction: SYSTEM_DIRECTION}}>
      <Swipeable
        ref={rowRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        onSwipeableOpenStartDrag={startOpening}
        onSwipeableClose={() => setIsOpen(false)}>
        <LanguageScope language={tag}>{children(isOpen)}</LanguageScope>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    paddingHorizontal: 12,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
