import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';
import {seedEmulators} from '../seed/seedEmulators';
import {createRunDirectory, type ProviderKind} from './createRunDirectory';
import {EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID} from './emulatorConfig';
import {requireCommand, requireFreePort} from './prerequisites';
import {scheduleExpireRooms} from './scheduleExpireRooms';
import {startFunctionProcesses} from './startFunctionProcesses';

export interface EmulatorOptions {
  /** `cloud` runs the production entry point with the developer's Google credentials. */
  providers?: ProviderKind;
  /** This computer's LAN address, for a physical iPhone. The emulators then listen on all interfaces. */
  lanHost?: string;
  /** Leaves each function's process to start on its first call, to measure that. */
  keepsFunctionsCold?: boolean;
}

export interface Emulators {
  stop(): Promise<void>;
}

async function checkPrerequisites(providers: ProviderKind, host: string) {
  if (providers === 'cloud' && !process.env.GOOGLE_CLOUD_QUOTA_PROJECT) {
    throw new Error(
      'GOOGLE_CLOUD_QUOTA_PROJECT is not set: set it to the Google Cloud project to bill',
    );
  }
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(host, port, `${name} emulator`);
  }
  requireCommand('firebase', '--version', 'the Firebase CLI');
  requireCommand('java', '-version', 'Java 17 or later');
}

function spawnEmulators(runDirectory: string, logPath: string) {
  const emulatorNames = Object.keys(EMULATOR_PORTS).join(',');
  const child = spawn(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames],
    {
      cwd: runDirectory,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        // In seconds. The default of 10 is too short on a loaded machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, {end: false});
  child.stderr.pipe(log, {end: false});
  child.once('close', () => log.end());
  return child;
}

function waitUntilReady(output: Readable, logPath: string): Promise<void> {
  return new Promise((resolve, reject) => {
    createInterface({input: output})
      .on('line', line => line.includes('All emulators ready') && resolve())
      .on('close', () =>
        reject(
          new Error(`the emulators exited during start-up: see ${logPath}`),
        ),
      );
  });
}

/** On SIGINT the CLI stops its function processes and Firestore's Java process, then exits. */
async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
}

/** Run from the repository root. Resolves once the emulators are seeded and accept calls. */
export async function startEmulators({
  providers = 'fake',
  lanHost,
  keepsFunctionsCold = false,
}: EmulatorOptions = {}): Promise<Emulators> {
  const host = lanHost ? '0.0.0.0' : EMULATOR_HOST;
  await checkPrerequisites(providers, host);
  const runDirectory = await createRunDirectory(providers, host);
  const logPath = path.join(runDirectory, 'emulators.log');
  const child = spawnEmulators(runDirectory, logPath);
  // Also covers a parent that exits without calling stop().
  const interruptChild = () => child.kill('SIGINT');
  process.once('exit', interruptChild);

  try {
    await waitUntilReady(child.stdout, logPath);
    await seedEmulators();
    if (!keepsFunctionsCold) {
      await startFunctionProcesses(logPath);
    }
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
  const stopSchedule = scheduleExpireRooms();
  return {
    async stop() {
      stopSchedule();
      await stopProcess(child);
      process.off('exit', interruptChild);
      await rm(runDirectory, {recursive: true, force: true});
    },
  };
}
