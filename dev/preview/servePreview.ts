import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createViteConfig} from './viteConfig';

export const PREVIEW_HOST = '127.0.0.1';

export interface PreviewServer {
  stop(): Promise<void>;
}

/** Serves the sources, and reloads the page when one changes. */
export async function serveLivePreview(port: number): Promise<PreviewServer> {
  const {createServer} = await import('vite');
  const server = await createServer({
    ...createViteConfig('development'),
    server: {host: PREVIEW_HOST, port, strictPort: true},
  });
  await server.listen();
  return {stop: () => server.close()};
}

/** Serves a production build, which later edits do not affect. */
export async function serveBuiltPreview(port: number): Promise<PreviewServer> {
  const {build, mergeConfig, preview} = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'maju-preview-'));
  const config = mergeConfig(createViteConfig('production'), {
    build: {outDir: outputDirectory, emptyOutDir: true},
    preview: {host: PREVIEW_HOST, port, strictPort: true},
  });
  await build(config);
  const server = await preview(config);
  return {
    async stop() {
      await server.close();
      await rm(outputDirectory, {recursive: true});
    },
  };
}
