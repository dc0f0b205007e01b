import type {Element} from '@xmldom/xmldom';
import {
  ANDROID_PERMISSIONS,
  APPLICATION_ID,
  findMismatches,
  findMissing,
  URL_SCHEME,
} from './expectations';
import {findElements, type ProjectFiles} from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const SOURCE_DIRECTORY = `android/app/src/main/java/${APPLICATION_ID.replace(
  /\./g,
  '/',
)}`;

function getNames(elements: Element[]): string[] {
  return elements.map(element => element.getAttribute('android:name') ?? '');
}

function getPermissions(manifest: Element, mergeRule: 'remove' | null) {
  return getNames(
    findElements(manifest, 'uses-permission').filter(
      element => element.getAttribute('tools:node') === mergeRule,
    ),
  );
}

/** Checks a manifest that Gradle merges into the app: it may add no permission. */
export function findUnexpectedPermissions(
  files: ProjectFiles,
  manifestPath: string,
): string[] {
  const removedNames = getPermissions(files.readXml(MANIFEST_PATH), 'remove');
  return getPermissions(files.readXml(manifestPath), null)
    .filter(name => ![...ANDROID_PERMISSIONS, ...removedNames].includes(name))
    .map(name => `${manifestPath}: permission ${name} is not expected`);
}

function findAttributeMismatches(
  element: Element,
  expectedAttributes: Record<string, string>,
): string[] {
  return Object.entries(expectedAttributes).flatMap(([name, expected]) =>
    findMismatches(MANIFEST_PATH, {
      [name]: {actual: element.getAttribute(name), expected},
    }),
  );
}

export function checkAndroidManifest(files: ProjectFiles): string[] {
  const manifest = files.readXml(MANIFEST_PATH);
  const [application] = findElements(manifest, 'application');
  const [activity] = findElements(application, 'activity');
  const receivers = findElements(application, 'receiver');
  const schemes = findElements(activity, 'data').map(element =>
    element.getAttribute('android:scheme'),
  );

  return [
    ...findMissing(
      MANIFEST_PATH,
      ANDROID_PERMISSIONS,
      getPermissions(manifest, null),
    ),
    ...findUnexpectedPermissions(files, MANIFEST_PATH),
    ...findMissing(`${MANIFEST_PATH} URL schemes`, [URL_SCHEME], schemes),
    ...findMissing(
      `${MANIFEST_PATH} actions`,
      [
        'android.intent.action.MAIN',
        'android.intent.action.VIEW',
        'android.speech.RecognitionService',
        'android.appwidget.action.APPWIDGET_UPDATE',
      ],
      getNames(findElements(manifest, 'action')),
    ),
    ...findAttributeMismatches(application, {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:usesCleartextTraffic': '${usesCleartextTraffic}',
    }),
    ...findAttributeMismatches(activity, {
      'android:launchMode': 'singleTask',
      'android:screenOrientation': 'portrait',
    }),
    ...findMissing(
      'Android components',
      getNames([application, activity, ...receivers]).map(
        className => `${SOURCE_DIRECTORY}/${className.slice(1)}.kt`,
      ),
      files.list(SOURCE_DIRECTORY),
    ),
  ];
}
