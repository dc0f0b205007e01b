import {deleteApp, getApps} from 'firebase/app';
import {createAppStore} from '../../app/redux/store';
import {
  endSession,
  sendTypedText,
  startSession,
  suspendSession,
} from '../../app/redux/thunks/sessionThunks';
import {createServices} from '../../app/services/createServices';
import type {BackendServices} from '../../app/services/interfaces';
import {
  BackendError,
  type RoomService,
} from '../../app/services/interfaces/backend';
import type {Speaker} from '../../app/types/conversation';
import {getAdmin} from '../../dev/seed/admin';
import {createActiveRoom, createStaffBackend} from '../support/emulatorBackend';
import {createRandom} from '../support/random';
import {sleep} from '../support/sleep';
import {createTestInterpretation} from '../support/testBackend';
import {createTestDevice} from '../support/testDevice';

const TEST_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 20;

const stopFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(stopFunctions.splice(0).map(stop => stop()));
  await Promise.all(getApps().map(deleteApp));
});

/** The test's timeout bounds the wait. */
async function waitUntil(isMet: () => boolean | Promise<boolean>) {
  while (!(await isMet()) && stopFunctions.length > 0) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** The real store and room client, behind a link that the test can cut. Translation is local. */
function startPhone(
  backend: BackendServices,
  roomId: string,
  speaker: Speaker,
) {
  const device = createTestDevice();
  const link = device.isNetworkConnected;
  let isStreamOpen = true;
  let sendCount = 0;

  const rooms: RoomService = {
    ...backend.rooms,
    async call(name, request) {
      const wasOnline = link.get();
      const isRepeated = name === 'sendRoomMessage' && ++sendCount % 10 === 0;
      if (wasOnline && isRepeated) {
        await backend.rooms.call(name, request);
      }
      const response = wasOnline && (await backend.rooms.call(name, request));
      if (!response || !link.get()) {
        throw new BackendError('unreachable');
      }
      return response;
    },
    subscribeToMessages: (id, afterSeq, onMessages, onError) =>
      backend.rooms.subscribeToMessages(
        id,
        afterSeq,
        messages => isStreamOpen && onMessages(messages),
        onError,
      ),
    async resetConnection() {
      await backend.rooms.resetConnection();
      isStreamOpen = link.get();
    },
  };
  const interpretation = createTestInterpretation();
  const store = createAppStore(
    createServices(device, {...backend, rooms, interpretation}),
  );
  store.dispatch(
    startSession({
      langA: 'en',
      langB: 'es',
      audioSaveAllowed: false,
      room: {id: roomId, localSpeaker: speaker},
    }),
  );
  stopFunctions.push(() => store.dispatch(suspendSession()));

  const getSession = () => store.getState().session;
  return {
    speaker,
    dispatch: store.dispatch,
    getSession,
    getSentTurns() {
      const {ids, entities} = getSession().turns;
      return ids
        .map(id => entities[id])
        .filter(turn => !turn.isUnsent)
        .map(turn => ({
          id: turn.id,
          speaker: turn.speaker,
          sourceText: turn.sourceText,
        }));
    },
    setOnline(isOnline: boolean) {
      isStreamOpen &&= isOnline;
      link.set(isOnline);
    },
  };
}

async function startRoom() {
  const {backend} = await createStaffBackend();
  const {roomId, guestBackend} = await createActiveRoom(backend);
  return {
    roomId,
    host: startPhone(backend, roomId, 'A'),
    guest: startPhone(guestBackend, roomId, 'B'),
  };
}

test(
  'both phones end with the same 400 turns through outages and repeated calls',
  async () => {
    const {host, guest} = await startRoom();
    const random = createRandom(5);
    const texts = Array.from({length: 200}, (_, index) => `sentence ${index}`);

    for (const text of texts) {
      for (const phone of [host, guest]) {
        phone.dispatch(sendTypedText(phone.speaker, text));
        if (random.hasChance(0.2)) {
          phone.setOnline(random.hasChance(0.7));
        }
      }
      await sleep(random.getNumber(0, 100));
    }
    host.setOnline(true);
    guest.setOnline(true);
    await waitUntil(() =>
      [host, guest].every(phone => phone.getSentTurns().length >= 400),
    );

    expect(guest.getSentTurns()).toEqual(host.getSentTurns());
    for (const speaker of ['A', 'B']) {
      const turns = host
        .getSentTurns()
        .filter(turn => turn.speaker === speaker);
      expect(turns.map(turn => turn.sourceText)).toEqual(texts);
    }
  },
  TEST_TIMEOUT_MS,
);

test(
  'the last turn before End reaches a partner who was offline for 5 s, and is then deleted',
  async () => {
    const {roomId, host, guest} = await startRoom();
    const messages = getAdmin().firestore.collection(
      `rooms/${roomId}/messages`,
    );
    guest.setOnline(false);
    host.dispatch(sendTypedText('A', 'come back on Monday'));
    await waitUntil(() => host.getSentTurns().length > 0);
    await host.dispatch(endSession('saveText'));
    await sleep(5000);

    guest.setOnline(true);
    await waitUntil(async () => (await messages.get()).empty);

    expect(guest.getSentTurns()).toMatchObject([
      {sourceText: 'come back on Monday'},
    ]);
    expect(guest.getSession().room).toMatchObject({
      partner: 'left',
      mayBeMissingTurns: false,
    });
  },
  TEST_TIMEOUT_MS,
);
