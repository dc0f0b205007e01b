import type {Room, RoomMessage} from '../../../contract/rooms';
import type {Unsubscribe} from '../../services/interfaces/device';
import type {RoomStatus} from '../../types/session';
import {createDeferred, ignoreError, waitAtMost} from '../../utils/promises';
import type {SessionContext} from '../sessionContext';
import {Timer} from '../Timer';
import type {TurnLog} from '../turns/TurnLog';
import type {TurnVersion} from '../turns/TurnPipeline';
import {RoomPresence} from './RoomPresence';
import {RoomReceiver} from './RoomReceiver';
import {RoomSendQueue} from './RoomSendQueue';

const SUBSCRIBE_TIMEOUT_MS = 5000;
const END_MARKER_TIMEOUT_MS = 5000;
const FLUSH_TIMEOUT_MS = 5000;
const CLOSE_TIMEOUT_MS = 3000;

export interface RoomChannelOptions {
  roomId: string;
  log: TurnLog;
  /** Rejects when a turn could not be stored. */
  flushWrites(): Promise<void>;
  onOutage(): void;
  onClosed(): void;
}

/** Connects a session to its room: the listeners, reconnection and the closing handshake. */
export class RoomChannel {
  private readonly sendQueue: RoomSendQueue;
  private readonly receiver: RoomReceiver;
  private readonly presence: RoomPresence;
  private subscriptions: Unsubscribe[] = [];
  private isClosed = false;
  private isDisposed = false;
  private readonly endMarker = createDeferred();
  private readonly endMarkerTimer = new Timer(() =>
    this.updateStatus({mayBeMissingTurns: true}),
  );

  constructor(
    private readonly context: SessionContext,
    private readonly options: RoomChannelOptions,
  ) {
    const {roomId, log} = options;
    this.sendQueue = new RoomSendQueue(context, roomId, log);
    this.receiver = new RoomReceiver(context, log, this.sendQueue);
    this.presence = new RoomPresence(context, roomId, {
      onPartnerChange: status => this.updateStatus(status),
      onRoomClosed: () => this.applyClosedHeartbeat(),
      onListenerStalled: options.onOutage,
    });
  }

  start(): void {
    this.subscribe();
    this.presence.sendInBackground();
  }

  sendTurn(version: TurnVersion): void {
    this.sendQueue.enqueue(version);
  }

  setSpeaking(isSpeaking: boolean): void {
    this.presence.setSpeaking(isSpeaking);
  }

  /** A phone in the background stops its timers, so its heartbeat may be overdue. */
  sendHeartbeat(): void {
    this.presence.sendInBackground();
  }

  /** The connection probe of a room. Resolves once the listeners deliver again. */
  async reconnect(): Promise<void> {
    await this.presence.sendHeartbeat();
    if (this.receiver.hasEndMarker) {
      this.confirmEndMarker();
      return;
    }
    this.unsubscribe();
    await this.context.services.rooms.resetConnection();
    let hasSnapshot = false;
    const subscription = this.subscribe().then(() => (hasSnapshot = true));
    await waitAtMost(subscription, SUBSCRIBE_TIMEOUT_MS);
    // A closed room may have been deleted, and then it has no snapshot.
    if (!hasSnapshot && !this.isClosed) {
      throw new Error(`no room snapshot within ${SUBSCRIBE_TIMEOUT_MS} ms`);
    }
  }

  setConnected(isConnected: boolean): void {
    if (isConnected) {
      this.sendQueue.resume();
      this.presence.sendInBackground();
    } else {
      this.presence.pause();
      this.updateStatus({isPartnerSpeaking: false});
    }
  }

  /** Never rejects. Offline it does not wait, and `expireRooms` closes the room. */
  async close(): Promise<void> {
    const isConnected = () =>
      this.context.store.getState().connection === 'connected';
    if (isConnected()) {
      await waitAtMost(this.sendQueue.waitUntilDrained(), FLUSH_TIMEOUT_MS);
    }
    if (this.receiver.hasEndMarker) {
      return;
    }
    const closing = this.callCloseRoom();
    if (isConnected() && !this.isClosed) {
      // The partner's last turn may still be on its way, ahead of the marker.
      const hasReadAll = closing.then(() => this.endMarker.promise);
      await waitAtMost(hasReadAll, CLOSE_TIMEOUT_MS);
    } else {
      closing.catch(ignoreError);
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribe();
    this.sendQueue.stop();
    this.presence.stop();
    this.endMarkerTimer.cancel();
  }

  /** Resolves with the first snapshot of the room. */
  private subscribe(): Promise<void> {
    this.unsubscribe();
    const firstSnapshot = createDeferred();
    if (this.isDisposed) {
      return Promise.resolve();
    }
    const {rooms} = this.context.services;
    const {roomId, onOutage} = this.options;
    const onError = () => this.isClosed || onOutage();
    const onRoom = (room: Room) => {
      this.applyRoom(room);
      firstSnapshot.resolve();
    };
    this.subscriptions = [
      rooms.subscribeToRoom(roomId, onRoom, onError),
      rooms.subscribeToMessages(
        roomId,
        this.receiver.lastSeq,
        messages => this.applyMessages(messages),
        onError,
      ),
    ];
    return firstSnapshot.promise;
  }

  private unsubscribe(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
  }

  private applyRoom(room: Room): void {
    if (room.state === 'active') {
      this.presence.applyRoom(room);
    } else if (room.state !== 'waiting') {
      this.markClosed();
    }
  }

  private applyMessages(messages: RoomMessage[]): void {
    const hadEndMarker = this.receiver.hasEndMarker;
    messages.forEach(message => this.receiver.receive(message));
    if (this.receiver.hasEndMarker && !hadEndMarker) {
      this.markClosed();
      this.endMarkerTimer.cancel();
      this.updateStatus({mayBeMissingTurns: this.receiver.hasGap});
      this.unsubscribe();
      this.endMarker.resolve();
      this.confirmEndMarker();
    }
  }

  /** Listeners that have missed the close may be dead, and the last turns may still be on the server. */
  private applyClosedHeartbeat(): void {
    if (!this.isClosed) {
      this.markClosed();
      this.options.onOutage();
    }
  }

  private markClosed(): void {
    if (this.isClosed || this.isDisposed) {
      return;
    }
    this.isClosed = true;
    this.presence.stop();
    this.sendQueue.stop();
    this.endMarkerTimer.restart(END_MARKER_TIMEOUT_MS);
    this.updateStatus({partner: 'left', isPartnerSpeaking: false});
    this.options.onClosed();
  }

  /** Lets the server delete the messages, once this phone has stored them all. */
  private confirmEndMarker(): void {
    this.callCloseRoom().catch(ignoreError);
  }

  private async callCloseRoom(): Promise<void> {
    const {roomId, flushWrites} = this.options;
    const {lastSeq} = this.receiver;
    const lastReadSeq = await flushWrites().then(
      () => lastSeq,
      () => 0,
    );
    await this.context.services.rooms.call('closeRoom', {roomId, lastReadSeq});
  }

  private updateStatus(changes: Partial<RoomStatus>): void {
    const {store} = this.context;
    const {room} = store.getState();
    if (room) {
      store.updateStatus({room: {...room, ...changes}});
    }
  }
}
