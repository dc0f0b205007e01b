import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {FIXED_COLORS} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {createRoomLink} from '../../utils/deepLinks';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Spinner} from '../common/Spinner';
import {CodeBoxes} from './CodeBoxes';

/** A room link makes a symbol of 25 modules, and the QR standard requires a margin of 4. */
const QUIET_ZONE_RATIO = 4 / 25;
const MAX_QR_SIZE = 300;
const QR_SIZE_PER_WINDOW_HEIGHT = 0.28;

/** The room's QR code and its text code. With a null `code`, it reserves their space. */
export function InvitationCard({code}: {code: string | null}) {
  const t = useAppTranslation('rooms');
  const theme = useTheme();
  const {height} = useWindowDimensions();
  const size = Math.round(
    Math.min(MAX_QR_SIZE, height * QR_SIZE_PER_WINDOW_HEIGHT),
  );
  const qrSize = {width: size, height: size};

  return (
    <Card style={styles.card}>
      <View>
        <AppText
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('host.heading')}
        </AppText>
        <AppText
          variant="secondary"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('host.instruction')}
        </AppText>
      </View>
      {code ? (
        <View
          accessible
          role="img"
          aria-label={t('host.qrCode')}
          style={[styles.qrCode, qrSize]}>
          <QRCode
            value={createRoomLink(code)}
            size={size}
            quietZone={size * QUIET_ZONE_RATIO}
            color={FIXED_COLORS.ink}
            backgroundColor={FIXED_COLORS.white}
          />
        </View>
      ) : (
        <View
          style={[styles.qrCode, qrSize, {backgroundColor: theme.background}]}>
          <Spinner size="large" />
        </View>
      )}
      <AppText
        variant="caption"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('host.orEnterCode')}
      </AppText>
      {code ? (
        <CodeBoxes
          testID="room-code"
          code={code}
          accessible
          role="img"
          aria-label={`${t('code')}: ${[...code].join(', ')}`}
        />
      ) : (
        <CodeBoxes aria-hidden code="" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, padding: 16},
  qrCode: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
  },
});
