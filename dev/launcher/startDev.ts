import {parseArgs} from 'node:util';
import {
  EMULATOR_FLAGS,
  getEmulatorOptions,
  waitForInterruption,
} from '../emulators/commandLine';
import {requireFreePort} from '../emulators/prerequisites';
import {startEmulators} from '../emulators/startEmulators';
import {
  PREVIEW_HOST,
  serveBuiltPreview,
  serveLivePreview,
} from '../preview/servePreview';
import {ACCOUNTS, DEV_PASSWORD} from '../seed/accounts';

const PREVIEW_PORT = 5173;

function printInstructions(): void {
  const accounts = Object.values(ACCOUNTS);
  const emailWidth = Math.max(...accounts.map(({email}) => email.length));
  console.log(`\nMaju is running at http://localhost:${PREVIEW_PORT}\n`);
  console.log(`Test logins, with the password ${DEV_PASSWORD}:`);
  for (const {email, description} of accounts) {
    console.log(`  ${email.padEnd(emailWidth)}  ${description}`);
  }
  console.log('\nPress Ctrl-C to stop.');
}

async function runUntilInterrupted(): Promise<void> {
  const {values} = parseArgs({
    options: {...EMULATOR_FLAGS, built: {type: 'boolean'}},
  });
  const interruption = waitForInterruption();
  await requireFreePort(PREVIEW_HOST, PREVIEW_PORT, 'preview');

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(getEmulatorOptions(values));
  try {
    const servePreview = values.built ? serveBuiltPreview : serveLivePreview;
    const preview = await servePreview(PREVIEW_PORT);
    printInstructions();
    await interruption;
    await preview.stop();
  } finally {
    await emulators.stop();
  }
}

runUntilInterrupted().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
