import {useEffect, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {LanguageScope} from '../components/common/LanguageScope';
import {EndSheet} from '../components/session/EndSheet';
import {SessionLayout} from '../components/session/SessionLayout';
import {SessionContext, type SessionView} from '../context/SessionContext';
import {useInterfaceLanguages} from '../hooks/useInterfaceLanguages';
import {useSessionEnd} from '../hooks/useSessionEnd';
import {useTurnAnnouncements} from '../hooks/useTurnAnnouncements';
import type {ScreenProps} from '../navigation/types';
import {useAppDispatch} from '../redux/hooks';
import {startSession, suspendSession} from '../redux/thunks/sessionThunks';

/** A one-phone session, or this phone's side of a room. */
export function SessionScreen({route}: ScreenProps<'Session'>) {
  const dispatch = useAppDispatch();
  // Navigating here again updates the parameters, and must not restart the conversation.
  const [options] = useState(route.params);
  const interfaceLanguages = useInterfaceLanguages(options.langB);
  const {step, requestEnd, submitChoice, keepTalking} = useSessionEnd();

  useEffect(() => {
    dispatch(startSession(options));
    return () => {
      dispatch(suspendSession());
    };
  }, [dispatch, options]);

  const view = useMemo<SessionView>(
    () => ({
      langA: options.langA,
      langB: options.langB,
      ownerSpeaker: options.room?.localSpeaker ?? 'A',
      isRoom: options.room !== null,
      interfaceLanguages,
      requestEnd,
    }),
    [interfaceLanguages, options, requestEnd],
  );
  useTurnAnnouncements(view);

  return (
    <SessionContext value={view}>
      <LanguageScope
        language={interfaceLanguages[view.ownerSpeaker]}
        style={styles.screen}>
        <SessionLayout isEnding={step.name === 'finishingSentence'} />
        {step.name === 'choosing' && (
          <EndSheet
            audio={step.audio}
            onChoose={submitChoice}
            onKeepTalking={keepTalking}
          />
        )}
      </LanguageScope>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
