/** Holds one directory of recordings per conversation. Relative to the audio directory. */
export const RECORDINGS_DIRECTORY = 'recordings';

/** Holds the running session's read-aloud audio. Relative to the audio directory. */
export const SPEECH_CACHE_DIRECTORY = 'speech';
