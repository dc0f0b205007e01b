import {spawnSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {EMULATOR_HOST} from '../emulators/emulatorConfig';
import {reverseEmulatorPorts} from './androidPorts';
import {createEnvironmentFile, ENVIRONMENT_FILE_NAME} from './environmentFile';

/** Builds, installs and serves a debug app that uses the emulators of `npm run dev`. */
function runDebugApp(): number {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {'lan-host': {type: 'string'}, device: {type: 'boolean'}},
  });
  const [platform] = positionals;
  const lanHost = values['lan-host'];

  if (platform === 'android' && !lanHost) {
    reverseEmulatorPorts();
  }
  writeFileSync(
    ENVIRONMENT_FILE_NAME,
    createEnvironmentFile(lanHost ?? EMULATOR_HOST),
  );

  const {status} = spawnSync(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      `run:${platform}`,
      ...(values.device ? ['--device'] : []),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
  return status ?? 1;
}

try {
  process.exitCode = runDebugApp();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
