import type {Speaker} from '../../types/conversation';
import type {RecordingStatus} from '../../types/session';
import {ignoreError} from '../../utils/promises';
import type {SessionContext} from '../sessionContext';

/** One press needs 1 MB. The rest keeps the text of the turns writable. */
const MIN_FREE_BYTES = 20_000_000;

/** Decides for each mic press whether it is recorded. */
export class RecordingController {
  constructor(private readonly context: SessionContext) {}

  /** Resolves to null when the press must not, or cannot, be recorded. */
  async createRecordingPath(speaker: Speaker): Promise<string | null> {
    if (!this.isPermitted(speaker)) {
      return null;
    }
    const path = await this.allocatePath(speaker).catch(() => null);
    if (!this.isPermitted(speaker)) {
      return null;
    }
    this.setStatus(speaker, path ? 'recording' : 'storageFull');
    return path;
  }

  /** Removes a recording that no turn refers to. End removes it if this fails. */
  async removeRecording(path: string): Promise<void> {
    await this.context.services.fileSystem.removePath(path).catch(ignoreError);
  }

  setDeclined(speaker: Speaker, isDeclined: boolean): void {
    if (this.getStatus(speaker) !== 'unavailable') {
      this.setStatus(speaker, isDeclined ? 'declined' : 'recording');
    }
  }

  disable(speaker: Speaker): void {
    this.setStatus(speaker, 'unavailable');
  }

  private async allocatePath(speaker: Speaker): Promise<string | null> {
    const {conversation, services} = this.context;
    // Android's recorder reports no disk error, so a full disk must be found first.
    const freeBytes = await services.fileSystem.getFreeBytes();
    return freeBytes < MIN_FREE_BYTES
      ? null
      : services.conversations.createRecordingPath(conversation, speaker);
  }

  private isPermitted(speaker: Speaker): boolean {
    const status = this.getStatus(speaker);
    return status === 'recording' || status === 'storageFull';
  }

  private getStatus(speaker: Speaker): RecordingStatus {
    return this.context.store.getState().recording[speaker];
  }

  private setStatus(speaker: Speaker, status: RecordingStatus): void {
    const {store} = this.context;
    if (status !== this.getStatus(speaker)) {
      store.updateStatus({
        recording: {...store.getState().recording, [speaker]: status},
      });
    }
  }
}
