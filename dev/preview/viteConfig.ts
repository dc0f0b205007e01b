import {tmpdir} from 'node:os';
import path from 'node:path';
import type {InlineConfig} from 'vite';

const WEB_FIRST_EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The icon library requires this optional package inside a `try` block. */
const OPTIONAL_PACKAGES = ['expo-font'];

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const moduleTypes = {'.js': 'jsx'} as const;
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'warn',
    cacheDir: path.join(tmpdir(), 'maju-vite-cache'),
    define,
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: WEB_FIRST_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        external: OPTIONAL_PACKAGES,
        moduleTypes,
        resolve: {extensions: WEB_FIRST_EXTENSIONS},
      },
    },
    build: {
      // Keeps the stack traces of a failed test readable.
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        external: OPTIONAL_PACKAGES,
        moduleTypes,
        checks: {moduleLevelDirective: false},
      },
    },
  };
}
