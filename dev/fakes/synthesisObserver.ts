import type {
  SynthesizeRequest,
  SynthesizeResponse,
} from '../../contract/interpretation';
import {getCallableUrl} from '../emulators/emulatorConfig';
import type {Transcript} from './fileSystem';

/** Observes the page's `synthesize` calls, to know which sentence each audio file contains. */
export function installSynthesisObserver() {
  const transcriptsByAudio = new Map<string, Transcript>();

  const nextFetch = window.fetch;
  window.fetch = async (input, init) => {
    const response = await nextFetch(input, init);
    if (response.ok && response.url === getCallableUrl('synthesize')) {
      const {data}: {data: SynthesizeRequest} = JSON.parse(String(init?.body));
      const {result}: {result: Partial<SynthesizeResponse> | null} =
        await response.clone().json();
      // The response to a warm-up request has no audio.
      if (result?.audioBase64) {
        transcriptsByAudio.set(result.audioBase64, {
          languageTag: data.language,
          segments: [{text: data.text, startMs: 0, endMs: 0}],
        });
      }
    }
    return response;
  };

  return {
    findTranscript: (base64: string) => transcriptsByAudio.get(base64) ?? null,
  };
}
