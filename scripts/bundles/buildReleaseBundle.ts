import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {
  PROJECT_ROOT,
  runCommand,
  runNodeScript,
  withTemporaryDirectory,
  type Platform,
} from '../project';

export const MAX_BYTECODE_BYTES = 5_000_000;

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  code: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
  bytecodeBytes: number;
}

async function compileBytecode(bundlePath: string): Promise<number> {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  await runCommand(compilerPath, [
    ...['-emit-binary', '-O', '-output-source-map', '-w'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return (await stat(bytecodePath)).size;
}

/** Bundles and compiles with the commands and flags of the Gradle and Xcode release builds. */
export function buildReleaseBundle(platform: Platform): Promise<ReleaseBundle> {
  return withTemporaryDirectory(async outputDirectory => {
    const bundlePath = path.join(outputDirectory, 'index.js');
    const sourceMapPath = `${bundlePath}.map`;
    await runNodeScript('expo/bin/cli', [
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', path.join(PROJECT_ROOT, 'index.js')],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ...['--assets-dest', outputDirectory],
    ]);
    const sourceMap: {sources: string[]} = JSON.parse(
      await readFile(sourceMapPath, 'utf8'),
    );
    return {
      code: await readFile(bundlePath, 'utf8'),
      modulePaths: sourceMap.sources.map(source =>
        source.replace(PROJECT_ROOT, '').replace(/\\/g, '/').replace(/^\//, ''),
      ),
      bytecodeBytes: await compileBytecode(bundlePath),
    };
  });
}
