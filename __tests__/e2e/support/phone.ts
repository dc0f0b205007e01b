import {expect, type Locator, type Page} from '@playwright/test';
import type {Speaker} from '../../../app/types/conversation';
import {TEXT_LAG_MS} from '../../../dev/fakes/recognitionScript';
import {ACCOUNTS, DEV_PASSWORD} from '../../../dev/seed/accounts';
import {createRemoteControls, type RemoteControls} from './remoteControls';

const SPEECH_DURATION_MS = 400;
const RELEASE_DELAY_MS = 100;

export interface Credentials {
  email: string;
  /** Defaults to the password of the seeded accounts. */
  password?: string;
}

/** One phone that runs the app. The methods that use labels expect the English interface. */
export class Phone {
  readonly controls: RemoteControls;

  constructor(readonly page: Page) {
    this.controls = createRemoteControls(page);
  }

  /** Force-quits the app if it is running, and starts it, through `link` if given. */
  async launch(link?: string): Promise<void> {
    const parameters = new URLSearchParams({phone: '1', ...(link && {link})});
    await this.page.goto(`/?${parameters}`);
  }

  /** Ignores the screens lower in the stack, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true});
  }

  /** A string matches the whole label. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', {name, exact: true});
  }

  getPane(speaker: Speaker): Locator {
    return this.page.getByTestId(`pane-${speaker}`);
  }

  getMic(speaker: Speaker): Locator {
    return this.page.getByTestId(`mic-${speaker}`);
  }

  async submitSignIn({
    email,
    password = DEV_PASSWORD,
  }: Credentials): Promise<void> {
    await this.page.getByLabel('Institution e-mail').fill(email);
    await this.page.getByLabel('Password', {exact: true}).fill(password);
    await this.getButton('Sign in').click();
  }

  /** Signs in and waits for Home. */
  async signIn(credentials: Credentials = ACCOUNTS.staff): Promise<void> {
    await this.submitSignIn(credentials);
    await expect(this.getButton('Start')).toBeVisible();
  }

  /** `languageName` is the language's English name. */
  async pickLanguage(
    picker: 'My language' | 'Visitor language',
    languageName: string,
  ): Promise<void> {
    await this.page.getByRole('button', {name: picker}).click();
    await this.page.getByRole('radio', {name: languageName}).click();
    await expect(this.getButton(`${picker}: ${languageName}`)).toBeVisible();
  }

  async startSession(): Promise<void> {
    await this.getButton('Start').click();
    await expect(this.getMic('A')).toBeEnabled();
  }

  /** Holds the mic down, and waits until the recognizer has started. */
  async pressMic(speaker: Speaker): Promise<void> {
    const mic = this.getMic(speaker);
    await expect(mic).toBeEnabled();
    await mic.hover();
    await this.page.mouse.down();
    await expect.poll(this.controls.isMicrophoneOpen).toBe(true);
  }

  /** Releases the mic, and waits until the recognizer has ended. */
  async releaseMic(): Promise<void> {
    await this.page.mouse.up();
    await expect.poll(this.controls.isMicrophoneOpen).toBe(false);
  }

  /** Says `text` as one sentence in hold mode. It does not wait for the translation. */
  async speak(speaker: Speaker, text: string): Promise<void> {
    await this.controls.queueRecognitionResults([
      {delayMs: SPEECH_DURATION_MS + TEXT_LAG_MS, text, isFinal: true},
    ]);
    await this.pressMic(speaker);
    await this.page.waitForTimeout(SPEECH_DURATION_MS + RELEASE_DELAY_MS);
    await this.releaseMic();
  }

  async endSession(choice: 'Save text' | 'Save text + audio'): Promise<void> {
    await this.getButton('End').click();
    await this.page.getByText(choice, {exact: true}).click();
    await expect(this.getMic('A')).toBeHidden();
  }
}
