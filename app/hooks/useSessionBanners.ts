import {shallowEqual} from 'react-redux';
import type {BannerProps} from '../components/common/Banner';
import {useServices} from '../context/ServicesContext';
import {useSessionView} from '../context/SessionContext';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {retryConnection} from '../redux/thunks/sessionThunks';
import type {Speaker} from '../types/conversation';
import {getSpeakerLanguage} from '../utils/speakers';
import {useAppTranslation} from './useAppTranslation';

/** Returns the status messages for one speaker. Only the phone's owner gets those about the phone. */
export function useSessionBanners(speaker: Speaker): BannerProps[] {
  const t = useAppTranslation('session');
  const tCommon = useAppTranslation('common');
  const dispatch = useAppDispatch();
  const {permissions} = useServices();
  const view = useSessionView();
  const isOwner = speaker === view.ownerSpeaker;
  const status = useAppSelector(
    ({session}) => ({
      connection: session.connection,
      micProblem: session.micProblems[speaker],
      isPermissionDenied: session.microphonePermission === 'denied',
      isVoiceUnavailable: session.languagesWithoutVoice.includes(
        getSpeakerLanguage(view, speaker),
      ),
      isStorageFull:
        session.recording.A === 'storageFull' ||
        session.recording.B === 'storageFull',
      hasUnsavedTurns: session.hasUnsavedTurns,
      isRoomClosed: session.room?.partner === 'left',
      mayBeMissingTurns: session.room?.mayBeMissingTurns,
    }),
    shallowEqual,
  );

  const endAction = {label: t('bar.end'), onPress: view.requestEnd};
  const retryAction = {
    label: tCommon('retry'),
    onPress: () => dispatch(retryConnection()),
  };
  const settingsAction = {
    label: tCommon('openSystemSettings'),
    onPress: () => permissions.openSystemSettings(),
  };

  const banners: BannerProps[] = [];
  if (isOwner && status.hasUnsavedTurns) {
    banners.push({tone: 'danger', message: t('status.unsavedTurns')});
  } else if (isOwner && status.isStorageFull) {
    banners.push({tone: 'warning', message: t('status.storageFull')});
  }
  if (status.isVoiceUnavailable) {
    banners.push({
      tone: 'neutral',
      icon: 'volume-mute-outline',
      message: t('status.voiceUnavailable'),
    });
  }

  // Of the reasons why the mic does not work, only the most fundamental one is shown.
  if (status.isRoomClosed) {
    const message = t(
      status.mayBeMissingTurns ? 'status.turnsMissing' : 'status.roomClosed',
    );
    banners.push({
      tone: 'warning',
      icon: 'exit-outline',
      message,
      actions: [endAction],
    });
  } else if (status.connection === 'lost') {
    const actions = isOwner ? [retryAction, endAction] : [retryAction];
    banners.push({
      tone: 'danger',
      icon: 'cloud-offline-outline',
      message: t('status.lost'),
      actions,
    });
  } else if (status.connection === 'reconnecting') {
    banners.push({
      tone: 'warning',
      icon: 'cloud-offline-outline',
      message: t('status.reconnecting'),
    });
  } else if (status.isPermissionDenied) {
    const actions = isOwner ? [settingsAction] : [];
    banners.push({
      tone: 'warning',
      icon: 'mic-off-outline',
      message: t('status.permissionDenied'),
      actions,
    });
  } else if (status.micProblem) {
    const tone = status.micProblem === 'nothingHeard' ? 'neutral' : 'warning';
    banners.push({
      tone,
      icon: 'mic-off-outline',
      message: t(`status.${status.micProblem}`),
    });
  }
  return banners;
}
