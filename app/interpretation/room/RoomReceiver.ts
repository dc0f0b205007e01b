import {isSameLanguage} from '../../../contract/languages';
import type {RoomMessage, TurnMessage} from '../../../contract/rooms';
import type {SessionContext} from '../sessionContext';
import type {TurnLog} from '../turns/TurnLog';
import type {RoomSendQueue} from './RoomSendQueue';

/** Applies each message of the room's sequence once, in order. */
export class RoomReceiver {
  lastSeq = 0;
  hasEndMarker = false;
  /** True when the server deleted messages before this phone had read them. */
  hasGap = false;

  constructor(
    private readonly context: SessionContext,
    private readonly log: TurnLog,
    private readonly sendQueue: RoomSendQueue,
  ) {}

  receive(message: RoomMessage): void {
    if (message.seq <= this.lastSeq) {
      return;
    }
    this.hasGap ||= message.seq > this.lastSeq + 1;
    this.lastSeq = message.seq;
    if (message.kind === 'end') {
      this.hasEndMarker = true;
    } else if (this.sendQueue.isOwnKey(message.idempotencyKey)) {
      this.sendQueue.acknowledge(message.idempotencyKey, message.seq);
    } else {
      this.applyTurn(message);
    }
  }

  private applyTurn(message: TurnMessage): void {
    const {turnId, sourceText, revisionKind, mergedTurnIds} = message;
    const turn = this.log.getTurn(turnId);
    if (!turn) {
      // A guest who joins again also receives their own earlier turns.
      const {langA} = this.context.conversation;
      const speaker = isSameLanguage(message.senderLang, langA) ? 'A' : 'B';
      this.log.addTurn(speaker, {id: turnId, roomSeq: message.seq, sourceText});
    } else if (revisionKind) {
      const revision = {kind: revisionKind, mergedTurnIds};
      this.log.reviseTurn(turn, revision, {sourceText});
    }
    // A room has two members, so a message has at most one translation.
    const [translatedText = null] = Object.values(message.translatedTexts);
    this.log.setTranslation(turnId, sourceText, translatedText);
  }
}
