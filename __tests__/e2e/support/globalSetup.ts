import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
} from '../../../dev/emulators/emulatorConfig';
import {
  PREVIEW_HOST,
  serveBuiltPreview,
} from '../../../dev/preview/servePreview';

/** Differs from the port of `npm run dev`, so that the tests can run beside it. */
const PREVIEW_PORT = 4173;
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

async function requireEmulators(): Promise<void> {
  const url = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
  await fetch(url).catch(() => {
    throw new Error(
      `no emulator responds at ${url}: use "npm run test:e2e", or start "npm run emulators" first`,
    );
  });
}

/** Returns the teardown function. */
export default async function startPreview(): Promise<() => Promise<void>> {
  await requireEmulators();
  const preview = await serveBuiltPreview(PREVIEW_PORT);
  return preview.stop;
}
