import {act, screen} from '@testing-library/react-native';
import {goBack} from '../../support/backNavigation';
import {advanceTime, pressButton, renderApp} from '../../support/renderApp';
import {createRoomSetup, holdRoomCalls} from '../../support/roomScreens';
import {openSession, speakSentence} from '../../support/sessionScreen';

test('going back while End waits does not reopen the sheet after Keep talking', async () => {
  const services = await openSession();
  services.interpretation.translate.mockReturnValue(new Promise(() => {}));
  await speakSentence(services, 'A', 'Good morning');
  await pressButton('End');
  await advanceTime(2000);
  await goBack();
  await advanceTime(1000);

  await pressButton('Keep talking');
  await advanceTime(3000);

  expect(screen.queryByTestId('end-sheet')).toBeNull();
});

test('a first turn that arrives while an empty room closes is saved', async () => {
  const {services, server, partner, joinAsGuest} = createRoomSetup();
  await renderApp({services});
  await pressButton(/Host room/);
  await joinAsGuest();
  await advanceTime();
  const resumeRoomCalls = holdRoomCalls(services);
  await pressButton('End');

  await act(() =>
    partner.call('sendRoomMessage', {
      roomId: server.listRooms()[0].id,
      idempotencyKey: 'partner-1',
      turnId: 'partner-turn',
      sourceText: '잠깐만요',
      translatedTexts: {en: 'One moment'},
      revisionKind: null,
      mergedTurnIds: [],
    }),
  );
  await resumeRoomCalls();

  expect(screen.getByText('1 saved')).toBeOnTheScreen();
});
