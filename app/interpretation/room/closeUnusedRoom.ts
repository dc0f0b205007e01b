import type {Services} from '../../services/interfaces';
import {getErrorReason} from '../../services/interfaces/backend';
import {ConnectionMonitor} from '../connection/ConnectionMonitor';

/** Closes a room whose session never started. It retries through an outage, so that no guest joins it later. */
export function closeUnusedRoom(
  rooms: Services['rooms'],
  roomId: string,
): void {
  const connection = new ConnectionMonitor({
    async probe() {
      try {
        await rooms.call('closeRoom', {roomId, lastReadSeq: 0});
      } catch (error) {
        if (getErrorReason(error) === 'unreachable') {
          throw error;
        }
      }
    },
    onStatusChange(status) {
      if (status !== 'reconnecting') {
        connection.dispose();
      }
    },
  });
  connection.reportOutage();
  connection.retry();
}
