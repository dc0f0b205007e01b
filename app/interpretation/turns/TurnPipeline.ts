import type {RevisionKind} from '../../../contract/rooms';
import type {Speaker, Turn} from '../../types/conversation';
import type {SessionTurn} from '../../types/session';
import {getOtherSpeaker} from '../../utils/speakers';
import {SerialQueue} from '../../utils/promises';
import {splitText} from '../splitText';
import type {Translator} from './Translator';
import type {TurnLog} from './TurnLog';

type TurnAudio = Pick<Turn, 'audioPath' | 'audioStartMs' | 'audioEndMs'>;

export interface SentenceInput {
  speaker: Speaker;
  text: string;
  audio: TurnAudio | null;
  /** The turns that the recognizer has corrected into `text`, in spoken order. */
  replacedTurnIds: string[];
}

/** One text of a turn, as it goes to a room. */
export interface TurnVersion {
  turn: SessionTurn;
  revisionKind: RevisionKind | null;
  mergedTurnIds: string[];
  /** Resolves to null when the translation fails. */
  translation: Promise<string | null>;
}

/** Makes turns of finished text and translates them. */
export class TurnPipeline {
  /** Translations are requested concurrently, but shown in spoken order. */
  private readonly displayQueue = new SerialQueue();

  constructor(
    private readonly log: TurnLog,
    private readonly translator: Translator,
    private readonly onVersion: (version: TurnVersion) => void,
  ) {}

  /** Returns the ids of the resulting turns: several for text above `MAX_TEXT_LENGTH`. */
  submitSentence(
    {speaker, text, audio, replacedTurnIds}: SentenceInput,
    kind: RevisionKind = 'corrected',
  ): string[] {
    const [replacedTurnId, ...mergedTurnIds] = replacedTurnIds;
    const replacedTurn = this.log.getTurn(replacedTurnId);
    return splitText(text).map((sourceText, index) => {
      const fields = {sourceText, ...audio};
      if (index === 0 && replacedTurn) {
        const revision = {kind, mergedTurnIds};
        const turn = this.log.reviseTurn(replacedTurn, revision, fields);
        this.translateTurn(turn, kind, mergedTurnIds);
        return turn.id;
      }
      const turn = this.log.addTurn(speaker, fields);
      this.translateTurn(turn);
      return turn.id;
    });
  }

  editTurn(turn: SessionTurn, text: string): void {
    if (text.trim() !== turn.sourceText) {
      this.submitSentence(
        {speaker: turn.speaker, text, audio: null, replacedTurnIds: [turn.id]},
        'edited',
      );
    }
  }

  retryTranslation(turnId: string): void {
    const turn = this.log.getTurn(turnId);
    if (turn?.translationStatus === 'failed') {
      this.log.updateTurn(turnId, {translationStatus: 'pending'});
      this.translateTurn(turn);
    }
  }

  async translateBack(turnId: string): Promise<string> {
    const turn = this.log.getTurn(turnId);
    if (!turn?.translatedText) {
      throw new Error(`turn ${turnId} has no translatedText`);
    }
    const listener = getOtherSpeaker(turn.speaker);
    return this.translator.translate(listener, turn.translatedText);
  }

  waitForTranslations(): Promise<void> {
    return this.displayQueue.waitUntilIdle();
  }

  private translateTurn(
    turn: SessionTurn,
    revisionKind: RevisionKind | null = null,
    mergedTurnIds: string[] = [],
  ): void {
    const translation = this.translator
      .translate(turn.speaker, turn.sourceText)
      .catch(() => null);
    this.displayQueue.run(async () =>
      this.log.setTranslation(turn.id, turn.sourceText, await translation),
    );
    this.onVersion({turn, revisionKind, mergedTurnIds, translation});
  }
}
