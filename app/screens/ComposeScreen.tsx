import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {LanguageScope} from '../components/common/LanguageScope';
import {ComposeForm} from '../components/session/ComposeForm';
import {useInterfaceLanguages} from '../hooks/useInterfaceLanguages';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';

/** Types or edits a sentence. It is always upright, because the keyboard does not rotate. */
export function ComposeScreen({route: {params}}: ScreenProps<'Compose'>) {
  const conversation = useAppSelector(state => state.session.conversation);
  const interfaceLanguages = useInterfaceLanguages(conversation?.langB ?? 'en');
  const [speaker, setSpeaker] = useState(params.speaker);
  if (!conversation) {
    return null;
  }
  return (
    <LanguageScope language={interfaceLanguages[speaker]} style={styles.screen}>
      <ComposeForm
        conversation={conversation}
        speaker={speaker}
        turnId={params.turnId}
        onSpeakerChange={params.canChooseSpeaker ? setSpeaker : undefined}
      />
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
