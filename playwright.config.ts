import {defineConfig} from '@playwright/test';
import {PREVIEW_URL} from './__tests__/e2e/support/globalSetup';
import {findChromium} from './dev/launcher/findChromium';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/e2e/support/globalSetup.ts',
  // The emulators and one browser already occupy two cores.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A starved emulator can exceed the app's call timeout. The report lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
