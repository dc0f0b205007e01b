import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {CameraNotice} from '../components/rooms/CameraNotice';
import {CodeInput} from '../components/rooms/CodeInput';
import {GuestHistoryRow} from '../components/rooms/GuestHistoryRow';
import {JoinProblemBanner} from '../components/rooms/JoinProblemBanner';
import {ScannerView} from '../components/rooms/ScannerView';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useCameraAccess} from '../hooks/useCameraAccess';
import {useRoomLookup} from '../hooks/useRoomLookup';
import type {ScreenProps} from '../navigation/types';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {discardDeferredLink} from '../redux/thunks/deepLinkThunks';
import {COMPACT_FONT_SCALE} from '../theme/typography';

export function JoinRoomScreen({route}: ScreenProps<'JoinRoom'>) {
  const t = useAppTranslation('rooms');
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const isGuest = useAppSelector(state => state.account.staff === null);
  const linkedCode = route.params?.code;
  const lookup = useRoomLookup(linkedCode);
  // A guest who arrives with a code has no use for the camera.
  const camera = useCameraAccess({promptsAtOnce: !linkedCode});
  const [isTyping, setIsTyping] = useState(false);
  const hasScanner =
    camera.status === 'granted' || camera.status === 'checking';
  // Above a small phone's keyboard, there is room for only the boxes and the message.
  const isCompact = isTyping && lookup.problem !== null;

  useEffect(() => dispatch(discardDeferredLink()), [dispatch]);

  return (
    <Screen
      header={<ScreenHeader title={t('join.title')} />}
      footer={
        <Button
          label={t('join.submit')}
          isLoading={lookup.isLoading}
          onPress={lookup.submitCode}
        />
      }>
      {hasScanner && (
        <ScannerView
          isActive={isScreenFocused && camera.isInForeground}
          isPermitted={camera.status === 'granted'}
          isCollapsible={isTyping}
          onScan={lookup.submitScan}
          onUnavailable={camera.reportUnavailable}
        />
      )}
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        {!isCompact && (
          <AppText
            variant={hasScanner ? 'label' : 'bodyStrong'}
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(hasScanner ? 'join.orEnterCode' : 'join.enterCode')}
          </AppText>
        )}
        <CodeInput
          code={lookup.code}
          isFocused={isTyping}
          onFocusChange={setIsTyping}
          onChangeText={lookup.changeText}
          onSubmit={lookup.submitCode}
        />
        {lookup.problem && <JoinProblemBanner problem={lookup.problem} />}
        {!hasScanner && !lookup.problem && (
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('join.codeLocation')}
          </AppText>
        )}
      </Card>
      {!hasScanner && <CameraNotice camera={camera} />}
      {isGuest && <GuestHistoryRow />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, padding: 16},
  compactCard: {gap: 8, paddingVertical: 12},
});
