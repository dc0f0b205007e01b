import {expect} from '@playwright/test';
import {ROOM_WAITING_TIMEOUT_MS} from '../../../contract/limits';
import {confirmLanguage, getRoomStatus, readRoomCode} from '../support/rooms';
import {ALLERGY_QUESTION, COMPLAINT, GREETING} from '../support/sentences';
import {signIn} from './steps';
import type {Tour, TourContext} from './types';

async function openHostRoom({phone, t}: TourContext): Promise<void> {
  await phone.page
    .getByRole('button', {name: t('account:home.hostRoom')})
    .click();
}

export const tourHostRoom: Tour = async context => {
  const {phone, t, inspect} = context;
  await signIn(context);
  await phone.page.route('**/createRoom', route =>
    route.fulfill({json: {error: {status: 'FAILED_PRECONDITION'}}}),
  );
  await openHostRoom(context);
  await expect(phone.getText(t('rooms:host.failedTitle'))).toBeVisible();
  await inspect('host-failed');
  await phone.page.unroute('**/createRoom');

  await phone.controls.setNetworkConnected(false);
  await phone.getButton(t('common:retry')).click();
  await expect(phone.getText(t('rooms:host.offlineTitle'))).toBeVisible();
  await inspect('host-offline');

  await phone.controls.dropNetworkSilently();
  await phone.getButton(t('common:retry')).click();
  await inspect('host-creating');

  await phone.getButton(t('common:back')).click();
  await phone.controls.setNetworkConnected(true);
  await phone.page.clock.install();
  await openHostRoom(context);
  await readRoomCode(phone);
  await inspect('host-waiting');

  await phone.controls.openDeepLink('maju://translate');
  await inspect('host-link-confirmation');
  await phone.getButton(t('rooms:link.keepWaiting')).click();

  await phone.controls.setNetworkConnected(false);
  await inspect('host-reconnecting');

  await phone.page.clock.fastForward(ROOM_WAITING_TIMEOUT_MS / 2);
  await expect(phone.getText(t('session:status.lost'))).toBeVisible();
  await inspect('host-connection-lost');

  await phone.page.clock.fastForward(ROOM_WAITING_TIMEOUT_MS / 2);
  await expect(phone.getButton(t('rooms:host.newRoom'))).toBeVisible();
  await inspect('host-expired');
};

export const tourJoinRoom: Tour = async ({phone, t, inspect}) => {
  const codeField = phone.page.getByRole('textbox', {name: t('rooms:code')});
  await phone.page
    .getByRole('button', {name: t('account:signIn.guestTitle')})
    .click();
  await inspect('join');

  await phone.controls.scanQrCode('maju://join/K7M4QP');
  await expect(
    phone.getText(t('rooms:join.problem.roomNotFound')),
  ).toBeVisible();
  await inspect('join-unknown-code');

  await codeField.fill('k7o');
  await inspect('join-look-alike');

  await codeField.fill('');
  await phone.controls.setCameraPresent(false);
  await inspect('join-no-camera');

  await phone.controls.setPermission('camera', 'denied');
  await expect(phone.getText(t('rooms:join.cameraDenied'))).toBeVisible();
  await inspect('join-camera-denied');
};

export const tourRoomSession: Tour = async context => {
  const {phone: host, t, inspect} = context;
  await signIn(context);
  await openHostRoom(context);
  const code = await readRoomCode(host);
  const guest = await context.openPhone();
  await guest.launch(`maju://join/${code}`);
  await expect(guest.page.getByTestId('join-confirm')).toBeVisible();
  await inspect('guest-language', guest);

  await guest.controls.setNetworkConnected(false);
  await confirmLanguage(guest, 'Español');
  await expect(guest.page.getByRole('alert')).toBeVisible();
  await inspect('guest-language-offline', guest);

  await guest.controls.setNetworkConnected(true);
  await guest.page.getByTestId('join-confirm').click();
  await expect(getRoomStatus(guest)).toBeVisible();
  await inspect('room-guest-notice', guest);

  await host.speak('A', GREETING.en);
  await expect(guest.getText(GREETING.es)).toBeVisible();
  await guest.speak('B', COMPLAINT.es);
  await expect(host.getText(COMPLAINT.en)).toBeVisible();
  await host.speak('A', ALLERGY_QUESTION.en);
  await expect(guest.getText(ALLERGY_QUESTION.es)).toBeVisible();
  await inspect('room-host');
  await inspect('room-guest', guest);

  await guest.page.getByTestId('end-session').click();
  await inspect('room-guest-end', guest);

  const offlineWarning = guest.getText(
    t('session:end.roomOffline', {lng: 'es'}),
  );
  await guest.controls.setNetworkConnected(false);
  await expect(offlineWarning).toBeVisible();
  await inspect('room-guest-end-offline', guest);
  await guest.controls.setNetworkConnected(true);
  await expect(offlineWarning).toBeHidden();

  await guest.page
    .getByText(t('session:end.saveText', {lng: 'es'}), {exact: true})
    .click();
  await expect(getRoomStatus(host)).toContainText(t('session:bar.partnerLeft'));
  await inspect('room-partner-left');

  await guest.page
    .getByRole('button', {name: t('account:signIn.guestTitle')})
    .click();
  await guest.getText(t('account:home.history')).scrollIntoViewIfNeeded();
  await inspect('join-with-history', guest);
};
