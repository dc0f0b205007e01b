import type {Transcript} from '../types/history';

/** The part of a recording that belongs to one turn. */
export interface AudioClip {
  turnId: string;
  /** The turn's index in the transcript. */
  turnIndex: number;
  path: string;
  startMs: number;
  endMs: number;
  /** The total duration of the clips before this one. */
  timelineOffsetMs: number;
}

/** Returns a clip for each turn that can be played, in display order. */
export function listAudioClips({
  turns,
  missingAudioPaths,
}: Pick<Transcript, 'turns' | 'missingAudioPaths'>): AudioClip[] {
  const clips: AudioClip[] = [];
  let timelineOffsetMs = 0;
  turns.forEach((turn, turnIndex) => {
    const {audioPath: path, audioStartMs: startMs, audioEndMs: endMs} = turn;
    if (path && !missingAudioPaths.includes(path)) {
      clips.push({
        turnId: turn.id,
        turnIndex,
        path,
        startMs,
        endMs,
        timelineOffsetMs,
      });
      timelineOffsetMs += endMs - startMs;
    }
  });
  return clips;
}

/** Converts a position within the clip's recording to a position within all clips. */
export function getTimelinePosition(
  clip: AudioClip,
  positionMs: number,
): number {
  return clip.timelineOffsetMs + positionMs - clip.startMs;
}
