import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import {DOMParser, type Element} from '@xmldom/xmldom';

/** Directories that a build or `pod install` generates. */
const GENERATED_DIRECTORY_PATTERN =
  /^(build|Pods|DerivedData|xcuserdata|\..+)$/;

/** Reads the files below a project root. Every path is relative to it, with forward slashes. */
export class ProjectFiles {
  constructor(private readonly rootDirectory: string) {}

  exists(filePath: string): boolean {
    return existsSync(path.join(this.rootDirectory, filePath));
  }

  list(directory: string, pattern = /./): string[] {
    return readdirSync(path.join(this.rootDirectory, directory), {
      withFileTypes: true,
    }).flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      if (!entry.isDirectory()) {
        return pattern.test(entryPath) ? [entryPath] : [];
      }
      return GENERATED_DIRECTORY_PATTERN.test(entry.name)
        ? []
        : this.list(entryPath, pattern);
    });
  }

  readText(filePath: string): string {
    return readFileSync(path.join(this.rootDirectory, filePath), 'utf8');
  }

  /** Throws when the file is not well-formed. */
  readXml(filePath: string): Element {
    const parser = new DOMParser({
      onError(_level, message) {
        throw new Error(`${filePath}: ${message}`);
      },
    });
    return parser.parseFromString(this.readText(filePath), 'text/xml')
      .documentElement as Element;
  }

  readPlist<Value>(filePath: string): Value {
    return plist.parse(this.readText(filePath));
  }
}

export function findElements(parent: Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
