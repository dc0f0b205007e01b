import {getErrorReason} from '../services/interfaces/backend';
import type {Unsubscribe} from '../services/interfaces/device';
import type {AudioUsage, EndChoice, Speaker} from '../types/conversation';
import type {ConnectionStatus} from '../types/session';
import {ConnectionMonitor} from './connection/ConnectionMonitor';
import {createSessionBackend} from './connection/createSessionBackend';
import {
  createSessionParts,
  type PrefetcherFactory,
  type SessionParts,
} from './createSessionParts';
import {ignoreError, waitAtMost} from '../utils/promises';
import type {SessionContext} from './sessionContext';

const MIC_CLOSE_TIMEOUT_MS = 3000;
const TRANSLATION_TIMEOUT_MS = 3000;

export interface EndSummary {
  turnCount: number;
  audio: AudioUsage;
}

/** The life cycle of one conversation: its start, its response to the phone's state, and its end. */
export class Session {
  readonly parts: SessionParts;
  readonly connection = new ConnectionMonitor({
    probe: () => this.probeBackend(),
    onStatusChange: status => this.applyConnectionStatus(status),
  });
  private readonly context: SessionContext;
  private subscriptions: Unsubscribe[] = [];
  private ending: Promise<void> | null = null;
  /** True from the start of a suspension, which cannot fail. */
  isSuspended = false;
  isPreparingEnd = false;

  constructor(context: SessionContext, createPrefetcher: PrefetcherFactory) {
    const backend = createSessionBackend(context, this.connection);
    this.context = {...context, services: {...context.services, ...backend}};
    this.parts = createSessionParts(
      this.context,
      this.connection,
      createPrefetcher,
    );
  }

  get isEnding(): boolean {
    return this.ending !== null;
  }

  start(): void {
    const {services} = this.context;
    services.setKeepAwake(true);
    services.interpretation.warmUp('translate', {}).catch(ignoreError);
    services.interpretation.warmUp('synthesize', {}).catch(ignoreError);
    this.parts.room?.start();
    this.subscriptions = [
      services.isNetworkConnected.subscribe(hasLink =>
        this.connection.setLink(hasLink),
      ),
      services.isAppInForeground.subscribe(isInForeground =>
        this.applyForegroundState(isInForeground),
      ),
    ];
  }

  /** Rejects when the recordings could not be deleted. The next write, or End, deletes them then. */
  async setRecordingDeclined(
    speaker: Speaker,
    isDeclined: boolean,
  ): Promise<void> {
    this.parts.recording.setDeclined(speaker, isDeclined);
    if (isDeclined) {
      await this.removeRecordings(speaker);
    }
  }

  /** Stops recording both speakers permanently. The next write, or End, repeats a deletion that fails. */
  disableRecording(): void {
    const {recording} = this.context.store.getState();
    for (const speaker of ['A', 'B'] as const) {
      if (recording[speaker] !== 'unavailable') {
        this.parts.recording.disable(speaker);
        this.removeRecordings(speaker).catch(ignoreError);
      }
    }
  }

  async prepareEnd(): Promise<EndSummary> {
    const {conversation, services} = this.context;
    this.isPreparingEnd = true;
    try {
      await this.finishOpenTurns();
      await this.parts.writer.flush().catch(ignoreError);
      return {
        audio: await services.conversations.getAudioUsage(conversation),
        turnCount: this.getTurnCount(),
      };
    } finally {
      this.isPreparingEnd = false;
    }
  }

  /** Rejects, and leaves the session running, when storage fails. */
  end(choice: EndChoice): Promise<void> {
    this.ending ??= this.runEnd(choice).catch(error => {
      this.ending = null;
      throw error;
    });
    return this.ending;
  }

  /** Stops the session and leaves its conversation `inProgress`. Never rejects. */
  async suspend(): Promise<void> {
    if (this.ending) {
      await this.ending.catch(ignoreError);
    }
    this.ending ??= this.runSuspend();
    await this.ending;
  }

  private async runEnd(choice: EndChoice): Promise<void> {
    const {conversation, services} = this.context;
    const {writer, room} = this.parts;
    await this.finishOpenTurns();
    if (choice !== 'discard') {
      // Closing the room cannot be undone, so a storage failure must surface first.
      await writer.flush();
    }
    await room?.close();
    if (choice === 'discard' || this.getTurnCount() === 0) {
      await writer.close(() =>
        services.conversations.removeConversation(conversation),
      );
    } else {
      await writer.flush();
      await writer.close(() =>
        services.conversations.saveConversation(conversation, {
          endedAt: Date.now(),
          keepsAudio: choice === 'saveAudio',
        }),
      );
    }
    await this.dispose();
  }

  private async runSuspend(): Promise<void> {
    const {mic, writer} = this.parts;
    this.isSuspended = true;
    // The phone's resources are released first, because the next session may start at once.
    await Promise.all([
      waitAtMost(mic.closeMic(), MIC_CLOSE_TIMEOUT_MS),
      this.dispose(),
    ]);
    await writer.flush().catch(ignoreError);
    await writer.close(async () => {});
  }

  private async removeRecordings(speaker: Speaker): Promise<void> {
    const {mic, log} = this.parts;
    // A recognition cannot stop recording and stay open.
    if (this.context.store.getState().mic?.speaker === speaker) {
      await mic.closeMic();
    }
    await log.removeSpeakerAudio(speaker);
  }

  private async finishOpenTurns(): Promise<void> {
    const {mic, pipeline} = this.parts;
    await waitAtMost(mic.closeMic(), MIC_CLOSE_TIMEOUT_MS);
    if (this.context.store.getState().connection === 'connected') {
      await waitAtMost(pipeline.waitForTranslations(), TRANSLATION_TIMEOUT_MS);
    }
  }

  private async dispose(): Promise<void> {
    const {playback, room, speechCache} = this.parts;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.connection.dispose();
    room?.dispose();
    this.context.services.setKeepAwake(false);
    await Promise.all([playback.pause('ended'), speechCache.dispose()]);
  }

  private getTurnCount(): number {
    return this.context.store.getState().turns.ids.length;
  }

  private applyForegroundState(isInForeground: boolean): void {
    const {mic, playback, room} = this.parts;
    if (isInForeground) {
      mic.refreshPermission();
      playback.resume('background');
      room?.sendHeartbeat();
      this.connection.retry();
    } else {
      playback.pause('background');
      mic.closeMic();
    }
  }

  private applyConnectionStatus(connection: ConnectionStatus): void {
    this.context.store.updateStatus({connection});
    this.parts.room?.setConnected(connection === 'connected');
    if (connection !== 'connected') {
      this.parts.mic.closeMic();
    }
  }

  private async probeBackend(): Promise<void> {
    if (this.parts.room) {
      return this.parts.room.reconnect();
    }
    const {interpretation} = this.context.services;
    await interpretation.warmUp('translate', {}).catch(error => {
      // A refusal also proves that the backend is reachable.
      if (getErrorReason(error) === 'unreachable') {
        throw error;
      }
    });
  }
}
