import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {APPLICATION_ID, WIDGET_URLS} from './expectations';
import type {ProjectFiles} from './projectFiles';

export const NATIVE_DIRECTORIES = ['android', 'ios', 'modules'];

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/maju/interpreter';
const TEMPLATE_NAME_PATTERN = /hello ?(world|app)|org\.reactjs/i;

registerDynamicLanguage({kotlin, swift});

function listFiles(files: ProjectFiles, pattern: RegExp): string[] {
  return NATIVE_DIRECTORIES.flatMap(directory =>
    files.list(directory, pattern),
  );
}

export function checkSyntax(files: ProjectFiles): string[] {
  listFiles(files, /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/).forEach(
    filePath => files.readXml(filePath),
  );
  return listFiles(files, /\.(kt|swift)$/).flatMap(filePath => {
    const language = filePath.endsWith('.kt') ? 'kotlin' : 'swift';
    // The parser represents a missing token as a node with no text.
    const errorNode = parse(language, files.readText(filePath))
      .root()
      .find({rule: {any: [{kind: 'ERROR'}, {regex: '^$'}]}});
    return errorNode
      ? [`${filePath}:${errorNode.range().start.line + 1}: syntax error`]
      : [];
  });
}

/** Checks the string literals that JavaScript and the native code must agree on. */
export function checkSharedLiterals(files: ProjectFiles): string[] {
  const componentName: string = JSON.parse(files.readText('app.json')).name;
  const literalsByPath = {
    'android/app/build.gradle': [APPLICATION_ID],
    [`${KOTLIN_DIRECTORY}/MainActivity.kt`]: [componentName],
    [`${KOTLIN_DIRECTORY}/MajuWidgetProvider.kt`]: WIDGET_URLS,
    'ios/Maju/AppDelegate.swift': [componentName],
    'ios/MajuWidget/MajuWidgetView.swift': WIDGET_URLS,
  };
  return Object.entries(literalsByPath).flatMap(([filePath, literals]) =>
    literals
      .filter(literal => !files.readText(filePath).includes(`"${literal}"`))
      .map(literal => `${filePath}: "${literal}" is missing`),
  );
}

export function checkTemplateNames(files: ProjectFiles): string[] {
  return listFiles(files, /(?<!\.png|\.jar)$/)
    .filter(filePath =>
      TEMPLATE_NAME_PATTERN.test(filePath + files.readText(filePath)),
    )
    .map(filePath => `${filePath}: contains a name from the project template`);
}
