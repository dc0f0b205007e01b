import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as baseTest,
} from '@playwright/test';
import {Phone} from './phone';

const PHONE_CONTEXT: BrowserContextOptions = {
  viewport: {width: 390, height: 844},
  locale: 'en-US',
};
const SAFE_AREA_INSETS = {top: 47, bottom: 34};

export interface PhoneOptions extends BrowserContextOptions {
  /** A deep link that starts the app. */
  link?: string;
  insets?: typeof SAFE_AREA_INSETS;
}

interface Fixtures {
  /** Opens another phone, with its own storage and sign-in. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** A new phone that shows Sign-in. */
  phone: Phone;
}

/** Fails a test when any of its phones has an uncaught error or an unhandled rejection. */
export const test = baseTest.extend<Fixtures>({
  async openPhone({browser}, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(
      async ({link, insets = SAFE_AREA_INSETS, ...contextOptions} = {}) => {
        const context = await browser.newContext({
          ...PHONE_CONTEXT,
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => pageErrors.push(error));
        const cdpSession = await context.newCDPSession(page);
        await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
          insets,
        });
        const phone = new Phone(page);
        await phone.launch(link);
        return phone;
      },
    );

    for (const context of contexts) {
      await context.unrouteAll({behavior: 'ignoreErrors'});
      await context.close();
    }
    expect(pageErrors).toEqual([]);
  },

  async phone({openPhone}, provideFixture) {
    await provideFixture(await openPhone());
  },
});

export {expect};
