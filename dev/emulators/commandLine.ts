import type {EmulatorOptions} from './startEmulators';

/** The `parseArgs` options of every command that starts the emulators for a developer. */
export const EMULATOR_FLAGS = {
  cloud: {type: 'boolean'},
  'lan-host': {type: 'string'},
} as const;

export function getEmulatorOptions(flags: {
  cloud?: boolean;
  'lan-host'?: string;
}): EmulatorOptions {
  return {
    providers: flags.cloud ? 'cloud' : 'fake',
    lanHost: flags['lan-host'],
  };
}

export function waitForInterruption(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve);
  });
}
