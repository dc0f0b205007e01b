import {type ReactNode, useCallback, useState} from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppSelector} from '../../redux/hooks';
import {
  MAX_SESSION_WIDTH,
  MIN_TOUCH_SIZE,
  NARROW_WIDTH,
  PAGE_MARGIN,
} from '../../theme/metrics';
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
import {VisitorNoticeActions} from './VisitorNoticeActions';

const VISITOR_FIRST: Speaker[] = ['B', 'A'];

/** One upright list that both speakers read, with their mics side by side. */
export function StackedLayout({insetBottom}: {insetBottom: number}) {
  const {interfaceLanguages} = useSessionView();
  const {width} = useWindowDimensions();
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

  function renderMic(speaker: Speaker) {
    return renderFor(
      speaker,
      <MicButton showsLanguage speaker={speaker} />,
      styles.column,
    );
  }

  function renderCaption(speaker: Speaker) {
    return renderFor(
      speaker,
      <SpeakerLabel
        showsMicMode
        speaker={speaker}
        onPress={() => setDialog({speaker, turnId: null})}
        style={styles.caption}
      />,
      styles.column,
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
              {speaker === 'B' && <VisitorNoticeActions />}
            </Card>,
          ),
        )}
        footer={VISITOR_FIRST.map(speaker =>
          renderFor(speaker, <SpeakerStatus speaker={speaker} />),
        )}
        isReaderSpeaking={isAnyMicOpen}
      />
      <View style={styles.controls}>
        {renderMic('A')}
        <ComposeButton canChooseSpeaker speaker="A" />
        {renderMic('B')}
      </View>
      <View
        style={[
          styles.captions,
          width >= NARROW_WIDTH && styles.captionsBeneathMics,
        ]}>
        {renderCaption('A')}
        {renderCaption('B')}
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
  notice: {gap: 10, padding: 16},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: PAGE_MARGIN - 5,
  },
  column: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  captions: {flexDirection: 'row', gap: 8, marginTop: -5, paddingHorizontal: 8},
  captionsBeneathMics: {
    gap: MIN_TOUCH_SIZE + 4,
    paddingHorizontal: PAGE_MARGIN - 5,
  },
  caption: {flexDirection: 'row', flexShrink: 1, alignItems: 'center'},
});
