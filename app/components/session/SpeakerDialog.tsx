import {useAppTranslation} from '../../hooks/useAppTranslation';
import type {Speaker} from '../../types/conversation';
import {BottomSheet} from '../common/BottomSheet';
import {OpeningNotice} from './OpeningNotice';
import {PanePanel} from './PanePanel';
import {SentenceCheck} from './SentenceCheck';

/** The check of the turn `turnId`, or the speaker's opening notice when it is null. */
export interface DialogContent {
  speaker: Speaker;
  turnId: string | null;
}

interface SpeakerDialogProps extends DialogContent {
  isInsidePane?: boolean;
  onClose(): void;
}

export function SpeakerDialog({
  speaker,
  turnId,
  isInsidePane,
  onClose,
}: SpeakerDialogProps) {
  const t = useAppTranslation('session');
  const Container = isInsidePane ? PanePanel : BottomSheet;
  return (
    <Container
      title={t(turnId ? 'check.title' : 'notice.open')}
      onClose={onClose}>
      {turnId ? (
        <SentenceCheck turnId={turnId} onClose={onClose} />
      ) : (
        <OpeningNotice speaker={speaker} />
      )}
    </Container>
  );
}
