import {getLanguage} from '../../../contract/languages';
import type {
  Recognition,
  RecognitionError,
} from '../../services/interfaces/audio';
import type {Speaker} from '../../types/conversation';
import type {OpenMic} from '../../types/session';
import type {MicMode} from '../../types/settings';
import {getSpeakerLanguage} from '../../utils/speakers';
import type {SessionContext} from '../sessionContext';
import {Timer} from '../Timer';
import type {Prefetcher} from '../turns/TranslationPrefetcher';
import type {TurnPipeline} from '../turns/TurnPipeline';
import {type Sentence, TranscriptSegmenter} from './TranscriptSegmenter';

export const MAX_UTTERANCE_MS = 30_000;
const TOGGLE_IDLE_TIMEOUT_MS = 3000;
/** A recognizer can report a word before it has been spoken to its end. */
const AUDIO_END_PADDING_MS = 200;

export interface MicRequest {
  speaker: Speaker;
  mode: MicMode;
}

export interface PressResult {
  error: RecognitionError | null;
  hasSentences: boolean;
}

/** One continuous recognition, from opening the mic to its last turn. */
export class MicPress {
  private mic: OpenMic;
  private recognition: Recognition | null = null;
  private recordingPath: string | null = null;
  private openedAt = Date.now();
  private releasedAt: number | null = null;
  private lastWordAt = 0;
  /** For each sentence, its turns and the recording offset at which it ends. */
  private readonly sentences: {turnIds: string[]; audioEndMs: number}[] = [];
  private readonly limitTimer = new Timer(() => this.close());
  private readonly idleTimer = new Timer(() => this.close());
  private readonly segmenter = new TranscriptSegmenter({
    onPartialText: (text, hasNewWords) => this.showPartial(text, hasNewWords),
    onSentence: sentence => this.submitSentence(sentence),
  });

  constructor(
    private readonly context: SessionContext,
    private readonly pipeline: TurnPipeline,
    private readonly prefetcher: Prefetcher,
    request: MicRequest,
  ) {
    const closesAt = Date.now() + MAX_UTTERANCE_MS;
    this.mic = {...request, status: 'opening', closesAt};
    context.store.updateStatus({mic: this.mic});
    this.limitTimer.restart(MAX_UTTERANCE_MS);
  }

  get speaker(): Speaker {
    return this.mic.speaker;
  }

  get mode(): MicMode {
    return this.mic.mode;
  }

  get isClosing(): boolean {
    return this.mic.status === 'closing';
  }

  /** Resolves when the recognition has ended. A press that is already closing opens no mic. */
  async recognize(recordingPath: string | null): Promise<PressResult> {
    this.recordingPath = recordingPath;
    const error = this.isClosing
      ? null
      : await this.runRecognition().catch(() => 'failed' as const);
    this.close();
    this.segmenter.finishSentence();
    return {error, hasSentences: this.sentences.length > 0};
  }

  close(): void {
    if (this.isClosing) {
      return;
    }
    if (this.mic.status === 'open') {
      this.context.services.playHaptic();
    }
    this.setStatus('closing');
    this.releasedAt = Date.now();
    this.limitTimer.cancel();
    this.idleTimer.cancel();
    if (this.recognition) {
      this.segmenter.releaseMic();
      this.prefetcher.prefetchNow();
      this.recognition.stop();
    }
  }

  private runRecognition(): Promise<RecognitionError | null> {
    const {conversation, services, store} = this.context;
    const languageTag = getSpeakerLanguage(conversation, this.speaker);
    return new Promise(resolve => {
      this.recognition = services.recognizer.start({
        locale: getLanguage(languageTag).recognizerLocale,
        recordingPath: this.recordingPath,
        onStart: () => this.markOpen(),
        onResult: result => this.segmenter.addResult(result),
        onInputLevel: inputLevel => store.updateStatus({inputLevel}),
        onEnd: error => {
          this.recognition = null;
          resolve(error);
        },
      });
    });
  }

  private markOpen(): void {
    this.openedAt = Date.now();
    if (!this.isClosing) {
      this.setStatus('open');
      this.context.services.playHaptic();
    }
  }

  private showPartial(partialText: string, hasNewWords: boolean): void {
    this.context.store.updateStatus({partialText});
    this.prefetcher.setPartialText(this.speaker, partialText);
    if (hasNewWords) {
      this.lastWordAt = Date.now();
      this.idleTimer.cancel();
    }
    const isAfterSentence = partialText === '' && this.sentences.length > 0;
    if (isAfterSentence) {
      this.restartIdleTimer();
    }
  }

  private submitSentence({index, text}: Sentence): void {
    const replacedTurnIds = this.sentences
      .splice(index)
      .flatMap(sentence => sentence.turnIds);
    const endedAt = this.releasedAt ?? this.lastWordAt + AUDIO_END_PADDING_MS;
    const audioEndMs = Math.max(0, endedAt - this.openedAt);
    // Text lags speech, so the only safe start is the end of an earlier sentence.
    // Sentences that are finished after the release all end at it, and share their audio.
    const earlierEndsMs = this.sentences
      .map(sentence => sentence.audioEndMs)
      .filter(endMs => endMs < audioEndMs);
    const audioStartMs = Math.max(0, ...earlierEndsMs);
    const audioPath = this.recordingPath;
    const turnIds = this.pipeline.submitSentence({
      speaker: this.speaker,
      text,
      audio: audioPath ? {audioPath, audioStartMs, audioEndMs} : null,
      replacedTurnIds,
    });
    this.sentences.push({turnIds, audioEndMs});
    this.restartIdleTimer();
  }

  private restartIdleTimer(): void {
    if (this.mode === 'toggle' && !this.isClosing) {
      this.idleTimer.restart(TOGGLE_IDLE_TIMEOUT_MS);
    }
  }

  private setStatus(status: OpenMic['status']): void {
    this.mic = {...this.mic, status};
    this.context.store.updateStatus({mic: this.mic});
  }
}
