import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useServices} from '../../context/ServicesContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useScanFilter} from '../../hooks/useScanFilter';
import type {QrScannerProps} from '../../services/interfaces/device';
import {FIXED_COLORS} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../common/AppText';

const MIN_HEIGHT = 112;
const MIN_CAPTIONED_HEIGHT = 176;
const MIN_VISIBLE_HEIGHT = 64;
const FRAME_CORNERS =
  'M2 22V14A12 12 0 0 1 14 2h8M78 2h8a12 12 0 0 1 12 12v8M98 78v8a12 12 0 0 1-12 12h-8M22 98h-8A12 12 0 0 1 2 86v-8';

function AimingGuide({hasCaption}: {hasCaption: boolean}) {
  const t = useAppTranslation('rooms');
  return (
    <View style={styles.overlay}>
      <View style={styles.frame}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={FIXED_COLORS.white}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {hasCaption && (
        <View style={styles.caption}>
          <AppText
            variant="label"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.captionText}>
            {t('join.aim')}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface ScannerViewProps extends QrScannerProps {
  /** False until the camera permission is known to be granted. */
  isPermitted: boolean;
  /** Lets the view give up its height to the keyboard. */
  isCollapsible: boolean;
}

/** The camera preview with its aiming frame. `onScan` is called once for a code that stays in view. */
export function ScannerView({
  isActive,
  isPermitted,
  isCollapsible,
  onScan,
  onUnavailable,
}: ScannerViewProps) {
  const {QrScanner} = useServices();
  const [height, setHeight] = useState(MIN_CAPTIONED_HEIGHT);
  const isCollapsed = isCollapsible && height < MIN_VISIBLE_HEIGHT;
  const isScanning = isActive && !isCollapsed;
  const handleFrame = useScanFilter(isScanning, onScan);

  return (
    <View
      onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))}
      style={[
        styles.scanner,
        !isCollapsible && styles.expanded,
        isCollapsed && styles.collapsed,
      ]}>
      {isPermitted && (
        <QrScanner
          isActive={isScanning}
          onScan={handleFrame}
          onUnavailable={onUnavailable}
        />
      )}
      <AimingGuide hasCaption={height >= MIN_CAPTIONED_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: {
    flexGrow: 1,
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: FIXED_COLORS.ink,
  },
  expanded: {minHeight: MIN_HEIGHT},
  collapsed: {opacity: 0},
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 16,
  },
  frame: {flex: 1, alignSelf: 'stretch', maxHeight: 216},
  // The opaque background keeps the caption readable over any camera image.
  caption: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: RADII.input,
    backgroundColor: FIXED_COLORS.ink,
  },
  captionText: {color: FIXED_COLORS.white},
});
