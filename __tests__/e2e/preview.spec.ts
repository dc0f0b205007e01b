import {ACCOUNTS, DEV_PASSWORD} from '../../dev/seed/accounts';
import {expect, test} from './support/fixtures';

test.describe('on a wide window', () => {
  test.use({viewport: {width: 1280, height: 720}});

  test.beforeEach(async ({page}) => {
    await page.goto('/');
    const app = page.getByTitle('Phone 1').contentFrame();
    await app.getByLabel('Institution e-mail').fill(ACCOUNTS.staff.email);
    await app.getByLabel('Password', {exact: true}).fill(DEV_PASSWORD);
    await app.getByRole('button', {name: 'Sign in'}).click();
    await app.getByRole('button', {name: 'Start'}).click();
  });

  test('the next mic press speaks the sentence that is typed in the panel', async ({
    page,
  }) => {
    const app = page.getByTitle('Phone 1').contentFrame();
    await page
      .getByLabel('Sentence for the next mic press')
      .fill('Please sit down.');
    await page.getByRole('button', {name: 'Queue'}).click();

    await app.getByTestId('mic-A').hover();
    await page.mouse.down();

    await expect(app.getByTestId('pane-B')).toContainText(
      '[es] Please sit down.',
    );
  });

  test('a second phone has its own sign-in and network', async ({page}) => {
    await page.getByRole('button', {name: 'Open a second phone'}).click();
    const secondApp = page.getByTitle('Phone 2').contentFrame();
    await expect(
      secondApp.getByRole('button', {name: 'Sign in'}),
    ).toBeVisible();

    await page.getByLabel('Connection').selectOption('Offline');
    await page.getByRole('button', {name: 'Phone 1'}).click();

    await expect(page.getByLabel('Connection')).toHaveValue('connected');
  });
});

test('the device state survives a relaunch', async ({phone}) => {
  await phone.controls.setPermission('camera', 'denied');

  await phone.launch();

  expect(await phone.controls.getDeviceState()).toMatchObject({
    permissions: {camera: 'denied'},
  });
});
