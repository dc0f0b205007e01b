import {useAppTranslation} from '../../hooks/useAppTranslation';
import type {Speaker} from '../../types/conversation';
import {BottomSheet} from '../common/BottomSheet';
import {OpeningNotice} from './OpeningNotice';
import {PanePanel} from './PanePanel';
import {SentenceCheck} from './SentenceCheck';
import {VisitorNoticeActions} from './VisitorNoticeActions';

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
  const title = t(turnId ? 'check.title' : 'notice.open');
  const content = turnId ? (
    <SentenceCheck turnId={turnId} onClose={onClose} />
  ) : (
    <OpeningNotice speaker={speaker} />
  );
  const actions = !turnId && speaker === 'B' && <VisitorNoticeActions />;

  return isInsidePane ? (
    <PanePanel title={title} footer={actions} onClose={onClose}>
      {content}
    </PanePanel>
  ) : (
    <BottomSheet title={title} onClose={onClose}>
      {content}
      {actions}
    </BottomSheet>
  );
}
