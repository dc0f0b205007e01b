import path from 'node:path';
import {DISPLAY_LANGUAGES} from '../../app/types/settings';
import {findMissing} from './expectations';
import {findCaptures, findElements, type ProjectFiles} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

/** Matches `@type/name`, except AppCompat's `abc_` resources. */
const XML_REFERENCE_PATTERN = /[">]@([a-z]+\/(?!abc_)[\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /\bR\.([a-z]+\.\w+)/g;

/** Returns each resource as `type/name`. */
function listResources(files: ProjectFiles): string[] {
  return files.list(RESOURCE_DIRECTORY).flatMap(filePath => {
    const {dir, name, ext} = path.parse(filePath);
    const [type] = path.basename(dir).split('-');
    if (type === 'values') {
      return findElements(files.readXml(filePath), '*').map(
        element => `${element.tagName}/${element.getAttribute('name')}`,
      );
    }
    const text = ext === '.xml' ? files.readText(filePath) : '';
    return [`${type}/${name}`, ...findCaptures(text, /"@\+(id\/\w+)"/g)];
  });
}

function listReferences(files: ProjectFiles, filePath: string): string[] {
  const text = files.readText(filePath);
  return filePath.endsWith('.kt')
    ? findCaptures(text, KOTLIN_REFERENCE_PATTERN).map(reference =>
        reference.replace('.', '/'),
      )
    : findCaptures(text, XML_REFERENCE_PATTERN);
}

function getStringsPath(languageTag: string): string {
  const qualifier = languageTag.includes('-')
    ? `b+${languageTag.replace('-', '+')}`
    : languageTag;
  const directory = languageTag === 'en' ? 'values' : `values-${qualifier}`;
  return `${RESOURCE_DIRECTORY}/${directory}/strings.xml`;
}

function listTranslatableNames(files: ProjectFiles, languageTag: string) {
  return findElements(files.readXml(getStringsPath(languageTag)), 'string')
    .filter(element => element.getAttribute('translatable') !== 'false')
    .map(element => element.getAttribute('name'));
}

export function checkAndroidResources(files: ProjectFiles): string[] {
  const resources = listResources(files);
  const stringNames = listTranslatableNames(files, 'en');
  return [
    ...files
      .list(MAIN_DIRECTORY, /\.(xml|kt)$/)
      .flatMap(filePath =>
        findMissing(filePath, listReferences(files, filePath), resources),
      ),
    ...DISPLAY_LANGUAGES.flatMap(tag =>
      findMissing(
        getStringsPath(tag),
        stringNames,
        listTranslatableNames(files, tag),
      ),
    ),
  ];
}
