import type {RecognitionError} from '../../services/interfaces/audio';
import type {Speaker} from '../../types/conversation';
import type {MicProblem} from '../../types/session';
import {getSpeakerLanguage} from '../../utils/speakers';
import {ignoreError} from '../../utils/promises';
import {
  isInputEnabled,
  isLocalSpeaker,
  type SessionContext,
} from '../sessionContext';
import type {MicPress, MicRequest, PressResult} from './MicPress';
import type {RecordingController} from './RecordingController';

const PROBLEMS_BY_ERROR: Record<RecognitionError, MicProblem | null> = {
  permissionDenied: null,
  languageUnavailable: 'recognizerUnavailable',
  microphoneBusy: 'microphoneBusy',
  network: 'recognitionFailed',
  failed: 'recognitionFailed',
};

export interface MicControllerOptions {
  recording: RecordingController;
  createPress(request: MicRequest): MicPress;
  /** Resolves once nothing is playing, because playback breaks an open recognition. */
  onOpening(): Promise<void>;
  onClosed(): void;
}

/** Keeps at most one mic open, and reports the outcome of each press. */
export class MicController {
  private press: MicPress | null = null;
  private pressCompletion: Promise<void> = Promise.resolve();
  /** A press that waits for the previous recognition to end. */
  private nextRequest: MicRequest | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly options: MicControllerOptions,
  ) {}

  pressMic(request: MicRequest): void {
    const {speaker} = request;
    if (this.press && !this.press.isClosing) {
      if (this.press.speaker === speaker && request.mode === 'toggle') {
        this.press.close();
      }
    } else if (this.press) {
      const isSecondTap =
        this.nextRequest?.speaker === speaker && request.mode === 'toggle';
      this.nextRequest = isSecondTap ? null : (this.nextRequest ?? request);
    } else if (this.canOpenMic(speaker)) {
      this.pressCompletion = this.runPress(request);
    }
  }

  releaseMic(speaker: Speaker): void {
    const isHeld = (request: MicRequest | null) =>
      request?.speaker === speaker && request.mode === 'hold';
    if (isHeld(this.nextRequest)) {
      this.nextRequest = null;
    }
    if (isHeld(this.press)) {
      this.press?.close();
    }
  }

  /** Resolves when the last sentence of the open press has become a turn. */
  closeMic(): Promise<void> {
    this.nextRequest = null;
    this.press?.close();
    return this.pressCompletion;
  }

  async refreshPermission(): Promise<void> {
    const {services, store} = this.context;
    await services.permissions
      .getStatus('microphone')
      .then(microphonePermission => store.updateStatus({microphonePermission}))
      .catch(ignoreError);
  }

  setProblem(speaker: Speaker, problem: MicProblem | null): void {
    const {store} = this.context;
    const {micProblems} = store.getState();
    if (micProblems[speaker] !== problem) {
      store.updateStatus({micProblems: {...micProblems, [speaker]: problem}});
    }
  }

  private canOpenMic(speaker: Speaker): boolean {
    const {conversation, store} = this.context;
    const state = store.getState();
    return (
      isLocalSpeaker(conversation, speaker) &&
      isInputEnabled(state) &&
      state.microphonePermission !== 'denied'
    );
  }

  private async runPress(request: MicRequest): Promise<void> {
    const press = this.options.createPress(request);
    this.press = press;
    this.setProblem(request.speaker, null);
    try {
      await this.openMic(press);
    } catch {
      press.close();
      this.setProblem(request.speaker, 'recognitionFailed');
    }
    this.press = null;
    this.context.store.updateStatus({mic: null, inputLevel: 0});

    const {nextRequest} = this;
    this.nextRequest = null;
    if (nextRequest) {
      this.pressMic(nextRequest);
    }
    if (!this.press) {
      this.options.onClosed();
    }
  }

  private async openMic(press: MicPress): Promise<void> {
    const {store} = this.context;
    const {recording} = this.options;
    const [recordingPath] = await Promise.all([
      recording.createRecordingPath(press.speaker),
      this.options.onOpening(),
      store.getState().microphonePermission !== 'granted' &&
        this.refreshPermission(),
    ]);
    if (store.getState().microphonePermission !== 'granted') {
      // The prompt takes the finger off the button, so this press never opens the mic.
      press.close();
      await this.requestPermission();
      return;
    }
    const result = await press.recognize(recordingPath);
    this.reportResult(press.speaker, result);
    if (recordingPath && !result.hasSentences) {
      await recording.removeRecording(recordingPath);
    }
  }

  private async requestPermission(): Promise<void> {
    const {services, store} = this.context;
    const microphonePermission =
      await services.permissions.request('microphone');
    store.updateStatus({microphonePermission});
  }

  private reportResult(speaker: Speaker, result: PressResult): void {
    const {conversation, store} = this.context;
    const {error, hasSentences} = result;
    if (error === 'permissionDenied') {
      store.updateStatus({microphonePermission: 'denied'});
    }
    if (hasSentences || error === 'languageUnavailable') {
      const languageTag = getSpeakerLanguage(conversation, speaker);
      store.setRecognizerAvailability(languageTag, hasSentences);
    }
    if (error) {
      this.setProblem(speaker, PROBLEMS_BY_ERROR[error]);
    } else if (!hasSentences) {
      this.setProblem(speaker, 'nothingHeard');
    }
  }
}
