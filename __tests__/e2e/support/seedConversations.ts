import {dirname} from 'node:path';
import type {AudioFile} from '../../../dev/fakes/fileSystem';
import {createSpeechWav} from '../../../dev/fakes/speechAudio';
import type {TestRepository} from '../../support/testConversations';
import type {Phone} from './phone';

const RECORDING_DURATION_MS = 3000;

function writeEntries(
  {page}: Phone,
  databaseName: string,
  entries: [string, string][],
): Promise<unknown> {
  return page.evaluate(
    ([name, newEntries]) =>
      new Promise(resolve => {
        const request = indexedDB.open(name);
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'entries',
            'readwrite',
          );
          const store = transaction.objectStore('entries');
          newEntries.forEach(([key, value]) => store.put(value, key));
          transaction.oncomplete = () => resolve(null);
        };
      }),
    [databaseName, entries] as const,
  );
}

/** Copies what a test repository has stored to a signed-in phone, and relaunches the app. */
export async function seedConversations(
  phone: Phone,
  {device}: TestRepository,
): Promise<void> {
  const recording: AudioFile = {
    base64: createSpeechWav([], RECORDING_DURATION_MS),
    transcript: null,
  };
  const files = device.fileSystem
    .listFiles()
    .flatMap((path): [string, string][] => [
      [dirname(path), ''],
      [path, JSON.stringify(recording)],
    ]);
  await writeEntries(phone, 'phone-1-store', [...device.keyValueStore.entries]);
  await writeEntries(phone, 'phone-1-files', files);
  await phone.launch();
}
