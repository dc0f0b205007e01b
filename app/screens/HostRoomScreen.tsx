import {useWindowDimensions} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {Divider} from '../components/common/Divider';
import {ListRow} from '../components/common/ListRow';
import {Screen} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';
import {HostRoomFailure} from '../components/rooms/HostRoomFailure';
import {InvitationCard} from '../components/rooms/InvitationCard';
import {WaitingStatus} from '../components/rooms/WaitingStatus';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useFormatters} from '../hooks/useFormatters';
import {useHostedRoom} from '../hooks/useHostedRoom';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';
import {selectOnePhoneSessionOptions} from '../redux/selectors';

/** Below this window height, a fixed Cancel button would cover the code or the host's language. */
const MIN_FIXED_BUTTON_HEIGHT = 700;

/** Leaving this screen in any way, except into the room's session, closes the room. */
export function HostRoomScreen({navigation}: ScreenProps<'HostRoom'>) {
  const t = useAppTranslation('rooms');
  const tCommon = useAppTranslation('common');
  const {formatLanguageName} = useFormatters();
  const onePhoneOptions = useAppSelector(selectOnePhoneSessionOptions);
  const {state, createNewRoom, retryConnection} = useHostedRoom();
  const isShortWindow = useWindowDimensions().height < MIN_FIXED_BUTTON_HEIGHT;
  if (!onePhoneOptions) {
    return null;
  }

  const header = <ScreenHeader title={t('host.title')} />;
  const startOnePhoneSession = () =>
    navigation.replace('Session', onePhoneOptions);

  if (state.status === 'expired' || state.status === 'failed') {
    const isOffline = state.status === 'failed' && state.isOffline;
    return (
      <Screen header={header} isScrollable={false}>
        <HostRoomFailure
          cause={isOffline ? 'offline' : state.status}
          onCreateRoom={createNewRoom}
          onUseOnePhone={startOnePhoneSession}
        />
      </Screen>
    );
  }

  const hostLanguage =
    state.status === 'creating' ? onePhoneOptions.langA : state.hostLanguage;
  const cancelButton = (
    <Button
      variant="tinted"
      label={tCommon('cancel')}
      onPress={() => navigation.goBack()}
    />
  );
  return (
    <Screen
      header={header}
      footer={
        <>
          <WaitingStatus state={state} onRetryConnection={retryConnection} />
          {!isShortWindow && cancelButton}
        </>
      }>
      <InvitationCard code={state.status === 'creating' ? null : state.code} />
      <Card>
        <ListRow icon="language" title={t('host.language')}>
          <AppText variant="bodyMedium">
            {formatLanguageName(hostLanguage)}
          </AppText>
        </ListRow>
        <Divider />
        <ListRow
          icon="phone-portrait-outline"
          tone="visitor"
          title={t('host.onePhoneTitle')}
          description={t('host.onePhoneDescription')}
          onPress={startOnePhoneSession}
        />
      </Card>
      {isShortWindow && cancelButton}
    </Screen>
  );
}
