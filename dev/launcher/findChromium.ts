import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on PATH. */
export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist`
        : `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
