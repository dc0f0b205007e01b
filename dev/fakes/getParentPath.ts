/** Returns an empty string for a path directly in the audio directory. */
export function getParentPath(path: string): string {
  return path.split('/').slice(0, -1).join('/');
}
