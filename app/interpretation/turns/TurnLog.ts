import type {RevisionKind} from '../../../contract/rooms';
import type {Speaker, TurnRevision} from '../../types/conversation';
import type {SessionTurn} from '../../types/session';
import type {SessionContext} from '../sessionContext';
import type {TurnWriter} from './TurnWriter';

export const NO_AUDIO = {audioPath: null, audioStartMs: 0, audioEndMs: 0};

type TurnFields = Partial<SessionTurn> & Pick<SessionTurn, 'sourceText'>;

export interface TurnLogListener {
  /** The text of these turns was replaced, so it must no longer be read aloud. */
  onTurnsRevised(turnIds: string[]): void;
  onTurnTranslated(turn: SessionTurn, translatedText: string): void;
}

function createRevision(
  kind: RevisionKind,
  turns: SessionTurn[],
): TurnRevision {
  const translatedTexts = turns.flatMap(turn => turn.translatedText ?? []);
  return {
    kind,
    sourceText: turns.map(turn => turn.sourceText).join(' '),
    translatedText: translatedTexts.join(' ') || null,
  };
}

/** The only way to change a turn. Every change goes to both the screen and storage. */
export class TurnLog {
  private lastSeq = 0;

  constructor(
    private readonly context: SessionContext,
    private readonly writer: TurnWriter,
    private readonly listener: TurnLogListener,
  ) {}

  getTurn(turnId: string): SessionTurn | undefined {
    return this.context.store.getState().turns.entities[turnId];
  }

  addTurn(speaker: Speaker, fields: TurnFields): SessionTurn {
    const {conversation, services} = this.context;
    this.lastSeq += 1;
    const turn: SessionTurn = {
      id: services.createUuid(),
      conversationId: conversation.id,
      seq: this.lastSeq,
      roomSeq: null,
      speaker,
      translatedText: null,
      translationStatus: 'pending',
      revisions: [],
      isUnsent: false,
      createdAt: Date.now(),
      ...NO_AUDIO,
      ...fields,
    };
    this.commit([turn]);
    return turn;
  }

  /** Replaces the text of `turn`, removes the merged turns, and keeps their earlier text as a revision. */
  reviseTurn(
    turn: SessionTurn,
    revision: {kind: RevisionKind; mergedTurnIds: string[]},
    fields: TurnFields,
  ): SessionTurn {
    const mergedTurns = revision.mergedTurnIds.flatMap(
      turnId => this.getTurn(turnId) ?? [],
    );
    const previousTurns = [turn, ...mergedTurns];
    const revisedTurn: SessionTurn = {
      ...turn,
      translatedText: null,
      translationStatus: 'pending',
      revisions: [
        ...previousTurns.flatMap(({revisions}) => revisions),
        createRevision(revision.kind, previousTurns),
      ],
      ...fields,
    };
    this.commit([revisedTurn], mergedTurns);
    this.listener.onTurnsRevised(previousTurns.map(({id}) => id));
    return revisedTurn;
  }

  updateTurn(turnId: string, changes: Partial<SessionTurn>): void {
    const turn = this.getTurn(turnId);
    if (turn) {
      this.commit([{...turn, ...changes}]);
    }
  }

  /** Null marks a failure. Ignored unless the turn still has `sourceText` and has no translation. */
  setTranslation(
    turnId: string,
    sourceText: string,
    translatedText: string | null,
  ): void {
    const turn = this.getTurn(turnId);
    if (turn?.sourceText !== sourceText || turn.translatedText !== null) {
      return;
    }
    if (translatedText === null) {
      this.updateTurn(turnId, {translationStatus: 'failed'});
    } else {
      this.updateTurn(turnId, {translatedText, translationStatus: 'done'});
      this.listener.onTurnTranslated(turn, translatedText);
    }
  }

  removeSpeakerAudio(speaker: Speaker): Promise<void> {
    const turns = Object.values(this.context.store.getState().turns.entities)
      .filter(turn => turn.speaker === speaker && turn.audioPath !== null)
      .map(turn => ({...turn, ...NO_AUDIO}));
    this.commit(turns);
    return this.writer.removeSpeakerAudio(speaker);
  }

  private commit(turns: SessionTurn[], removedTurns: SessionTurn[] = []): void {
    this.context.store.updateTurns(
      turns,
      removedTurns.map(({id}) => id),
    );
    this.writer.writeTurns(
      turns,
      removedTurns.map(({seq}) => seq),
    );
  }
}
