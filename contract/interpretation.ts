/** Request and response types of the `translate` and `synthesize` callables. */

export interface CallerScope {
  /** The caller's active room. A guest is authorized only through it. */
  roomId?: string;
}

export interface TranslateRequest extends CallerScope {
  text: string;
  sourceLanguage: string;
  targetLanguage: string;
}

export interface TranslateResponse {
  translatedText: string;
}

export interface SynthesizeRequest extends CallerScope {
  text: string;
  language: string;
}

export interface SynthesizeResponse {
  audioBase64: string;
  fileExtension: 'mp3' | 'wav';
}

/** Accepted by both callables: starts an instance and authorizes the caller, with no billed call. */
export interface WarmUpRequest extends CallerScope {
  isWarmUp: true;
}
