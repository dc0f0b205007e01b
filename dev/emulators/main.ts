import {parseArgs} from 'node:util';
import {startEmulators} from './startEmulators';

async function runUntilInterrupted(): Promise<void> {
  const {values} = parseArgs({
    options: {cloud: {type: 'boolean'}, 'lan-host': {type: 'string'}},
  });
  const interruption = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const emulators = await startEmulators({
    providers: values.cloud ? 'cloud' : 'fake',
    lanHost: values['lan-host'],
  });
  console.log('Emulators are ready. Press Ctrl-C to stop them.');
  await interruption;
  await emulators.stop();
}

runUntilInterrupted().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
