import {build} from 'esbuild';

/** These packages read their own files at run time, so they are installed instead of bundled. */
const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  '@google-cloud/*',
];

/** Bundles an entry point together with `contract/`, which lies outside the deployed directory. */
export function bundleFunctions(
  entryPath: string,
  outputPath: string,
  additionalExternalPackages: string[] = [],
) {
  return build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES, ...additionalExternalPackages],
    metafile: true,
  });
}
