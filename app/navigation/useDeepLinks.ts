import type {NavigationContainerRef} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useToast} from '../hooks/useToast';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import type {RootState} from '../redux/rootReducer';
import {selectOnePhoneSessionOptions} from '../redux/selectors';
import {pendingLinkChanged} from '../redux/slices/deepLinkSlice';
import type {DeepLink} from '../types/deepLink';
import {requiresStaffAccount} from '../utils/deepLinks';
import {getLinkRoutes} from './linkRoutes';
import type {RootStackParamList} from './types';

/** What a link would discard by navigating. */
function selectActivity({session, hostedRoom}: RootState) {
  if (session.conversation || hostedRoom?.status === 'joined') {
    return 'conversation';
  }
  const isRoomOpen =
    hostedRoom?.status === 'creating' || hostedRoom?.status === 'waiting';
  return isRoomOpen ? 'waitingRoom' : null;
}

/** Navigates to the pending link. A conversation refuses the link, and a waiting room asks first. */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootStackParamList>,
) {
  const dispatch = useAppDispatch();
  const t = useAppTranslation('rooms');
  const showToast = useToast();
  const pending = useAppSelector(state => state.deepLink);
  const activity = useAppSelector(selectActivity);
  const sessionOptions = useAppSelector(selectOnePhoneSessionOptions);
  const isStaff = sessionOptions !== null;

  // As the initial state, a launch link never lets Home gain focus and open its recovery sheet.
  const [initialState] = useState(() =>
    pending?.status === 'launch'
      ? {routes: getLinkRoutes(pending.link, sessionOptions)}
      : undefined,
  );

  const discardLink = useCallback(() => {
    dispatch(pendingLinkChanged(null));
  }, [dispatch]);

  const finishLink = useCallback(
    (link: DeepLink) => {
      const needsSignIn = !isStaff && requiresStaffAccount(link);
      dispatch(
        pendingLinkChanged(needsSignIn ? {link, status: 'deferred'} : null),
      );
    },
    [dispatch, isStaff],
  );

  const openLink = useCallback(
    (link: DeepLink) => {
      const topName = navigation.getCurrentRoute()?.name;
      const isJoining = topName === 'JoinRoom' || topName === 'GuestLanguage';
      if (link.kind === 'join' && isJoining) {
        discardLink();
        return;
      }
      const [root, ...routes] = getLinkRoutes(link, sessionOptions);
      // Sign-in keeps its key, and so its typed text. Home is mounted again, which closes its sheets.
      const key = isStaff
        ? undefined
        : navigation.getRootState()?.routes[0].key;
      navigation.reset({routes: [{...root, key}, ...routes]});
      finishLink(link);
    },
    [discardLink, finishLink, isStaff, navigation, sessionOptions],
  );

  useEffect(() => {
    if (pending?.status === 'launch') {
      finishLink(pending.link);
    } else if (pending?.status === 'received' && activity === 'conversation') {
      showToast('danger', t('link.sessionRunning'));
      discardLink();
    } else if (pending?.status === 'received' && activity === null) {
      openLink(pending.link);
    }
  }, [activity, discardLink, finishLink, openLink, pending, showToast, t]);

  const needsConfirmation =
    pending?.status === 'received' && activity === 'waitingRoom';
  return {
    initialState,
    /** Null unless a link waits for permission to close the waiting room. */
    confirmation: needsConfirmation
      ? {onConfirm: () => openLink(pending.link), onCancel: discardLink}
      : null,
  };
}
