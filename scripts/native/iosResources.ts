import path from 'node:path';
import {DISPLAY_LANGUAGES} from '../../app/types/settings';
import {findMissing} from './expectations';
import {USAGE_DESCRIPTION_KEYS} from './iosInfoPlist';
import {findCaptures, type ProjectFiles} from './projectFiles';

const APP_DIRECTORY = 'ios/Maju';
const WIDGET_DIRECTORY = 'ios/MajuWidget';

/** An asset name in Swift or in a storyboard. */
const ASSET_REFERENCE_PATTERN =
  /(?:Color\(|Color\(named: |Image\(decorative: |<image name=|<namedColor name=)"(\w+)"/g;
const STRINGS_KEY_PATTERN = /^"(.+)" = ".+";$/gm;

function readSources(files: ProjectFiles, directory: string): string {
  return files
    .list(directory, /\.(swift|storyboard)$/)
    .map(filePath => files.readText(filePath))
    .join('\n');
}

function checkAssets(files: ProjectFiles, directory: string): string[] {
  const contentsPaths = files.list(directory, /set\/Contents\.json$/);
  const imagePaths = contentsPaths.flatMap(contentsPath => {
    const contents: {images?: {filename?: string}[]} = JSON.parse(
      files.readText(contentsPath),
    );
    return (contents.images ?? []).flatMap(({filename}) =>
      filename ? [`${path.dirname(contentsPath)}/${filename}`] : [],
    );
  });
  return [
    ...findMissing(`${directory} assets`, imagePaths, files.list(directory)),
    ...findMissing(
      `${directory} assets`,
      findCaptures(readSources(files, directory), ASSET_REFERENCE_PATTERN),
      contentsPaths.map(
        contentsPath => path.parse(path.dirname(contentsPath)).name,
      ),
    ),
  ];
}

function checkStrings(
  files: ProjectFiles,
  directory: string,
  fileName: string,
  expectedKeys: string[],
): string[] {
  return DISPLAY_LANGUAGES.flatMap(tag => {
    const filePath = `${directory}/${tag}.lproj/${fileName}`;
    const keys = findCaptures(files.readText(filePath), STRINGS_KEY_PATTERN);
    return findMissing(filePath, expectedKeys, keys);
  });
}

export function checkIosResources(files: ProjectFiles): string[] {
  const widgetKeys = findCaptures(
    readSources(files, WIDGET_DIRECTORY),
    /"(widget\.\w+)"/g,
  );
  return [
    ...checkAssets(files, APP_DIRECTORY),
    ...checkAssets(files, WIDGET_DIRECTORY),
    ...checkStrings(
      files,
      APP_DIRECTORY,
      'InfoPlist.strings',
      USAGE_DESCRIPTION_KEYS,
    ),
    ...checkStrings(files, WIDGET_DIRECTORY, 'Localizable.strings', widgetKeys),
  ];
}
