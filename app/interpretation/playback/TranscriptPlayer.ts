import type {AudioPlayer} from '../../services/interfaces/audio';
import type {Unsubscribe} from '../../services/interfaces/device';
import type {AudioClip} from '../../utils/audioClips';

export interface TranscriptPlayback {
  /** The clip that is playing or paused. */
  clip: AudioClip | null;
  /** Within the recording of `clip`. */
  positionMs: number;
  isPlaying: boolean;
  /** True when the following clips play after `clip`. */
  isContinuous: boolean;
  failedTurnIds: string[];
}

const IDLE = {clip: null, positionMs: 0, isPlaying: false, isContinuous: false};

/** Plays the recordings of a saved conversation, one turn or all in order. */
export class TranscriptPlayer {
  private state: TranscriptPlayback = {...IDLE, failedTurnIds: []};
  private readonly listeners = new Set<() => void>();
  /** Incremented by every play and pause, so that the events of an earlier play are ignored. */
  private playId = 0;

  constructor(
    private readonly player: AudioPlayer,
    readonly clips: AudioClip[],
  ) {}

  getState = (): TranscriptPlayback => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Pauses or resumes the current clip. Another clip plays from its start. */
  toggleClip(clip: AudioClip): void {
    const {clip: current, positionMs, isPlaying, isContinuous} = this.state;
    if (clip !== current) {
      this.playClip(clip, clip.startMs, isPlaying && isContinuous);
    } else if (isPlaying) {
      this.pause();
    } else {
      this.playClip(clip, positionMs, isContinuous);
    }
  }

  /** Pauses, or plays to the end from the paused position or the first clip. */
  toggleAll(): void {
    const {clip, positionMs, isPlaying} = this.state;
    if (isPlaying) {
      this.pause();
    } else if (clip) {
      this.playClip(clip, positionMs, true);
    } else {
      this.playClip(this.clips[0], this.clips[0].startMs, true);
    }
  }

  /** Leaves the shared player alone unless this conversation is using it. */
  pause(): void {
    if (this.state.isPlaying) {
      this.playId++;
      this.updateState({isPlaying: false});
      this.player.stop();
    }
  }

  private async playClip(
    clip: AudioClip,
    startMs: number,
    isContinuous: boolean,
  ): Promise<void> {
    const playId = ++this.playId;
    const failedTurnIds = this.state.failedTurnIds.filter(
      id => id !== clip.turnId,
    );
    this.updateState({
      clip,
      positionMs: startMs,
      isPlaying: true,
      isContinuous,
      failedTurnIds,
    });

    const outcome = await this.player
      .play({
        path: clip.path,
        startMs,
        endMs: clip.endMs,
        onProgress: positionMs => {
          if (playId === this.playId) {
            this.updateState({positionMs});
          }
        },
      })
      .catch(() => 'failed' as const);
    if (playId !== this.playId) {
      return;
    }
    if (outcome === 'stopped') {
      this.updateState({isPlaying: false});
      return;
    }
    if (outcome === 'failed') {
      this.updateState({failedTurnIds: [...failedTurnIds, clip.turnId]});
    }
    const nextClip = isContinuous && this.clips[this.clips.indexOf(clip) + 1];
    if (nextClip) {
      this.playClip(nextClip, nextClip.startMs, true);
    } else {
      this.updateState(IDLE);
    }
  }

  private updateState(changes: Partial<TranscriptPlayback>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }
}
