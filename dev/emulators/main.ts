import {parseArgs} from 'node:util';
import {
  EMULATOR_FLAGS,
  getEmulatorOptions,
  waitForInterruption,
} from './commandLine';
import {startEmulators} from './startEmulators';

async function runUntilInterrupted(): Promise<void> {
  const {values} = parseArgs({options: EMULATOR_FLAGS});
  const interruption = waitForInterruption();
  const emulators = await startEmulators(getEmulatorOptions(values));
  console.log('Emulators are ready. Press Ctrl-C to stop them.');
  await interruption;
  await emulators.stop();
}

runUntilInterrupted().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
