import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {APPLICATION_ID, findMismatches, findMissing} from './expectations';
import type {ProjectFiles} from './projectFiles';

const PROJECT_PATH = 'ios/Maju.xcodeproj/project.pbxproj';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

const BUNDLE_IDENTIFIERS: Record<string, string> = {
  Maju: APPLICATION_ID,
  MajuWidget: `${APPLICATION_ID}.widget`,
};

/** The fields that this check reads. Which of them exist depends on `isa`. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  dependencies: string[];
  target: string;
  productReference: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, string>;
}

type XcodeObjects = Record<string, XcodeObject>;

/** Maps each object below `id` to the paths of the source-tree files that it contains. */
function resolvePaths(
  objects: XcodeObjects,
  id: string,
  parentDirectory: string,
  pathsById = new Map<string, string[]>(),
): Map<string, string[]> {
  const {children, sourceTree, path: ownPath = ''} = objects[id];
  const fullPath = path.posix.join(parentDirectory, ownPath);
  if (children) {
    children.forEach(child =>
      resolvePaths(objects, child, fullPath, pathsById),
    );
    pathsById.set(
      id,
      children.flatMap(child => pathsById.get(child) ?? []),
    );
  } else if (sourceTree === '<group>' && !fullPath.startsWith('ios/Pods/')) {
    pathsById.set(id, [fullPath]);
  }
  return pathsById;
}

function getFileIds(objects: XcodeObjects, phaseId: string): string[] {
  return objects[phaseId].files.map(id => objects[id].fileRef);
}

function checkTarget(
  files: ProjectFiles,
  objects: XcodeObjects,
  target: XcodeObject,
  pathsById: Map<string, string[]>,
): string[] {
  const location = `${PROJECT_PATH} target ${target.name}`;
  const directory = `ios/${target.name}`;
  const builtPaths = target.buildPhases
    .flatMap(phaseId => getFileIds(objects, phaseId))
    .flatMap(fileId => pathsById.get(fileId) ?? []);
  const expectedPaths = [
    ...files.list(directory, /\.(swift|strings|storyboard|xcprivacy)$/),
    ...files.list(directory, /\.xcassets\/Contents\.json$/).map(path.dirname),
  ];
  const {buildConfigurations} = objects[target.buildConfigurationList];

  return [
    ...findMissing(location, expectedPaths, builtPaths),
    ...buildConfigurations.flatMap(id =>
      findMismatches(location, {
        PRODUCT_BUNDLE_IDENTIFIER: {
          actual: objects[id].buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
          expected: BUNDLE_IDENTIFIERS[target.name ?? ''],
        },
        INFOPLIST_FILE: {
          actual: objects[id].buildSettings.INFOPLIST_FILE,
          expected: `${target.name}/Info.plist`,
        },
      }),
    ),
  ];
}

function checkWidgetEmbedding(
  objects: XcodeObjects,
  app: XcodeObject,
  widget: XcodeObject,
): string[] {
  const embedIndex = app.buildPhases.findIndex(id =>
    getFileIds(objects, id).includes(widget.productReference),
  );
  const bundleIndex = app.buildPhases.findIndex(
    id => objects[id].name === 'Bundle React Native code and images',
  );
  // After a script phase, the embed phase forms a dependency cycle.
  const isEmbedded = embedIndex >= 0 && embedIndex < bundleIndex;
  return [
    ...findMissing(
      `${PROJECT_PATH} dependencies of Maju`,
      [widget.name],
      app.dependencies.map(id => objects[objects[id].target].name),
    ),
    ...(isEmbedded
      ? []
      : [`${PROJECT_PATH}: MajuWidget is not embedded before the scripts`]),
  ];
}

export function checkXcodeProject(files: ProjectFiles): string[] {
  const text = files.readText(PROJECT_PATH);
  const {objects, rootObject} = parse(text) as unknown as {
    objects: XcodeObjects;
    rootObject: string;
  };
  const danglingIds = findMissing(
    `${PROJECT_PATH} objects`,
    [...new Set(text.match(OBJECT_ID_PATTERN))],
    Object.keys(objects),
  );
  if (danglingIds.length > 0) {
    return danglingIds;
  }

  const {mainGroup, targets: targetIds} = objects[rootObject];
  const targets = targetIds.map(id => objects[id]);
  const app = targets.find(target => target.name === 'Maju');
  const widget = targets.find(target => target.name === 'MajuWidget');
  const pathsById = resolvePaths(objects, mainGroup, 'ios');
  const filePaths = pathsById.get(mainGroup) ?? [];

  return [
    ...findMissing(
      `${PROJECT_PATH} targets`,
      Object.keys(BUNDLE_IDENTIFIERS),
      targets.map(target => target.name),
    ),
    ...findMissing(
      `${PROJECT_PATH} files`,
      filePaths,
      filePaths.filter(filePath => files.exists(filePath)),
    ),
    ...targets.flatMap(target =>
      checkTarget(files, objects, target, pathsById),
    ),
    ...(app && widget ? checkWidgetEmbedding(objects, app, widget) : []),
  ];
}
