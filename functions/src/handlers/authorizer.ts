import {LRUCache} from 'lru-cache';
import type {InstitutionProfile} from '../../../contract/institution';
import type {Room} from '../../../contract/rooms';
import {readInstitution, readStaffInstitution} from './institutions';
import {createRefusal} from './refusal';
import {readMemberRoom, requireActiveRoom} from './rooms/roomDocuments';
import type {Caller, Dependencies} from './types';

export const AUTHORIZATION_TTL_MS = 60_000;

export interface Authorizer {
  /** Checks the user record, because an ID token outlives its account by up to an hour. */
  requireEnabledAccount(caller: Caller): Promise<void>;
  requireStaff(caller: Caller): Promise<InstitutionProfile>;
  /** A room's host must still be staff. Its guest needs only an enabled account. */
  requireMemberAccount(caller: Caller, room: Room): Promise<void>;
  /** Returns the institution whose languages the caller may translate and synthesize. */
  requireProviderAccess(
    caller: Caller,
    roomId?: string | null,
  ): Promise<InstitutionProfile>;
}

/** Concurrent calls share one load. A rejection is not cached, so access starts as soon as it is granted. */
function createCache<Value extends {}>() {
  const cache = new LRUCache<string, Value, () => Promise<Value>>({
    max: 10_000,
    ttl: AUTHORIZATION_TTL_MS,
    fetchMethod: (_key, _staleValue, {context: load}) => load(),
  });
  return (key: string, load: () => Promise<Value>) =>
    cache.forceFetch(key, {context: load});
}

export function createAuthorizer({auth, firestore}: Dependencies): Authorizer {
  const getCachedTime = createCache<number>();
  const getCachedInstitution = createCache<InstitutionProfile>();

  async function readTokensValidAfter(uid: string): Promise<number> {
    const [user] = (await auth.getUsers([{uid}])).users;
    if (!user || user.disabled) {
      const status = user ? 'disabled' : 'deleted';
      throw createRefusal('accountInactive', `uid ${uid} is ${status}`);
    }
    return new Date(user.tokensValidAfterTime ?? 0).getTime();
  }

  async function requireEnabledAccount({uid, signedInAt}: Caller) {
    const validAfter = await getCachedTime(uid, () =>
      readTokensValidAfter(uid),
    );
    if (signedInAt < validAfter) {
      throw createRefusal('accountInactive', `uid ${uid} has a revoked token`);
    }
  }

  async function readCallerInstitution(caller: Caller, roomId?: string | null) {
    if (roomId) {
      const {room} = await readMemberRoom(firestore, roomId, caller.uid);
      if (caller.isAnonymous) {
        requireActiveRoom(room);
      }
      if (room.guestUid === caller.uid && room.state === 'active') {
        return readInstitution(firestore, room.institutionId);
      }
    }
    if (caller.isAnonymous) {
      throw createRefusal(
        'notRoomMember',
        `uid ${caller.uid} is anonymous and is served only as the guest of a roomId`,
      );
    }
    return readStaffInstitution(firestore, caller.uid);
  }

  async function requireProviderAccess(caller: Caller, roomId?: string | null) {
    const [, institution] = await Promise.all([
      requireEnabledAccount(caller),
      getCachedInstitution(`${roomId ?? ''}/${caller.uid}`, () =>
        readCallerInstitution(caller, roomId),
      ),
    ]);
    return institution;
  }

  function requireStaff(caller: Caller) {
    return requireProviderAccess(caller, null);
  }

  async function requireMemberAccount(caller: Caller, room: Room) {
    await (room.hostUid === caller.uid
      ? requireStaff(caller)
      : requireEnabledAccount(caller));
  }

  return {
    requireEnabledAccount,
    requireStaff,
    requireMemberAccount,
    requireProviderAccess,
  };
}
