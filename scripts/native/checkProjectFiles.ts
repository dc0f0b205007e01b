import {checkAndroidManifest} from './androidManifest';
import {checkAndroidResources} from './androidResources';
import {checkIosInfoPlists} from './iosInfoPlist';
import {checkIosResources} from './iosResources';
import type {ProjectFiles} from './projectFiles';
import {
  checkSharedLiterals,
  checkSyntax,
  checkTemplateNames,
} from './sourceFiles';
import {checkXcodeProject} from './xcodeProject';

const CHECKS = [
  checkSyntax,
  checkSharedLiterals,
  checkTemplateNames,
  checkAndroidManifest,
  checkAndroidResources,
  checkIosInfoPlists,
  checkIosResources,
  checkXcodeProject,
];

/** Returns the problems in the native projects. A missing or malformed file is one of them. */
export function checkProjectFiles(files: ProjectFiles): string[] {
  return CHECKS.flatMap(check => {
    try {
      return check(files);
    } catch (error) {
      return [(error as Error).message];
    }
  });
}
