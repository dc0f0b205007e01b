import type {ConnectionStatus} from '../../types/session';
import {ignoreError} from '../../utils/promises';
import {Timer} from '../Timer';

const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000];
const MAX_BACKOFF_DELAY_MS = 10_000;
export const RECONNECT_TIMEOUT_MS = 120_000;

export interface ConnectionMonitorOptions {
  /** Resolves when the backend is reachable again. */
  probe(): Promise<void>;
  onStatusChange(status: ConnectionStatus): void;
}

/** Tracks outages and probes the backend with backoff until it answers. */
export class ConnectionMonitor {
  /** Increases with each reconnection. */
  private generation = 0;
  private status: ConnectionStatus = 'connected';
  private hasLink = true;
  private isDisposed = false;
  private stepIndex = 0;
  private activeProbe: Promise<void> | null = null;
  private readonly backoffTimer = new Timer(() => this.runBackoffStep());
  private readonly reconnectTimer = new Timer(() => this.setStatus('lost'));

  constructor(private readonly options: ConnectionMonitorOptions) {}

  /** The phone's report only triggers an earlier probe. It can be stale, so the probes do not depend on it. */
  setLink(hasLink: boolean): void {
    if (hasLink === this.hasLink) {
      return;
    }
    this.hasLink = hasLink;
    this.activeProbe = null;
    if (hasLink) {
      this.retry();
    } else {
      this.reportOutage();
    }
  }

  reportOutage(): void {
    if (this.status === 'connected') {
      this.setStatus('reconnecting');
    }
  }

  /** Call when a request is sent. The result reports its timeout, unless a reconnection has superseded it. */
  createOutageReporter(): () => void {
    const {generation} = this;
    return () => {
      if (generation === this.generation) {
        this.reportOutage();
      }
    };
  }

  /** Probes at once. After "lost" it also starts the backoff again. */
  retry(): void {
    if (this.status === 'lost') {
      this.setStatus('reconnecting');
    }
    if (this.status === 'reconnecting') {
      this.startProbe();
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelTimers();
  }

  private runBackoffStep(): void {
    this.stepIndex += 1;
    this.scheduleBackoffStep();
    this.startProbe();
  }

  private scheduleBackoffStep(): void {
    this.backoffTimer.restart(
      BACKOFF_DELAYS_MS[this.stepIndex] ?? MAX_BACKOFF_DELAY_MS,
    );
  }

  /** A second probe would reset the connection that the first is opening. */
  private async startProbe(): Promise<void> {
    if (this.activeProbe || this.isDisposed) {
      return;
    }
    const probe = this.options.probe();
    this.activeProbe = probe;
    const isReachable = await probe.then(() => true, ignoreError);
    if (this.activeProbe === probe) {
      this.activeProbe = null;
      if (isReachable) {
        this.generation += 1;
        this.setStatus('connected');
      }
    }
  }

  private setStatus(status: ConnectionStatus): void {
    if (this.isDisposed) {
      return;
    }
    this.status = status;
    this.cancelTimers();
    if (status === 'reconnecting') {
      this.stepIndex = 0;
      this.scheduleBackoffStep();
      this.reconnectTimer.restart(RECONNECT_TIMEOUT_MS);
    }
    this.options.onStatusChange(status);
  }

  private cancelTimers(): void {
    this.backoffTimer.cancel();
    this.reconnectTimer.cancel();
  }
}
