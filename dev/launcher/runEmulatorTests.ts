/** Usage: runEmulatorTests.ts <all | backend | e2e> [arguments for Jest or Playwright] */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {startEmulators} from '../emulators/startEmulators';
import {findChromium} from './findChromium';

/** Each suite runs its tests serially, because every concurrent call starts a function process. */
const SUITE_COMMANDS = {
  backend: ['jest', '--selectProjects', 'backend', '--runInBand'],
  e2e: ['playwright', 'test'],
};

type SuiteName = keyof typeof SUITE_COMMANDS;

function getSuiteNames(selection: string): SuiteName[] {
  const suiteNames = (Object.keys(SUITE_COMMANDS) as SuiteName[]).filter(
    name => selection === 'all' || selection === name,
  );
  if (suiteNames.length === 0) {
    throw new Error(`suite "${selection}" is not all, backend or e2e`);
  }
  return suiteNames;
}

async function runSuite(
  name: SuiteName,
  extraArguments: string[],
  signal: AbortSignal,
): Promise<boolean> {
  const [command, ...commandArguments] = SUITE_COMMANDS[name];
  const child = spawn(command, [...commandArguments, ...extraArguments], {
    stdio: 'inherit',
    env: {...process.env, METADATA_SERVER_DETECTION: 'none'},
  });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

async function runSuites(): Promise<void> {
  const [selection, ...extraArguments] = process.argv.slice(2);
  const suiteNames = getSuiteNames(selection);
  if (suiteNames.includes('e2e')) {
    // Fails now instead of after the emulators' start-up.
    findChromium();
  }
  const interruption = new AbortController();
  const interrupt = () => interruption.abort();
  process.on('SIGINT', interrupt).on('SIGTERM', interrupt);

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  const failedSuiteNames: SuiteName[] = [];
  try {
    for (const name of suiteNames) {
      interruption.signal.throwIfAborted();
      if (!(await runSuite(name, extraArguments, interruption.signal))) {
        failedSuiteNames.push(name);
      }
    }
  } finally {
    await emulators.stop();
  }
  if (failedSuiteNames.length > 0) {
    throw new Error(`failed suites: ${failedSuiteNames.join(', ')}`);
  }
}

runSuites().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
