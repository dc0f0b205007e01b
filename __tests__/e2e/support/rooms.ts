import {expect, type Locator} from '@playwright/test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {getAdmin} from '../../../dev/seed/admin';
import type {Phone} from './phone';

export function getRoomStatus(phone: Phone): Locator {
  return phone.page.getByTestId('room-status');
}

export function getCodeField(phone: Phone): Locator {
  return phone.page.getByRole('textbox', {name: 'Room code'});
}

/** Opens a room from Home, and returns its code. */
export async function hostRoom(host: Phone): Promise<string> {
  await host.getButton(/Host room/).click();
  return readRoomCode(host);
}

export async function readRoomCode(host: Phone): Promise<string> {
  const code = await host.page.getByTestId('room-code').textContent();
  return code ?? '';
}

/** Decodes the QR code from a screenshot of the whole screen, as a camera sees it. */
export async function decodeQrCode(host: Phone): Promise<string | undefined> {
  const {data, width, height} = PNG.sync.read(await host.page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

/** Opens Join Room from Sign-in. */
export async function openJoinRoom(guest: Phone): Promise<void> {
  await guest.getButton(/Visiting\? Join a room/).click();
  await expect(getCodeField(guest)).toBeVisible();
}

/** `nativeName` is the language's name in itself. */
export async function confirmLanguage(
  guest: Phone,
  nativeName: string,
): Promise<void> {
  await guest.page.getByRole('radio', {name: nativeName}).click();
  await guest.page.getByTestId('join-confirm').click();
}

export async function readStoredRoom(code: string) {
  const rooms = getAdmin().firestore.collection('rooms');
  const {docs} = await rooms.where('code', '==', code).get();
  const messages = await docs[0].ref.collection('messages').get();
  return {state: docs[0].get('state'), messageCount: messages.size};
}
