import type {Speaker} from '../types/conversation';
import {getListenerLanguage, getOtherSpeaker} from '../utils/speakers';
import type {ConnectionMonitor} from './connection/ConnectionMonitor';
import {PlaybackQueue} from './playback/PlaybackQueue';
import {SpeechCache} from './playback/SpeechCache';
import {RoomChannel} from './room/RoomChannel';
import {isLocalSpeaker, type SessionContext} from './sessionContext';
import {MicController} from './speech/MicController';
import {MicPress} from './speech/MicPress';
import {RecordingController} from './speech/RecordingController';
import type {
  Prefetcher,
  PrefetcherOptions,
} from './turns/TranslationPrefetcher';
import {Translator} from './turns/Translator';
import {TurnLog} from './turns/TurnLog';
import {TurnPipeline} from './turns/TurnPipeline';
import {TurnWriter} from './turns/TurnWriter';

export type PrefetcherFactory = (options: PrefetcherOptions) => Prefetcher;

/** Wires the parts of a session to each other. It starts none of them. */
export function createSessionParts(
  context: SessionContext,
  connection: ConnectionMonitor,
  createPrefetcher: PrefetcherFactory,
) {
  const {conversation, store} = context;

  const isAutoRead = (speaker: Speaker) =>
    store.isAutoReadEnabled() &&
    isLocalSpeaker(conversation, getOtherSpeaker(speaker));
  const createUtterance = (speaker: Speaker, text: string) => ({
    text,
    language: getListenerLanguage(conversation, speaker),
  });

  const speechCache = new SpeechCache(context);
  const playback = new PlaybackQueue(context, speechCache);

  const writer = new TurnWriter(context);
  const log = new TurnLog(context, writer, {
    onTurnsRevised: turnIds => playback.removeKeys(turnIds),
    onTurnTranslated({id, speaker}, text) {
      if (isAutoRead(speaker)) {
        playback.enqueueAutoRead({key: id, ...createUtterance(speaker, text)});
      }
    },
  });

  const room: RoomChannel | null = conversation.roomId
    ? new RoomChannel(context, {
        roomId: conversation.roomId,
        log,
        flushWrites: () => writer.flush(),
        onOutage: () => connection.reportOutage(),
        onClosed: () => mic.closeMic(),
      })
    : null;

  const translator = new Translator(context);
  const pipeline = new TurnPipeline(log, translator, version => {
    if (isLocalSpeaker(conversation, version.turn.speaker)) {
      room?.sendTurn(version);
    }
  });
  const prefetcher = createPrefetcher({
    translator,
    onStableTranslation(speaker, text) {
      if (isAutoRead(speaker)) {
        speechCache.prefetch(createUtterance(speaker, text));
      }
    },
  });

  const recording = new RecordingController(context);
  const mic: MicController = new MicController(context, {
    recording,
    createPress: request =>
      new MicPress(context, pipeline, prefetcher, request),
    onOpening() {
      room?.setSpeaking(true);
      return playback.pause('mic');
    },
    onClosed() {
      room?.setSpeaking(false);
      playback.resume('mic');
    },
  });

  return {log, mic, pipeline, playback, recording, room, speechCache, writer};
}

export type SessionParts = ReturnType<typeof createSessionParts>;
