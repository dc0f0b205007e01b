import {screen} from '@testing-library/react-native';
import {RESOURCES} from '../../../app/i18n/resources';
import {pressButton, pressElement} from '../../support/renderApp';
import {
  createRoomSetup,
  expectHeading,
  holdRoomCalls,
  openJoinRoomAsGuest,
  setOnline,
  submitCode,
} from '../../support/roomScreens';

const SPANISH = RESOURCES.es;

async function openPicker(preferredTags = ['en-US']) {
  const setup = createRoomSetup();
  setup.services.getPreferredLanguageTags = () => preferredTags;
  const opened = await openJoinRoomAsGuest(setup);
  await submitCode(opened.code);
  return opened;
}

async function joinInSpanish() {
  await pressButton(/Español/, 'radio');
  await pressElement(screen.getByTestId('join-confirm'));
}

test('names the institution and omits the host’s language', async () => {
  await openPicker();

  expect(screen.getByText('Test Clinic')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(5);
  expect(screen.queryByRole('radio', {name: /English/})).toBeNull();
});

test('preselects the phone’s language and lists it first', async () => {
  await openPicker(['th-TH']);

  const [firstOption] = screen.getAllByRole('radio');
  expect(firstOption).toHaveTextContent(/Thai/);
  expect(firstOption).toBeChecked();
});

test('requires a choice when the phone’s language is not offered', async () => {
  await openPicker();

  expect(screen.getByTestId('join-confirm')).toBeDisabled();
});

test('shows itself in the selected language', async () => {
  await openPicker();

  await pressButton(/Español/, 'radio');

  expectHeading(SPANISH.guest.title);
});

test('joins the room in the selected language', async () => {
  const {server} = await openPicker();

  await joinInSpanish();

  expect(server.listRooms()).toMatchObject([{guestLanguage: 'es'}]);
  expect(screen.getByText(SPANISH.session.bar.connected)).toBeOnTheScreen();
});

test('a guest returns to Sign-in after the session', async () => {
  await openPicker();
  await joinInSpanish();

  await pressElement(screen.getByTestId('end-session'));

  expectHeading('Maju');
});

test('a room that has filled meanwhile is reported in the selected language', async () => {
  const {joinAsGuest} = await openPicker();
  await joinAsGuest('other-guest');

  await joinInSpanish();

  expect(screen.getByText(SPANISH.guest.problem.roomFull)).toBeOnTheScreen();
  expect(screen.queryByTestId('join-confirm')).toBeNull();
});

test('joining can be repeated after an outage', async () => {
  const {services, getRoomStates} = await openPicker();
  await setOnline(services, false);
  await joinInSpanish();
  expect(screen.getByText(SPANISH.guest.problem.unreachable)).toBeOnTheScreen();
  await setOnline(services, true);

  await pressElement(screen.getByTestId('join-confirm'));

  expect(getRoomStates()).toEqual(['active']);
});

test('Back does not abandon a join that is in flight', async () => {
  const {services} = await openPicker();
  const resumeCalls = holdRoomCalls(services);
  await joinInSpanish();
  await pressButton(SPANISH.common.back);

  await resumeCalls();

  expect(screen.getByTestId('room-status')).toBeOnTheScreen();
});
