import path from 'node:path';
import {runNodeScript, type Platform} from '../project';
import {findUnexpectedPermissions} from './androidManifest';
import {findMissing} from './expectations';
import type {ProjectFiles} from './projectFiles';

const LOCAL_MODULES = ['maju-device'];

const EXCLUDED_PACKAGES: Record<Platform, string[]> = {
  android: ['@react-native-community/slider'],
  ios: [
    '@react-native-community/slider',
    'react-native-vision-camera-barcode-scanner',
  ],
};

async function runAutolinking<Output>(
  command: string,
  platform: string,
): Promise<Output> {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(await runNodeScript('expo/bin/autolinking', args));
}

/** Runs the commands that settings.gradle and the Podfile run. */
async function listLinkedPackages(platform: Platform): Promise<string[]> {
  const {dependencies} = await runAutolinking<{dependencies: object}>(
    'react-native-config',
    platform,
  );
  const {modules} = await runAutolinking<{modules: {packageName: string}[]}>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ];
}

function listNativeDependencies(files: ProjectFiles): string[] {
  const {dependencies} = JSON.parse(files.readText('package.json'));
  return Object.keys(dependencies).filter(name =>
    ['build.gradle', 'build.gradle.kts'].some(fileName =>
      files.exists(path.join('node_modules', name, 'android', fileName)),
    ),
  );
}

function checkLibraryPermissions(
  files: ProjectFiles,
  packageNames: string[],
): string[] {
  return packageNames
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => files.exists(manifestPath))
    .flatMap(manifestPath => findUnexpectedPermissions(files, manifestPath));
}

export async function checkAutolinking(
  files: ProjectFiles,
  platform: Platform,
): Promise<string[]> {
  const linkedNames = await listLinkedPackages(platform);
  const excludedNames = EXCLUDED_PACKAGES[platform];
  const expectedNames = [
    ...listNativeDependencies(files),
    ...LOCAL_MODULES,
  ].filter(name => !excludedNames.includes(name));

  return [
    ...findMissing(`${platform} autolinking`, expectedNames, linkedNames),
    ...excludedNames
      .filter(name => linkedNames.includes(name))
      .map(name => `${platform} autolinking: ${name} must not be linked`),
    ...(platform === 'android'
      ? checkLibraryPermissions(files, linkedNames)
      : []),
  ];
}
