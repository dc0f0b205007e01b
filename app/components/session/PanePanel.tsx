import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {selectProminentTurnId} from '../../redux/turnSelectors';
import {PAGE_MARGIN} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {PanelScrollView} from './PanelScrollView';

interface PanePanelProps extends PropsWithChildren {
  title: string;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
}

/** Covers the visitor's pane in place of a sheet, which would not rotate. A new subtitle closes it. */
export function PanePanel({title, footer, onClose, children}: PanePanelProps) {
  const t = useAppTranslation('common');
  const backgroundColor = useTheme().panes.B;
  const incomingTurnId = useAppSelector(state =>
    selectProminentTurnId(state, 'B'),
  );
  const [initialTurnId] = useState(incomingTurnId);

  useEffect(() => {
    if (incomingTurnId !== initialTurnId) {
      onClose();
    }
  }, [incomingTurnId, initialTurnId, onClose]);

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor}]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <IconButton
          size={36}
          tone="visitor"
          icon="close"
          label={t('close')}
          onPress={onClose}
        />
      </View>
      <PanelScrollView>{children}</PanelScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
  },
  footer: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 4},
});
