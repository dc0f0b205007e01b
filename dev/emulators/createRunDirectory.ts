import {copyFile, mkdir, mkdtemp, writeFile} from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import functionsPackage from '../../functions/package.json';
import {bundleFunctions} from '../../functions/scripts/bundleFunctions';
import {REGION} from './emulatorConfig';

const ENTRY_PATHS = {
  fake: 'dev/functions/index.ts',
  cloud: 'functions/src/index.ts',
};

export type ProviderKind = keyof typeof ENTRY_PATHS;

/** Relative to the repository root. The functions resolve their packages from its `node_modules`. */
const RUNS_DIRECTORY = 'build/emulators';

function createFirebaseConfig(host: string) {
  const {emulators} = firebaseConfig;
  return {
    ...firebaseConfig,
    emulators: {
      ...emulators,
      auth: {...emulators.auth, host},
      firestore: {...emulators.firestore, host},
      functions: {...emulators.functions, host},
    },
  };
}

/**
 * Builds a Firebase project for one run of the emulators. They reload whenever a file in their
 * project changes, so runs share no file with each other or with the sources.
 */
export async function createRunDirectory(
  providers: ProviderKind,
  host: string,
): Promise<string> {
  await mkdir(RUNS_DIRECTORY, {recursive: true});
  const runDirectory = await mkdtemp(path.resolve(RUNS_DIRECTORY, 'run-'));
  const resolvePath = (name: string) => path.join(runDirectory, name);
  const {main, engines, dependencies} = functionsPackage;

  await bundleFunctions(
    ENTRY_PATHS[providers],
    resolvePath(`functions/${main}`),
    ['@echogarden/espeak-ng-emscripten'],
  );
  await Promise.all([
    writeFile(
      resolvePath('firebase.json'),
      JSON.stringify(createFirebaseConfig(host)),
    ),
    copyFile('firestore.rules', resolvePath('firestore.rules')),
    writeFile(
      resolvePath('functions/package.json'),
      JSON.stringify({main, engines, dependencies}),
    ),
    writeFile(
      resolvePath('functions/.env.local'),
      `MAJU_FUNCTIONS_REGION=${REGION}\n`,
    ),
  ]);
  return runDirectory;
}
