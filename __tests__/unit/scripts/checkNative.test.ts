import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findUnexpectedPermissions} from '../../../scripts/native/androidManifest';
import {checkProjectFiles} from '../../../scripts/native/checkProjectFiles';
import {ProjectFiles} from '../../../scripts/native/projectFiles';
import {NATIVE_DIRECTORIES} from '../../../scripts/native/sourceFiles';
import {PROJECT_ROOT} from '../../../scripts/project';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Maju/Info.plist';
const XCODE_PROJECT = 'ios/Maju.xcodeproj/project.pbxproj';
const MAIN_ACTIVITY =
  'android/app/src/main/java/app/maju/interpreter/MainActivity.kt';

let projectCopy: string;

beforeEach(() => {
  projectCopy = mkdtempSync(path.join(tmpdir(), 'maju-native-'));
  const files = new ProjectFiles(PROJECT_ROOT);
  const filePaths = NATIVE_DIRECTORIES.flatMap(name => files.list(name));
  for (const filePath of [...filePaths, 'app.json']) {
    cpSync(path.join(PROJECT_ROOT, filePath), path.join(projectCopy, filePath));
  }
});

afterEach(() => rmSync(projectCopy, {recursive: true}));

function findProblems(): string {
  return checkProjectFiles(new ProjectFiles(projectCopy)).join('\n');
}

function removeText(filePath: string, pattern: RegExp): void {
  const fullPath = path.join(projectCopy, filePath);
  writeFileSync(fullPath, readFileSync(fullPath, 'utf8').replace(pattern, ''));
}

test('the committed native projects have no problem', () => {
  expect(findProblems()).toBe('');
});

test.each([
  [
    'an Android permission',
    MANIFEST,
    /<uses-permission[^>]*RECORD_AUDIO[^>]*>/,
    'android.permission.RECORD_AUDIO is missing',
  ],
  [
    'an iOS usage description',
    INFO_PLIST,
    /<key>NSCameraUsageDescription<\/key>\s*<string>.*<\/string>/,
    'NSCameraUsageDescription is missing',
  ],
  [
    'an iOS permission handler',
    'ios/Podfile',
    /'Microphone', /,
    'setup_permissions: Microphone is missing',
  ],
  [
    'the iOS icon font',
    INFO_PLIST,
    /<string>Ionicons.ttf<\/string>/,
    'UIAppFonts: Ionicons.ttf is missing',
  ],
  [
    'the Android URL scheme',
    MANIFEST,
    /<data android:scheme[^>]*>/,
    'URL schemes: maju is missing',
  ],
  [
    'the iOS URL scheme',
    INFO_PLIST,
    /<string>maju<\/string>/,
    'URL schemes: maju is missing',
  ],
  [
    'the Android widget',
    MANIFEST,
    /<receiver[\s\S]*<\/receiver>/,
    'APPWIDGET_UPDATE is missing',
  ],
  [
    'the iOS widget target',
    XCODE_PROJECT,
    /(?<=targets = \([^)]*)\w+ \/\* MajuWidget \*\/,/,
    'targets: MajuWidget is missing',
  ],
  [
    'the embedding of the iOS widget',
    XCODE_PROJECT,
    /\w+ \/\* Embed Foundation Extensions \*\/,/,
    'MajuWidget is not embedded',
  ],
  [
    'a Swift file from its target',
    XCODE_PROJECT,
    /\w+ \/\* SceneDelegate.swift in Sources \*\/,/,
    'ios/Maju/SceneDelegate.swift is missing',
  ],
  [
    'the backup exclusion',
    MANIFEST,
    /android:allowBackup="false"/,
    'android:allowBackup is null, expected false',
  ],
  [
    'an Android translation',
    'android/app/src/main/res/values-ko/strings.xml',
    /<string name="widget_join">.*/,
    'values-ko/strings.xml: widget_join is missing',
  ],
  [
    'an iOS translation',
    'ios/MajuWidget/ar.lproj/Localizable.strings',
    /"widget.join".*/,
    'ar.lproj/Localizable.strings: widget.join is missing',
  ],
  ['a Kotlin brace', MAIN_ACTIVITY, /}\s*$/, /MainActivity.kt:\d+: syntax/],
  [
    'a Swift brace',
    'ios/Maju/SceneDelegate.swift',
    /}\s*$/,
    /SceneDelegate.swift:\d+: syntax/,
  ],
  ['an XML end tag', MANIFEST, /<\/queries>/, 'AndroidManifest.xml: '],
])('removing %s is reported', (_name, filePath, pattern, expectedProblem) => {
  removeText(filePath, pattern);

  expect(findProblems()).toMatch(expectedProblem);
});

test.each([
  ['android/app/src/main/res/drawable/logo.xml', 'drawable/logo is missing'],
  ['android/app/src/main/res/layout/widget.xml', 'id/widget_join is missing'],
  ['ios/Maju/PrivacyInfo.xcprivacy', 'PrivacyInfo.xcprivacy is missing'],
  ['ios/MajuWidget/Assets.xcassets/Card.colorset', 'assets: Card is missing'],
  [
    'ios/Maju/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    'AppIcon.png is missing',
  ],
])('deleting %s is reported', (filePath, expectedProblem) => {
  rmSync(path.join(projectCopy, filePath), {recursive: true});

  expect(findProblems()).toMatch(expectedProblem);
});

test('a permission that a library adds is reported', () => {
  writeFileSync(
    path.join(projectCopy, 'library.xml'),
    `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
      <uses-permission android:name="android.permission.READ_CONTACTS" />
      <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" />
    </manifest>`,
  );

  expect(
    findUnexpectedPermissions(new ProjectFiles(projectCopy), 'library.xml'),
  ).toEqual([
    'library.xml: permission android.permission.READ_CONTACTS is not expected',
  ]);
});
