import {fireEvent, screen} from '@testing-library/react-native';
import {BackendError} from '../../../app/services/interfaces/backend';
import {GUEST_OWNER_ID} from '../../../app/types/conversation';
import {
  MAX_WRONG_ROOM_CODES_PER_MINUTE,
  ROOM_WAITING_TIMEOUT_MS,
} from '../../../contract/limits';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import {
  createRoomSetup,
  expectHeading,
  getCodeField,
  holdRoomCalls,
  openJoinRoomAsGuest,
  setOnline,
  submitCode,
} from '../../support/roomScreens';
import {createTestRepository} from '../../support/testConversations';

function expectMessage(message: string | RegExp) {
  expect(screen.getByText(message)).toBeOnTheScreen();
}

describe('manual entry', () => {
  test.each([' k7m-4q2', 'maju://join/K7M4Q2', 'Ｋ７Ｍ４Ｑ２'])(
    '%j opens the language picker',
    async text => {
      await openJoinRoomAsGuest();

      await submitCode(text);

      expectHeading('Choose your language');
    },
  );

  test('the keyboard’s return key submits', async () => {
    const {code} = await openJoinRoomAsGuest();
    fireEvent.changeText(getCodeField(), code);

    fireEvent(getCodeField(), 'submitEditing');
    await advanceTime();

    expectHeading('Choose your language');
  });

  test.each([
    ['k7o', /never contain “O”/],
    ['k7ж', /have no “Ж”/],
    ['K7M4Q2X', /only 6 characters/],
  ])('typing %j names the cause at once', async (text, message) => {
    await openJoinRoomAsGuest();

    fireEvent.changeText(getCodeField(), text);

    expectMessage(message);
  });

  test('an incomplete code is refused without a request', async () => {
    const {services} = await openJoinRoomAsGuest();
    const call = jest.spyOn(services.rooms, 'call');

    await submitCode('K7M');

    expectMessage(/Enter all 6 characters/);
    expect(call).not.toHaveBeenCalled();
  });

  test('an edit discards the response to the earlier code', async () => {
    const {services, code} = await openJoinRoomAsGuest();
    const resumeCalls = holdRoomCalls(services);
    await submitCode(code);
    fireEvent.changeText(getCodeField(), 'K7M');

    await resumeCalls();

    expect(getCodeField()).toHaveDisplayValue('K7M');
  });

  test('a response that arrives after Back opens nothing', async () => {
    const {services, code} = await openJoinRoomAsGuest();
    const resumeCalls = holdRoomCalls(services);
    await submitCode(code);
    await pressButton('Back');

    await resumeCalls();

    expectHeading('Maju');
  });
});

describe('refusals', () => {
  test('an unknown code', async () => {
    await openJoinRoomAsGuest();

    await submitCode('222222');

    expectMessage(/No room has this code/);
  });

  test('a full room', async () => {
    const {code, joinAsGuest} = await openJoinRoomAsGuest();
    await joinAsGuest('other-guest');

    await submitCode(code);

    expectMessage('Room is full.');
  });

  test('an expired room', async () => {
    const {code} = await openJoinRoomAsGuest();
    await advanceTime(ROOM_WAITING_TIMEOUT_MS);

    await submitCode(code);

    expectMessage(/This room has expired/);
  });

  test('a closed room', async () => {
    const {code, roomId, partner} = await openJoinRoomAsGuest();
    await partner.call('closeRoom', {roomId, lastReadSeq: 0});

    await submitCode(code);

    expectMessage(/This room has been closed/);
  });

  test('one’s own room', async () => {
    const {services} = createRoomSetup();
    await renderApp({services});
    const {code} = await services.rooms.call('createRoom', {
      hostLanguage: 'en',
    });
    await pressButton(/Join room/);

    await submitCode(code);

    expectMessage(/This is your own room/);
  });

  test('too many attempts', async () => {
    await openJoinRoomAsGuest();

    for (let index = 0; index <= MAX_WRONG_ROOM_CODES_PER_MINUTE; index += 1) {
      await submitCode('222222');
    }

    expectMessage(/Too many attempts/);
  });

  test('no connection keeps the code for another attempt', async () => {
    const {services, code} = await openJoinRoomAsGuest();
    await setOnline(services, false);
    await submitCode(code);
    expectMessage(/No connection/);

    await setOnline(services, true);
    await pressButton('Continue');

    expectHeading('Choose your language');
  });
});

describe('accounts', () => {
  test('a guest signs in anonymously only when a code is submitted', async () => {
    const {services, code} = await openJoinRoomAsGuest();
    expect(services.auth.currentUser.get()).toBeNull();

    await submitCode(code);

    expect(services.auth.currentUser.get()).toMatchObject({email: null});
  });

  test('a deleted anonymous account is replaced', async () => {
    const {services, code} = await openJoinRoomAsGuest();
    const signOut = jest.spyOn(services.auth, 'signOut');
    jest
      .spyOn(services.rooms, 'call')
      .mockRejectedValueOnce(new BackendError('accountInactive'));

    await submitCode(code);

    expect(signOut).toHaveBeenCalledTimes(1);
    expectHeading('Choose your language');
  });

  test('staff join with their own account', async () => {
    const {services, server, hostAsPartner} = createRoomSetup();
    await renderApp({services});
    const {code} = await hostAsPartner();
    await pressButton(/Join room/);
    await submitCode(code);

    await pressButton(/Español/, 'radio');
    await pressElement(screen.getByTestId('join-confirm'));

    expect(server.listRooms()).toMatchObject([{guestUid: 'staff'}]);
  });
});

describe('a guest’s History', () => {
  test('is not offered without a saved conversation', async () => {
    await openJoinRoomAsGuest();

    expect(screen.queryByRole('button', {name: /History/})).toBeNull();
  });

  test('opens from Join Room', async () => {
    const setup = createRoomSetup();
    await createTestRepository(setup.services).storeSaved({
      ownerId: GUEST_OWNER_ID,
    });
    await openJoinRoomAsGuest(setup);

    await pressButton(/History/);

    expectMessage(/3 turns/);
  });
});
