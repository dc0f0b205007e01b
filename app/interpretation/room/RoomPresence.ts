import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
} from '../../../contract/limits';
import type {Room} from '../../../contract/rooms';
import type {RoomStatus} from '../../types/session';
import {ignoreError} from '../../utils/promises';
import type {SessionContext} from '../sessionContext';
import {Timer} from '../Timer';
import {isRoomClosedError} from './roomErrors';

/** How long after a heartbeat the room listener may take to deliver it. */
const LISTENER_TIMEOUT_MS = 5000;

export interface PresenceListener {
  onPartnerChange(status: Omit<RoomStatus, 'mayBeMissingTurns'>): void;
  onRoomClosed(): void;
  /** Firestore's listeners report no network drop, but a dead one misses this phone's heartbeat. */
  onListenerStalled(): void;
}

/** Sends this phone's heartbeat and judges the partner's. It compares only server times. */
export class RoomPresence {
  private isSpeaking = false;
  private isSendingInBackground = false;
  private isStopped = false;
  private snapshotCount = 0;
  private readonly heartbeatTimer = new Timer(() => this.sendInBackground());
  private readonly listenerTimer = new Timer(() =>
    this.listener.onListenerStalled(),
  );
  private readonly partnerTimer = new Timer(() => this.reportAbsentPartner());

  constructor(
    private readonly context: SessionContext,
    private readonly roomId: string,
    private readonly listener: PresenceListener,
  ) {}

  setSpeaking(isSpeaking: boolean): void {
    if (isSpeaking !== this.isSpeaking) {
      this.isSpeaking = isSpeaking;
      this.sendInBackground();
    }
  }

  /** Sends one call at a time, so that a stale `isSpeaking` cannot overtake the current one. */
  async sendInBackground(): Promise<void> {
    const {connection} = this.context.store.getState();
    if (
      this.isStopped ||
      this.isSendingInBackground ||
      connection !== 'connected'
    ) {
      return;
    }
    const {isSpeaking, snapshotCount} = this;
    this.isSendingInBackground = true;
    const isSent = await this.sendHeartbeat().then(() => true, ignoreError);
    this.isSendingInBackground = false;
    const isAwaitingSnapshot =
      isSent && !this.isStopped && snapshotCount === this.snapshotCount;
    if (isAwaitingSnapshot && !this.listenerTimer.isRunning) {
      this.listenerTimer.restart(LISTENER_TIMEOUT_MS);
    }
    if (isSpeaking !== this.isSpeaking) {
      await this.sendInBackground();
    }
  }

  /** Rejects unless the server answers with the room's state. */
  async sendHeartbeat(): Promise<void> {
    const {roomId, isSpeaking} = this;
    if (!this.isStopped) {
      this.heartbeatTimer.restart(HEARTBEAT_INTERVAL_MS);
    }
    try {
      const {rooms} = this.context.services;
      const {state} = await rooms.call('updateHeartbeat', {roomId, isSpeaking});
      if (state !== 'active') {
        this.listener.onRoomClosed();
      }
    } catch (error) {
      if (!isRoomClosedError(error)) {
        throw error;
      }
      this.listener.onRoomClosed();
    }
  }

  applyRoom({hostPresence, guestPresence}: Room): void {
    if (this.isStopped || !hostPresence || !guestPresence) {
      return;
    }
    this.snapshotCount += 1;
    this.listenerTimer.cancel();
    // Every heartbeat causes a snapshot, so the latest one is the server's current time.
    const serverTime = Math.max(
      hostPresence.heartbeatAt,
      guestPresence.heartbeatAt,
    );
    const isHost = this.context.conversation.ownerSpeaker === 'A';
    const partner = isHost ? guestPresence : hostPresence;
    const remainingMs = partner.heartbeatAt + HEARTBEAT_TIMEOUT_MS - serverTime;
    if (remainingMs <= 0) {
      this.reportAbsentPartner();
      return;
    }
    this.partnerTimer.restart(remainingMs);
    this.listener.onPartnerChange({
      partner: 'present',
      isPartnerSpeaking: partner.isSpeaking,
    });
  }

  /** During an outage nothing is known about the partner. The next heartbeat and snapshot resume. */
  pause(): void {
    this.heartbeatTimer.cancel();
    this.listenerTimer.cancel();
    this.partnerTimer.cancel();
  }

  stop(): void {
    this.isStopped = true;
    this.pause();
  }

  private reportAbsentPartner(): void {
    this.listener.onPartnerChange({
      partner: 'absent',
      isPartnerSpeaking: false,
    });
  }
}
