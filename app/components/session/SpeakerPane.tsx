import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSessionView} from '../../context/SessionContext';
import {useAppSelector} from '../../redux/hooks';
import {selectTurn, selectTurnIds} from '../../redux/turnSelectors';
import {SPEAKER_TONES} from '../../theme/colors';
import {MAX_SESSION_WIDTH, PAGE_MARGIN} from '../../theme/metrics';
import type {Speaker} from '../../types/conversation';
import {getOtherSpeaker} from '../../utils/speakers';
import {ComposeButton} from './ComposeButton';
import {IncomingTurn} from './IncomingTurn';
import {MicButton} from './MicButton';
import {OpeningNotice} from './OpeningNotice';
import {OwnTurn} from './OwnTurn';
import {PaneFrame} from './PaneFrame';
import {PartnerSpeakingChip} from './PartnerSpeakingChip';
import {type DialogContent, SpeakerDialog} from './SpeakerDialog';
import {SpeakerLabel} from './SpeakerLabel';
import {SpeakerStatus} from './SpeakerStatus';
import {TurnList} from './TurnList';
import {VisitorNoticeActions} from './VisitorNoticeActions';

interface PaneTurnProps {
  turnId: string;
  reader: Speaker;
  onCheck(turnId: string): void;
}

function PaneTurn({turnId, reader, onCheck}: PaneTurnProps) {
  const turn = useAppSelector(state => selectTurn(state, turnId));
  if (!turn) {
    return null;
  }
  return turn.speaker === reader ? (
    <OwnTurn turn={turn} onCheck={onCheck} />
  ) : (
    <IncomingTurn turn={turn} />
  );
}

interface SpeakerPaneProps {
  speaker: Speaker;
  isRotated?: boolean;
  /** Safe area insets, as the pane's reader sees them. */
  insetTop?: number;
  insetBottom?: number;
}

/** The whole conversation in one speaker's language, with that speaker's controls. */
export function SpeakerPane({
  speaker,
  isRotated = false,
  insetTop = 0,
  insetBottom = 0,
}: SpeakerPaneProps) {
  const {interfaceLanguages, ownerSpeaker} = useSessionView();
  const isSpeaking = useAppSelector(
    state => state.session.mic?.speaker === speaker,
  );
  const hasNoticeActions = useAppSelector(
    state => speaker === 'B' && selectTurnIds(state).length === 0,
  );
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const isDialogInsidePane = speaker !== ownerSpeaker;

  const renderTurn = useCallback(
    (turnId: string) => (
      <PaneTurn
        turnId={turnId}
        reader={speaker}
        onCheck={() => setDialog({speaker, turnId})}
      />
    ),
    [speaker],
  );

  return (
    <PaneFrame
      testID={`pane-${speaker}`}
      speaker={speaker}
      language={interfaceLanguages[speaker]}
      isRotated={isRotated}
      style={styles.pane}>
      <View
        style={[
          styles.column,
          {marginTop: insetTop, marginBottom: insetBottom},
        ]}>
        <View
          aria-hidden={dialog !== null && isDialogInsidePane}
          style={styles.content}>
          <TurnList
            tone={SPEAKER_TONES[speaker]}
            renderTurn={renderTurn}
            notice={
              <View style={hasNoticeActions && styles.noticeAboveActions}>
                <OpeningNotice speaker={speaker} />
              </View>
            }
            footer={<SpeakerStatus speaker={speaker} />}
            isReaderSpeaking={isSpeaking}
          />
          {hasNoticeActions && (
            <VisitorNoticeActions style={styles.noticeActions} />
          )}
          <PartnerSpeakingChip partner={getOtherSpeaker(speaker)} />
          <View style={styles.controls}>
            <SpeakerLabel
              speaker={speaker}
              onPress={() => setDialog({speaker, turnId: null})}
              style={styles.side}
            />
            <MicButton speaker={speaker} />
            <View style={[styles.side, styles.endSide]}>
              <ComposeButton speaker={speaker} />
            </View>
          </View>
        </View>
        {dialog && (
          <SpeakerDialog
            {...dialog}
            isInsidePane={isDialogInsidePane}
            onClose={() => setDialog(null)}
          />
        )}
      </View>
    </PaneFrame>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: MAX_SESSION_WIDTH},
  content: {flex: 1},
  noticeAboveActions: {marginTop: 'auto'},
  noticeActions: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 4},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 4,
  },
  side: {width: '20%', minWidth: 68},
  endSide: {minWidth: 0, alignItems: 'flex-end'},
});
