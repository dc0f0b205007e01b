import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {defineString} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {createHandlers, type Handlers} from './handlers/createHandlers';
import {createRefusal} from './handlers/refusal';
import type {Handler} from './handlers/types';
import type {Providers} from './providers/types';

const region = defineString('MAJU_FUNCTIONS_REGION', {
  default: 'us-central1',
  description: 'Region of the functions. The app must be configured with it.',
});

/** Rate limits are counted in each instance's memory, so this also bounds their total. */
const MAX_INSTANCES = 5;

function defineCallable<Response>(handler: Handler<Response>) {
  return onCall<unknown, Promise<Response>>(
    {region, maxInstances: MAX_INSTANCES, memory: '512MiB', timeoutSeconds: 30},
    async ({auth, data}) => {
      if (!auth) {
        throw createRefusal('unauthenticated', 'request has no ID token');
      }
      const caller = {
        uid: auth.uid,
        isAnonymous: auth.token.firebase.sign_in_provider === 'anonymous',
        signedInAt: auth.token.auth_time * 1000,
      };
      return handler(caller, data);
    },
  );
}

/** Initializes the default Firebase app and connects the handlers to it. */
export function createDefaultHandlers(providers: Providers): Handlers {
  const app = initializeApp();
  return createHandlers({
    auth: getAuth(app),
    firestore: getFirestore(app),
    providers,
    getTime: Date.now,
  });
}

export function defineFunctions(handlers: Handlers) {
  return {
    translate: defineCallable(handlers.translate),
    synthesize: defineCallable(handlers.synthesize),
    createRoom: defineCallable(handlers.createRoom),
    getRoomJoinOptions: defineCallable(handlers.getRoomJoinOptions),
    joinRoom: defineCallable(handlers.joinRoom),
    sendRoomMessage: defineCallable(handlers.sendRoomMessage),
    updateHeartbeat: defineCallable(handlers.updateHeartbeat),
    closeRoom: defineCallable(handlers.closeRoom),
    expireRooms: onSchedule(
      {region, maxInstances: 1, schedule: 'every 1 minutes'},
      handlers.expireRooms,
    ),
  };
}
