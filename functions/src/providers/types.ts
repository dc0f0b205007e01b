import type {SynthesizeResponse} from '../../../contract/interpretation';
import type {Language} from '../../../contract/languages';

export interface TranslationProvider {
  /** Loads the client, with no billed call. */
  warmUp(): Promise<void>;
  translate(text: string, source: Language, target: Language): Promise<string>;
}

export interface SpeechAudio {
  content: Buffer;
  fileExtension: SynthesizeResponse['fileExtension'];
}

export interface SpeechProvider {
  /** Loads the client, with no billed call. */
  warmUp(): Promise<void>;
  hasVoice(voiceCode: string): Promise<boolean>;
  synthesize(text: string, voiceCode: string): Promise<SpeechAudio>;
}

export interface Providers {
  translation: TranslationProvider;
  speech: SpeechProvider;
}

/** A provider failure whose message is known to contain none of the request's text. */
export class ProviderError extends Error {}
