import {type ReactNode, useCallback, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppSelector} from '../../redux/hooks';
import {MAX_SESSION_WIDTH, PAGE_MARGIN} from '../../theme/metrics';
import type {Speaker} from '../../types/conversation';
import {Card} from '../common/Card';
import {LanguageScope} from '../common/LanguageScope';
import {ComposeButton} from './ComposeButton';
import {MicButton} from './MicButton';
import {OpeningNotice} from './OpeningNotice';
import {type DialogContent, SpeakerDialog} from './SpeakerDialog';
import {SpeakerLabel} from './SpeakerLabel';
import {SpeakerStatus} from './SpeakerStatus';
import {StackedTurn} from './StackedTurn';
import {TurnList} from './TurnList';

const VISITOR_FIRST: Speaker[] = ['B', 'A'];

/** One upright list that both speakers read, with their mics side by side. */
export function StackedLayout({insetBottom}: {insetBottom: number}) {
  const {interfaceLanguages} = useSessionView();
  const isAnyMicOpen = useAppSelector(state => state.session.mic !== null);
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const renderTurn = useCallback(
    (turnId: string) => <StackedTurn turnId={turnId} onCheck={setDialog} />,
    [],
  );

  function renderFor(
    speaker: Speaker,
    content: ReactNode,
    style?: StyleProp<ViewStyle>,
  ) {
    return (
      <LanguageScope
        key={speaker}
        language={interfaceLanguages[speaker]}
        style={style}>
        {content}
      </LanguageScope>
    );
  }

  function renderControls(speaker: Speaker) {
    return renderFor(
      speaker,
      <>
        <View style={styles.mic}>
          <MicButton showsLanguage speaker={speaker} />
        </View>
        <SpeakerLabel
          showsMicMode
          speaker={speaker}
          onPress={() => setDialog({speaker, turnId: null})}
          style={styles.label}
        />
      </>,
      styles.speakerControls,
    );
  }

  return (
    <View
      testID="stacked-layout"
      style={[styles.layout, {marginBottom: insetBottom}]}>
      <TurnList
        tone="staff"
        renderTurn={renderTurn}
        notice={VISITOR_FIRST.map(speaker =>
          renderFor(
            speaker,
            <Card style={styles.notice}>
              <OpeningNotice speaker={speaker} />
            </Card>,
          ),
        )}
        footer={VISITOR_FIRST.map(speaker =>
          renderFor(speaker, <SpeakerStatus speaker={speaker} />),
        )}
        isReaderSpeaking={isAnyMicOpen}
      />
      <View style={styles.controls}>
        {renderControls('A')}
        <View style={styles.composeButton}>
          <ComposeButton canChooseSpeaker speaker="A" />
        </View>
        {renderControls('B')}
      </View>
      {dialog &&
        renderFor(
          dialog.speaker,
          <SpeakerDialog {...dialog} onClose={() => setDialog(null)} />,
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SESSION_WIDTH,
  },
  notice: {padding: 16},
  controls: {flexDirection: 'row', gap: 2, paddingHorizontal: PAGE_MARGIN - 5},
  speakerControls: {flex: 1},
  mic: {flexDirection: 'row', justifyContent: 'center'},
  label: {flexDirection: 'row', alignItems: 'center', marginTop: -5},
  composeButton: {paddingTop: 15},
});
