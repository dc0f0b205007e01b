import {expireRooms} from '../../functions/src/handlers/rooms/expireRooms';
import {getAdmin} from '../seed/admin';

/** The emulator fires no scheduled function, so this process does. Returns a function that stops it. */
export function scheduleExpireRooms(): () => void {
  const {firestore} = getAdmin();
  const timer = setInterval(() => {
    expireRooms({firestore, getTime: Date.now}).catch(console.error);
  }, 60_000);
  return () => clearInterval(timer);
}
