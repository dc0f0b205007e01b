import type {Speaker, Turn} from '../../types/conversation';
import type {SessionTurn} from '../../types/session';
import {ignoreError, SerialQueue} from '../../utils/promises';
import type {SessionContext} from '../sessionContext';

function toStoredTurn(turn: SessionTurn): Turn {
  return {
    id: turn.id,
    conversationId: turn.conversationId,
    seq: turn.seq,
    roomSeq: turn.roomSeq,
    speaker: turn.speaker,
    sourceText: turn.sourceText,
    translatedText: turn.translatedText,
    revisions: turn.revisions,
    audioPath: turn.audioPath,
    audioStartMs: turn.audioStartMs,
    audioEndMs: turn.audioEndMs,
    createdAt: turn.createdAt,
  };
}

/** Stores changes in order. A change whose write failed is repeated with the next write. */
export class TurnWriter {
  /** Keyed by `seq`. Null marks a removed turn. */
  private readonly pendingTurns = new Map<number, Turn | null>();
  private readonly pendingAudioRemovals = new Set<Speaker>();
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(private readonly context: SessionContext) {}

  /** A failure is reported through `hasUnsavedTurns`. */
  writeTurns(turns: SessionTurn[], removedSeqs: number[]): void {
    turns.forEach(turn => this.pendingTurns.set(turn.seq, toStoredTurn(turn)));
    removedSeqs.forEach(seq => this.pendingTurns.set(seq, null));
    this.flush().catch(ignoreError);
  }

  removeSpeakerAudio(speaker: Speaker): Promise<void> {
    this.pendingAudioRemovals.add(speaker);
    return this.flush();
  }

  /** Rejects when a change could not be stored. */
  flush(): Promise<void> {
    return this.queue.run(() => this.writePendingChanges());
  }

  /** Once `lastOperation` succeeds nothing more is written, so a late translation cannot restore an ended conversation. */
  close(lastOperation: () => Promise<void>): Promise<void> {
    return this.queue.run(async () => {
      await lastOperation();
      this.isClosed = true;
    });
  }

  private async writePendingChanges(): Promise<void> {
    if (this.isClosed) {
      return;
    }
    // A full disk fails the write, and must not keep a declined recording.
    await this.writePendingTurns().finally(() => this.removePendingAudio());
  }

  private async removePendingAudio(): Promise<void> {
    const {conversation, services} = this.context;
    for (const speaker of this.pendingAudioRemovals) {
      await services.conversations.removeSpeakerAudio(conversation, speaker);
      this.pendingAudioRemovals.delete(speaker);
    }
  }

  private async writePendingTurns(): Promise<void> {
    const {conversation, services, store} = this.context;
    const changes = [...this.pendingTurns];
    if (changes.length === 0) {
      return;
    }
    try {
      await services.conversations.writeTurns(conversation, {
        turns: changes.flatMap(([, turn]) => turn ?? []),
        removedSeqs: changes.flatMap(([seq, turn]) => (turn ? [] : seq)),
      });
    } catch (error) {
      store.updateStatus({hasUnsavedTurns: true});
      throw error;
    }
    changes
      .filter(([seq, turn]) => this.pendingTurns.get(seq) === turn)
      .forEach(([seq]) => this.pendingTurns.delete(seq));
    store.updateStatus({hasUnsavedTurns: false});
  }
}
