import {act, screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../support/renderApp';
import {setNetworkConnected, speakSentence} from '../../support/sessionScreen';
import {openHostRoom} from './hostRoomSteps';

async function openRoomSession() {
  const setup = await openHostRoom();
  await setup.joinAsGuest();
  await advanceTime();
  return setup;
}

test('the host sees when the guest is speaking', async () => {
  const {server, partner} = await openRoomSession();

  await act(() =>
    partner.call('updateHeartbeat', {
      roomId: server.listRooms()[0].id,
      isSpeaking: true,
    }),
  );
  await advanceTime();

  expect(screen.getByText('Visitor is speaking')).toBeOnTheScreen();
});

test('ending a room offline warns that turns may be missing', async () => {
  const {services} = await openRoomSession();
  await speakSentence(services, 'A', 'Good morning');
  services.rooms.setOnline(false);
  await setNetworkConnected(services, false);

  await pressButton('End');

  expect(screen.getByTestId('end-sheet')).toHaveTextContent(
    /last sentences may be missing/,
  );
});
