/**
 * Controls the fake providers from a browser or from Node. The emulator runs them in several
 * processes, so their state is kept in Firestore documents that the rules hide from the app.
 */
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  PROJECT_ID,
} from '../emulators/emulatorConfig';

export interface ProviderControls {
  shouldFailTranslate: boolean;
  shouldFailSynthesize: boolean;
  translateDelayMs: number;
  synthesizeDelayMs: number;
  /** Returns one short tone instead of speech, which takes no time to synthesize. */
  hasConstantAudio: boolean;
}

export interface ProviderUsage {
  translateCallCount: number;
  translateCharacterCount: number;
  synthesizeCallCount: number;
  synthesizeCharacterCount: number;
}

/** Replaces a uid, to address every caller. A caller's own controls override these. */
export const ALL_CALLERS = 'all';
export const CONTROLS_COLLECTION = 'devProviderControls';
export const USAGE_COLLECTION = 'devProviderUsage';

const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

interface RestDocument {
  fields?: Record<string, {integerValue?: string}>;
}

async function requestDocument(
  method: string,
  documentPath: string,
  body?: object,
): Promise<RestDocument> {
  const response = await fetch(`${DOCUMENTS_URL}/${documentPath}`, {
    method,
    // The emulator's documented administrator token.
    headers: {Authorization: 'Bearer owner'},
    body: body && JSON.stringify(body),
  });
  if (!response.ok && response.status !== 404) {
    throw new Error(`${method} ${documentPath} returned ${response.status}`);
  }
  return (await response.json()) as RestDocument;
}

/** Changes only the given controls. */
export async function setProviderControls(
  uid: string,
  controls: Partial<ProviderControls>,
): Promise<void> {
  const entries = Object.entries(controls);
  const mask = entries.map(([name]) => `updateMask.fieldPaths=${name}`);
  const fields = entries.map(([name, value]) => [
    name,
    typeof value === 'boolean' ? {booleanValue: value} : {doubleValue: value},
  ]);
  await requestDocument(
    'PATCH',
    `${CONTROLS_COLLECTION}/${uid}?${mask.join('&')}`,
    {fields: Object.fromEntries(fields)},
  );
}

export async function resetProviderControls(uid: string): Promise<void> {
  await requestDocument('DELETE', `${CONTROLS_COLLECTION}/${uid}`);
}

/** Returns what `uid` has sent to the providers since the emulators started. */
export async function getProviderUsage(uid: string): Promise<ProviderUsage> {
  const {fields} = await requestDocument('GET', `${USAGE_COLLECTION}/${uid}`);
  const getCount = (name: keyof ProviderUsage) =>
    Number(fields?.[name]?.integerValue ?? 0);
  return {
    translateCallCount: getCount('translateCallCount'),
    translateCharacterCount: getCount('translateCharacterCount'),
    synthesizeCallCount: getCount('synthesizeCallCount'),
    synthesizeCharacterCount: getCount('synthesizeCharacterCount'),
  };
}
