import {getErrorReason} from '../../services/interfaces/backend';
import {SPEECH_CACHE_DIRECTORY} from '../../utils/audioPaths';
import {ignoreError} from '../../utils/promises';
import {RequestCache} from '../RequestCache';
import {hasVoice, type SessionContext} from '../sessionContext';
import {splitText} from '../splitText';

export const MAX_CACHED_SPEECH_COUNT = 200;

export interface Utterance {
  text: string;
  language: string;
}

function getCacheKey({text, language}: Utterance): string {
  return `${language}:${text}`;
}

/** Keeps synthesized audio in files until the session ends. */
export class SpeechCache {
  private readonly cache = new RequestCache<string[]>(
    MAX_CACHED_SPEECH_COUNT,
    paths => Promise.all(paths.map(path => this.removePath(path))),
  );
  private isDisposed = false;

  constructor(private readonly context: SessionContext) {}

  hasVoice(language: string): boolean {
    return hasVoice(this.context.store.getState(), language);
  }

  /** Resolves to the files to play in order: several for text above `MAX_TEXT_LENGTH`. */
  load(utterance: Utterance): Promise<string[]> {
    const {text, language} = utterance;
    return this.cache.load(getCacheKey(utterance), () =>
      Promise.all(splitText(text).map(part => this.download(part, language))),
    );
  }

  prefetch(utterance: Utterance): void {
    if (this.hasVoice(utterance.language)) {
      this.load(utterance).catch(ignoreError);
    }
  }

  evict(utterance: Utterance): void {
    this.cache.evict(getCacheKey(utterance));
  }

  /** The next launch removes the directory if this fails. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    await this.removePath(SPEECH_CACHE_DIRECTORY);
  }

  private async download(text: string, language: string): Promise<string> {
    const {fileSystem, interpretation, createUuid} = this.context.services;
    const {audioBase64, fileExtension} = await interpretation
      .synthesize({text, language})
      .catch(error => {
        if (getErrorReason(error) === 'voiceUnavailable') {
          this.markVoiceUnavailable(language);
        }
        throw error;
      });
    const path = `${SPEECH_CACHE_DIRECTORY}/${createUuid()}.${fileExtension}`;
    await fileSystem.createDirectory(SPEECH_CACHE_DIRECTORY);
    await fileSystem.writeBase64File(path, audioBase64);
    if (this.isDisposed) {
      await this.removePath(path);
    }
    return path;
  }

  private markVoiceUnavailable(language: string): void {
    const {store} = this.context;
    if (this.hasVoice(language)) {
      const {languagesWithoutVoice} = store.getState();
      store.updateStatus({
        languagesWithoutVoice: [...languagesWithoutVoice, language],
      });
    }
  }

  private removePath(path: string): Promise<void> {
    return this.context.services.fileSystem.removePath(path).catch(ignoreError);
  }
}
