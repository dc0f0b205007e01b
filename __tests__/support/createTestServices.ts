import {createServices} from '../../app/services/createServices';
import {
  createTestAuth,
  createTestInstitutions,
  createTestInterpretation,
} from './testBackend';
import {createTestDevice} from './testDevice';
import {createTestRoomServer} from './testRooms';

interface TestServicesOptions {
  /** Earlier services, whose stored data survives as it does across a relaunch. */
  storage?: Parameters<typeof createTestDevice>[0];
  /** Shared by the phones of one room. */
  roomServer?: ReturnType<typeof createTestRoomServer>;
}

/** The real repositories on in-memory hardware and an in-memory backend. */
export function createTestServices({
  storage,
  roomServer = createTestRoomServer(),
}: TestServicesOptions = {}) {
  const device = createTestDevice(storage);
  const auth = createTestAuth();
  const backend = {
    auth,
    institutions: createTestInstitutions(),
    interpretation: createTestInterpretation(),
    rooms: roomServer.createClient(() => auth.currentUser.get()?.uid),
  };
  return {...createServices(device, backend), ...device, ...backend};
}

export type TestServices = ReturnType<typeof createTestServices>;
