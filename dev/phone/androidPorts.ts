import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {EMULATOR_PORTS} from '../emulators/emulatorConfig';

function runAdb(args: string[]): string {
  const sdkDirectory = process.env.ANDROID_HOME;
  if (!sdkDirectory) {
    throw new Error('ANDROID_HOME is not set; see docs/phones.md');
  }
  const adbPath = path.join(sdkDirectory, 'platform-tools', 'adb');
  return execFileSync(adbPath, args, {encoding: 'utf8'});
}

/** Makes the Firebase emulators reachable at the loopback address of every connected device. */
export function reverseEmulatorPorts(): void {
  const serials = runAdb(['devices']).match(/^\S+(?=\tdevice\s*$)/gm);
  if (!serials) {
    throw new Error(
      'adb lists no authorized device; connect a phone or start a virtual device',
    );
  }
  for (const serial of serials) {
    for (const port of Object.values(EMULATOR_PORTS)) {
      runAdb(['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
}
