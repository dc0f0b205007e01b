import type {ReadAloudState} from '../../types/session';
import {ignoreError} from '../../utils/promises';
import type {SessionContext} from '../sessionContext';
import type {SpeechCache, Utterance} from './SpeechCache';

export interface ReadAloudRequest extends Utterance {
  /** The turn id for a sentence. */
  key: string;
}

interface QueueItem extends ReadAloudRequest {
  isAutomatic: boolean;
}

type PauseReason = 'mic' | 'background' | 'ended';

/** Reads texts aloud one at a time, and never while it is paused. */
export class PlaybackQueue {
  /** The first item is the one that is loading or playing. */
  private items: QueueItem[] = [];
  /** Identifies the attempt to play the first item. A superseded attempt stops. */
  private attempt: {item: QueueItem; isPlaying: boolean} | null = null;
  private readonly pauseReasons = new Set<PauseReason>();
  private playerRelease: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: SessionContext,
    private readonly speechCache: SpeechCache,
  ) {}

  /** Replaces whatever is queued. The key that is already loading or playing stops instead. */
  toggle(request: ReadAloudRequest): void {
    const {readAloud} = this.context.store.getState();
    const isActive =
      readAloud?.key === request.key && readAloud.status !== 'failed';
    this.stop();
    if (!isActive) {
      this.addItem({...request, isAutomatic: false});
    }
  }

  enqueueAutoRead(request: ReadAloudRequest): void {
    this.addItem({...request, isAutomatic: true});
  }

  stop(): void {
    this.removeItems(() => true);
  }

  removeKeys(keys: string[]): void {
    this.removeItems(item => keys.includes(item.key));
  }

  /** Drops the item that is playing and keeps those not yet heard. Resolves once the player is released. */
  pause(reason: PauseReason): Promise<void> {
    this.pauseReasons.add(reason);
    const playingItem = this.attempt?.isPlaying ? this.attempt.item : null;
    this.cancelAttempt();
    this.removeItems(item => item === playingItem);
    return this.playerRelease;
  }

  resume(reason: PauseReason): void {
    this.pauseReasons.delete(reason);
    this.advance();
  }

  private addItem(item: QueueItem): void {
    if (this.speechCache.hasVoice(item.language)) {
      this.speechCache.prefetch(item);
      this.items.push(item);
      this.advance();
    }
  }

  private removeItems(isRemoved: (item: QueueItem) => boolean): void {
    const {readAloud} = this.context.store.getState();
    const shownItem = this.items.find(item => item.key === readAloud?.key);
    if (this.attempt && isRemoved(this.attempt.item)) {
      this.cancelAttempt();
    }
    if (shownItem && isRemoved(shownItem)) {
      this.setState(null);
    }
    this.items = this.items.filter(item => !isRemoved(item));
    this.advance();
  }

  private cancelAttempt(): void {
    if (this.attempt?.isPlaying) {
      this.playerRelease = this.context.services.player
        .stop()
        .catch(ignoreError);
    }
    if (this.attempt) {
      this.attempt = null;
      this.setState(null);
    }
  }

  private advance(): void {
    if (this.attempt) {
      return;
    }
    const isAutoReadEnabled = this.context.store.isAutoReadEnabled();
    this.items = this.items.filter(
      item => isAutoReadEnabled || !item.isAutomatic,
    );
    const [item] = this.items;
    if (item && this.pauseReasons.size === 0) {
      this.playItem(item);
    } else if (item && !item.isAutomatic) {
      // The user's tap gets a response while it waits for the mic to close.
      this.setState({key: item.key, status: 'loading'});
    }
  }

  private async playItem(item: QueueItem): Promise<void> {
    const attempt = {item, isPlaying: false};
    this.attempt = attempt;
    this.setState({key: item.key, status: 'loading'});
    let finalState: ReadAloudState | null = null;
    try {
      const paths = await this.speechCache.load(item);
      await this.playerRelease;
      for (const path of paths) {
        if (this.attempt === attempt) {
          attempt.isPlaying = true;
          this.setState({key: item.key, status: 'playing'});
          await this.context.services.player.play({path});
        }
      }
    } catch {
      // The file may be the cause, so a retry downloads it again.
      this.speechCache.evict(item);
      if (this.speechCache.hasVoice(item.language)) {
        finalState = {key: item.key, status: 'failed'};
      }
    }
    if (this.attempt === attempt) {
      this.attempt = null;
      this.items.shift();
      this.setState(finalState);
      this.advance();
    }
  }

  private setState(readAloud: ReadAloudState | null): void {
    this.context.store.updateStatus({readAloud});
  }
}
