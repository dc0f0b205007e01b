import type {RoomRequest} from '../../../contract/rooms';
import {getErrorReason} from '../../services/interfaces/backend';
import {getListenerLanguage} from '../../utils/speakers';
import {createDeferred} from '../../utils/promises';
import type {SessionContext} from '../sessionContext';
import {Timer} from '../Timer';
import type {TurnLog} from '../turns/TurnLog';
import type {TurnVersion} from '../turns/TurnPipeline';
import {isRoomClosedError} from './roomErrors';

const RESEND_DELAY_MS = 2000;

interface Entry extends TurnVersion {
  idempotencyKey: string;
}

/** Sends the local speaker's turns one at a time, repeating each until the server has it. */
export class RoomSendQueue {
  private entries: Entry[] = [];
  private entryCount = 0;
  private isSending = false;
  private isStopped = false;
  private drained = createDeferred();
  private readonly resendTimer = new Timer(() => this.resume());

  constructor(
    private readonly context: SessionContext,
    private readonly roomId: string,
    private readonly log: TurnLog,
  ) {}

  enqueue(version: TurnVersion): void {
    this.entryCount += 1;
    const idempotencyKey = `${this.context.conversation.id}-${this.entryCount}`;
    this.entries.push({...version, idempotencyKey});
    this.log.updateTurn(version.turn.id, {isUnsent: true});
    this.resume();
  }

  isOwnKey(idempotencyKey: string): boolean {
    return idempotencyKey.startsWith(this.context.conversation.id);
  }

  /** Called with the call's response or with the listener's copy of the message, whichever is first. */
  acknowledge(idempotencyKey: string, seq: number): void {
    const entry = this.removeEntry(idempotencyKey);
    const turn = entry && this.log.getTurn(entry.turn.id);
    if (turn) {
      this.log.updateTurn(turn.id, {
        roomSeq: turn.roomSeq ?? seq,
        isUnsent: this.entries.some(other => other.turn.id === turn.id),
      });
    }
  }

  async resume(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.isSending = true;
    this.resendTimer.cancel();
    while (this.canSend()) {
      await this.sendEntry(this.entries[0]);
    }
    this.isSending = false;
  }

  async waitUntilDrained(): Promise<void> {
    if (this.entries.length > 0 && !this.isStopped) {
      await this.drained.promise;
    }
  }

  /** The turns that are still queued stay marked as unsent. */
  stop(): void {
    this.isStopped = true;
    this.resendTimer.cancel();
    this.drained.resolve();
  }

  private canSend(): boolean {
    return (
      this.entries.length > 0 &&
      !this.isStopped &&
      !this.resendTimer.isRunning &&
      this.context.store.getState().connection === 'connected'
    );
  }

  private async sendEntry(entry: Entry): Promise<void> {
    const request = this.createRequest(entry, await entry.translation);
    try {
      const {rooms} = this.context.services;
      const {seq} = await rooms.call('sendRoomMessage', request);
      this.acknowledge(entry.idempotencyKey, seq);
    } catch (error) {
      if (isRoomClosedError(error)) {
        this.stop();
      } else if (getErrorReason(error) === 'invalidArgument') {
        // No repeat can succeed. The turn stays marked as unsent and blocks no later one.
        this.removeEntry(entry.idempotencyKey);
      } else if (!this.isStopped) {
        this.resendTimer.restart(RESEND_DELAY_MS);
      }
    }
  }

  private createRequest(
    {turn, revisionKind, mergedTurnIds, idempotencyKey}: Entry,
    translatedText: string | null,
  ): RoomRequest<'sendRoomMessage'> {
    const {conversation} = this.context;
    const language = getListenerLanguage(conversation, turn.speaker);
    return {
      roomId: this.roomId,
      idempotencyKey,
      turnId: turn.id,
      sourceText: turn.sourceText,
      translatedTexts: translatedText ? {[language]: translatedText} : {},
      revisionKind,
      mergedTurnIds,
    };
  }

  private removeEntry(idempotencyKey: string): Entry | undefined {
    const entry = this.entries.find(
      other => other.idempotencyKey === idempotencyKey,
    );
    this.entries = this.entries.filter(other => other !== entry);
    if (this.entries.length === 0) {
      this.drained.resolve();
      this.drained = createDeferred();
    }
    return entry;
  }
}
