import {
  editTurn,
  retryTranslation,
} from '../../../app/redux/thunks/sessionThunks';
import {BackendError} from '../../../app/services/interfaces/backend';
import {createRandom} from '../../support/random';
import {
  advanceTime,
  startTestRoom,
  startTestSession,
  type TestPhone,
} from './testPhone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function getSharedTurns(phone: TestPhone) {
  return phone.getTurns().map(turn => {
    const {id, roomSeq, speaker, sourceText, translatedText, isUnsent} = turn;
    return {id, roomSeq, speaker, sourceText, translatedText, isUnsent};
  });
}

test("a sentence reaches the partner with the sender's translation", async () => {
  const {host, guest} = await startTestRoom();

  await host.speak('A', 'hello');

  expect(guest.getTurns()).toMatchObject([
    {speaker: 'A', sourceText: 'hello', translatedText: '[es] hello'},
  ]);
  expect(guest.interpretation.translate).not.toHaveBeenCalled();
});

test("a guest's requests name the room that authorizes them", async () => {
  const {guest, roomId} = await startTestRoom();

  await guest.speak('B', 'hola');

  expect(guest.interpretation.translate.mock.calls[0][0].roomId).toBe(roomId);
});

test('partial text is not sent', async () => {
  const {host, roomServer, roomId} = await startTestRoom();
  await host.press('A');

  host.recognizer.emitResult('hello');
  await advanceTime(799);

  expect(roomServer.getMessages(roomId)).toEqual([]);
});

test("each phone keeps only its own speaker's audio", async () => {
  const {host, guest} = await startTestRoom();

  await host.speak('A', 'hello');
  await guest.speak('B', 'hola');

  const getAudioFlags = (phone: TestPhone) =>
    phone.getTurns().map(turn => turn.audioPath !== null);
  expect(getAudioFlags(host)).toEqual([true, false]);
  expect(getAudioFlags(guest)).toEqual([false, true]);
});

test("auto-read reads only the partner's turns", async () => {
  const {host, guest} = await startTestRoom({settings: {autoRead: true}});

  await host.speak('A', 'hello');

  expect(guest.player.isPlaying()).toBe(true);
  expect(host.interpretation.synthesize).not.toHaveBeenCalled();
});

test('an unsent turn is marked, and stays after the turns that were sent', async () => {
  const {host, guest} = await startTestRoom();
  host.delayNextTranslation(3000);
  await host.typeText('A', 'slow');

  await guest.typeText('B', 'rápido');

  expect(host.getTurns()).toMatchObject([
    {sourceText: 'rápido', isUnsent: false},
    {sourceText: 'slow', isUnsent: true},
  ]);
});

test('an edit replaces the turn in its position and is marked for the partner', async () => {
  const {host, guest} = await startTestRoom();
  await host.typeText('A', 'fifty');
  await guest.typeText('B', 'vale');

  host.dispatch(editTurn(host.getTurns()[0].id, 'fifteen'));
  await advanceTime();

  expect(guest.getTurns()).toMatchObject([
    {
      translatedText: '[es] fifteen',
      revisions: [{kind: 'edited', translatedText: '[es] fifty'}],
    },
    {sourceText: 'vale'},
  ]);
});

test("the partner's turn cannot be edited", async () => {
  const {host, guest} = await startTestRoom();
  await host.typeText('A', 'fifty');

  guest.dispatch(editTurn(guest.getTurns()[0].id, 'fifteen'));

  expect(guest.getSourceTexts()).toEqual(['fifty']);
});

test("a correction merges the turns on the partner's phone too", async () => {
  const {host, guest} = await startTestRoom();
  await host.press('A');

  for (const text of ['take 50', 'take 50 daily', 'take 15 daily']) {
    host.recognizer.emitResult(text);
    await advanceTime(800);
  }

  expect(await guest.readUnfinishedTurns()).toMatchObject([
    {
      sourceText: 'take 15 daily',
      revisions: [{kind: 'corrected', sourceText: 'take 50 daily'}],
    },
  ]);
});

test.each(['host', 'guest'] as const)(
  "the %s can retry the host's failed translation for the guest",
  async member => {
    const room = await startTestRoom();
    room.host.failNextTranslation();
    await room.host.typeText('A', 'hello');
    const [turn] = room.guest.getTurns();
    expect(turn.translationStatus).toBe('failed');

    room[member].dispatch(retryTranslation(turn.id));
    await advanceTime();

    expect(room.guest.getTurns()).toMatchObject([
      {translatedText: '[es] hello', revisions: []},
    ]);
  },
);

test('a 5 s outage delivers the turns of both sides once', async () => {
  const {host, guest} = await startTestRoom();
  await host.setOnline(false);
  await host.typeText('A', 'hello');
  await guest.typeText('B', 'hola');
  await advanceTime(5000);

  await host.setOnline(true);

  expect(host.getSourceTexts()).toEqual(['hola', 'hello']);
  expect(getSharedTurns(guest)).toEqual(getSharedTurns(host));
});

test('a message whose response was lost is stored once', async () => {
  const {host, roomServer, roomId} = await startTestRoom();
  host.rooms.loseNextResponse();

  await host.typeText('A', 'hello');
  await advanceTime(5000);

  expect(roomServer.getMessages(roomId)).toHaveLength(1);
  expect(host.getTurns()).toMatchObject([{isUnsent: false}]);
});

test('a message that the server refuses as invalid blocks no later one', async () => {
  const {host, guest} = await startTestRoom();
  jest
    .spyOn(host.rooms, 'call')
    .mockRejectedValueOnce(new BackendError('invalidArgument'));

  await host.typeText('A', 'refused');
  await host.typeText('A', 'accepted');

  expect(guest.getSourceTexts()).toEqual(['accepted']);
  expect(host.getTurns()[1]).toMatchObject({
    sourceText: 'refused',
    isUnsent: true,
  });
});

test('a guest who joins again receives the turns of both speakers', async () => {
  const {host, guest, roomServer, roomId} = await startTestRoom();
  await host.typeText('A', 'hello');
  await guest.typeText('B', 'hola');

  const relaunchedGuest = await startTestSession(
    {roomServer, isGuest: true},
    {room: {id: roomId, localSpeaker: 'B'}},
  );

  expect(getSharedTurns(relaunchedGuest)).toEqual(getSharedTurns(host));
});

test.each([1, 2, 3])(
  'both phones end with the same 400 turns through outages and repeated calls (seed %i)',
  async seed => {
    const random = createRandom(seed);
    const {host, guest} = await startTestRoom();
    const members = [
      {phone: host, speaker: 'A'},
      {phone: guest, speaker: 'B'},
    ] as const;
    const texts = Array.from({length: 200}, (_, index) => `sentence ${index}`);

    for (const text of texts) {
      for (const {phone, speaker} of members) {
        await random.pick([
          () => phone.setOnline(false),
          () => phone.setOnline(true),
          () => phone.setOnline(true),
          () => phone.setBackendReachable(false),
          () => random.hasChance(0.3) && phone.rooms.loseNextResponse(),
          () => phone.delayNextTranslation(random.getNumber(0, 2000)),
        ])();
        await phone.typeText(speaker, text);
        await advanceTime(random.getNumber(0, 1500));
      }
    }
    await host.setOnline(true);
    await guest.setOnline(true);
    await advanceTime(120_000);

    expect(getSharedTurns(guest)).toEqual(getSharedTurns(host));
    for (const {phone, speaker} of members) {
      const turns = phone.getTurns().filter(turn => turn.speaker === speaker);
      expect(turns.map(turn => turn.sourceText)).toEqual(texts);
    }
  },
);
