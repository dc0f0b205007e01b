import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Resolves with the standard output, and rejects with the standard error in its message. */
export async function runCommand(
  command: string,
  args: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {
    cwd: PROJECT_ROOT,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runNodeScript(
  moduleName: string,
  args: string[],
): Promise<string> {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules', moduleName);
  return runCommand(process.execPath, [scriptPath, ...args]);
}

export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'maju-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}

/** Runs a command-line check, prints each problem, and fails the process if there is one. */
export async function runCheck(
  findProblems: () => Promise<string[]>,
): Promise<void> {
  const problems = await findProblems().catch((error: Error) => [
    error.message,
  ]);
  problems.forEach(problem => console.error(problem));
  process.exitCode = problems.length > 0 ? 1 : 0;
}
