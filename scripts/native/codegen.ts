import {readdir} from 'node:fs/promises';
import {
  PROJECT_ROOT,
  runNodeScript,
  withTemporaryDirectory,
  type Platform,
} from '../project';

/** Runs React Native's codegen on the specs of all dependencies, and rejects when it fails. */
export function checkCodegen(platform: Platform): Promise<string[]> {
  return withTemporaryDirectory(async outputDirectory => {
    await runNodeScript('react-native/scripts/generate-codegen-artifacts.js', [
      ...['--path', PROJECT_ROOT, '--outputPath', outputDirectory],
      ...['--targetPlatform', platform],
    ]);
    const outputPaths = await readdir(outputDirectory, {recursive: true});
    return outputPaths.some(outputPath => outputPath.endsWith('.h'))
      ? []
      : [`${platform} codegen: no header was generated`];
  });
}
