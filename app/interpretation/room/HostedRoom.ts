import {HEARTBEAT_INTERVAL_MS} from '../../../contract/limits';
import type {Room, RoomResponse} from '../../../contract/rooms';
import type {Services} from '../../services/interfaces';
import {getErrorReason} from '../../services/interfaces/backend';
import type {Unsubscribe} from '../../services/interfaces/device';
import type {HostedRoomState} from '../../types/rooms';
import {ConnectionMonitor} from '../connection/ConnectionMonitor';
import {Timer} from '../Timer';
import {closeUnusedRoom} from './closeUnusedRoom';

export interface HostedRoomOptions {
  services: Pick<
    Services,
    'rooms' | 'isNetworkConnected' | 'isAppInForeground'
  >;
  hostLanguage: string;
  onStateChange(state: HostedRoomState): void;
  /** The backend answered with a refusal, so the account or its institution may have changed. */
  onRefusal(): void;
}

/** Creates one room and waits for its guest. */
export class HostedRoom {
  private state: HostedRoomState = {status: 'creating'};
  /** Empty until the room has been created. */
  private roomId = '';
  private isStopped = false;
  private subscriptions: Unsubscribe[] = [];
  private unsubscribeFromRoom: Unsubscribe = () => {};
  private readonly pollTimer = new Timer(() => this.pollRoomState());
  // The listener outlives the deadline, for a guest who joined just before it.
  private readonly expiryTimer = new Timer(() =>
    this.endWaiting({status: 'expired'}),
  );
  private readonly connection = new ConnectionMonitor({
    probe: () => this.reconnect(),
    onStatusChange: connection => {
      if (this.state.status === 'waiting') {
        this.setState({...this.state, connection});
      }
    },
  });

  constructor(private readonly options: HostedRoomOptions) {}

  /** Never rejects. */
  async open(): Promise<void> {
    const {services, hostLanguage} = this.options;
    const requestedAt = Date.now();
    this.setState({status: 'creating'});
    try {
      const room = await services.rooms.call('createRoom', {hostLanguage});
      if (this.isStopped) {
        closeUnusedRoom(services.rooms, room.roomId);
      } else {
        this.startWaiting(room, requestedAt + room.expiresInMs);
      }
    } catch (error) {
      this.reportError(error);
      const isOffline = getErrorReason(error) === 'unreachable';
      this.setState({status: 'failed', isOffline});
    }
  }

  retryConnection(): void {
    this.connection.retry();
  }

  /** Stops watching the room and leaves it open for its session. `close` then has no effect. */
  release(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.unsubscribeFromRoom();
    this.connection.dispose();
    this.pollTimer.cancel();
    this.expiryTimer.cancel();
  }

  /** Closes the room in any state, also when its creation is still in flight. */
  close(): void {
    if (this.isStopped) {
      return;
    }
    this.release();
    if (this.roomId) {
      closeUnusedRoom(this.options.services.rooms, this.roomId);
    }
  }

  private startWaiting(
    {roomId, code}: RoomResponse<'createRoom'>,
    expiresAt: number,
  ): void {
    const {services, hostLanguage} = this.options;
    this.roomId = roomId;
    this.setState({
      status: 'waiting',
      code,
      hostLanguage,
      expiresAt,
      connection: 'connected',
    });
    this.expiryTimer.restart(expiresAt - Date.now());
    this.pollTimer.restart(HEARTBEAT_INTERVAL_MS);
    this.subscribeToRoom();
    this.subscriptions = [
      services.isNetworkConnected.subscribe(hasLink =>
        this.connection.setLink(hasLink),
      ),
      services.isAppInForeground.subscribe(isInForeground => {
        if (isInForeground) {
          this.connection.retry();
          this.pollRoomState();
        }
      }),
    ];
  }

  private subscribeToRoom(): void {
    this.unsubscribeFromRoom();
    if (!this.isStopped) {
      this.unsubscribeFromRoom = this.options.services.rooms.subscribeToRoom(
        this.roomId,
        room => this.applyRoom(room),
        () => this.connection.reportOutage(),
      );
    }
  }

  private applyRoom({
    id,
    code,
    state,
    hostLanguage,
    guestLanguage,
  }: Room): void {
    // A guest who has already left again may still have sent turns.
    if (guestLanguage !== null) {
      this.endWaiting({
        status: 'joined',
        roomId: id,
        code,
        hostLanguage,
        guestLanguage,
      });
    } else if (state !== 'waiting') {
      this.endWaiting({status: 'expired'});
    }
  }

  /** Firestore's listeners report no network drop, so a callable checks that this one missed nothing. */
  private async pollRoomState(): Promise<void> {
    if (this.state.status !== 'waiting') {
      return;
    }
    this.pollTimer.restart(HEARTBEAT_INTERVAL_MS);
    try {
      const state = await this.fetchRoomState();
      if (state === 'expired') {
        this.endWaiting({status: 'expired'});
      } else if (state !== 'waiting' && this.state.status === 'waiting') {
        this.connection.reportOutage();
        this.connection.retry();
      }
    } catch (error) {
      this.reportError(error);
      this.connection.reportOutage();
    }
  }

  private async reconnect(): Promise<void> {
    await this.fetchRoomState();
    if (!this.isStopped) {
      this.unsubscribeFromRoom();
      await this.options.services.rooms.resetConnection();
      this.subscribeToRoom();
    }
  }

  private async fetchRoomState(): Promise<Room['state']> {
    const request = {roomId: this.roomId, isSpeaking: false};
    const {rooms} = this.options.services;
    return (await rooms.call('updateHeartbeat', request)).state;
  }

  private endWaiting(state: HostedRoomState): void {
    this.pollTimer.cancel();
    this.expiryTimer.cancel();
    this.setState(state);
  }

  private reportError(error: unknown): void {
    if (getErrorReason(error) !== 'unreachable') {
      this.options.onRefusal();
    }
  }

  private setState(state: HostedRoomState): void {
    if (!this.isStopped) {
      this.state = state;
      this.options.onStateChange(state);
    }
  }
}
