import {AsyncLocalStorage} from 'node:async_hooks';
import {setTimeout as sleep} from 'node:timers/promises';
import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import type {Handler} from '../../functions/src/handlers/types';
import {
  ProviderError,
  type Providers,
} from '../../functions/src/providers/types';
import {translatePhrase} from './phraseTable';
import {
  ALL_CALLERS,
  CONTROLS_COLLECTION,
  USAGE_COLLECTION,
  type ProviderControls,
} from './providerControls';
import {loadEspeak, synthesizeWav, TONE_WAV} from './speechAudio';

type Method = 'translate' | 'synthesize';

const callerUidStorage = new AsyncLocalStorage<string>();

/** Lets the fake providers see the caller's uid, which real providers are not given. */
export function exposeCaller<Response>(
  handler: Handler<Response>,
): Handler<Response> {
  return (caller, data) =>
    callerUidStorage.run(caller.uid, handler, caller, data);
}

/** Counts the call, and returns the controls that apply to its caller. */
async function recordCall(
  method: Method,
  text: string,
): Promise<Partial<ProviderControls>> {
  const firestore = getFirestore();
  const uid = callerUidStorage.getStore();
  const [[sharedControls, callerControls]] = await Promise.all([
    firestore.getAll(
      firestore.doc(`${CONTROLS_COLLECTION}/${ALL_CALLERS}`),
      firestore.doc(`${CONTROLS_COLLECTION}/${uid}`),
    ),
    firestore.doc(`${USAGE_COLLECTION}/${uid}`).set(
      {
        [`${method}CallCount`]: FieldValue.increment(1),
        [`${method}CharacterCount`]: FieldValue.increment(text.length),
      },
      {merge: true},
    ),
  ]);
  return {...sharedControls.data(), ...callerControls.data()};
}

/** Applies the caller's delay and failure. The delay includes the time spent reading the controls. */
async function simulateCall(method: Method, text: string) {
  const startTime = performance.now();
  const controls = await recordCall(method, text);
  const [delayMs = 0, shouldFail] =
    method === 'translate'
      ? [controls.translateDelayMs, controls.shouldFailTranslate]
      : [controls.synthesizeDelayMs, controls.shouldFailSynthesize];
  const remainingMs = delayMs - (performance.now() - startTime);
  if (remainingMs > 0) {
    await sleep(remainingMs);
  }
  if (shouldFail) {
    throw new ProviderError(`the fake provider is set to fail ${method}`);
  }
  return controls;
}

export const fakeProviders: Providers = {
  translation: {
    async warmUp() {},
    async translate(text, source, target) {
      await simulateCall('translate', text);
      return translatePhrase(text, source.code, target.code);
    },
  },
  speech: {
    async warmUp() {
      await loadEspeak();
    },
    hasVoice: async () => true,
    async synthesize(text, voiceCode) {
      const controls = await simulateCall('synthesize', text);
      const content = controls.hasConstantAudio
        ? TONE_WAV
        : await synthesizeWav(text, voiceCode);
      return {content, fileExtension: 'wav'};
    },
  },
};
