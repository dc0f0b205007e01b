import type {ReadAloudRequest} from '../../interpretation/playback/PlaybackQueue';
import type {EndSummary, Session} from '../../interpretation/Session';
import {isLocalSpeaker} from '../../interpretation/sessionContext';
import type {Conversation, EndChoice, Speaker} from '../../types/conversation';
import type {RecordingStatus, SessionOptions} from '../../types/session';
import type {RootState} from '../rootReducer';
import {selectOwnerId} from '../selectors';
import {selectMicMode} from '../sessionSelectors';
import {sessionCleared, sessionStarted} from '../slices/sessionSlice';
import type {AppThunk} from '../thunkTypes';
import {createSessionStore} from './createSessionStore';

/** Creates the thunk of a control, which does nothing once the session is ending. */
function createControlThunk(
  run: (session: Session, state: RootState) => void,
): AppThunk {
  return (_dispatch, getState, {sessionHolder: {session}}) => {
    if (session && !session.isEnding) {
      run(session, getState());
    }
  };
}

/** Creates a thunk that rejects when no session is running. */
function createRequestThunk<Result>(
  run: (session: Session) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, {sessionHolder: {session}}) => {
    if (!session) {
      throw new Error('no session is running');
    }
    return run(session);
  };
}

/** Creates a thunk that clears the state once `stop` has succeeded. */
function createStopThunk(
  stop: (session: Session) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {sessionHolder}) => {
    const {session} = sessionHolder;
    if (!session) {
      return;
    }
    await stop(session);
    if (sessionHolder.session === session) {
      sessionHolder.session = null;
      dispatch(sessionCleared());
    }
  };
}

/** Does nothing while a session is running, so that no caller can discard a conversation. */
export function startSession(options: SessionOptions): AppThunk {
  return (dispatch, getState, {services, sessionHolder}) => {
    if (sessionHolder.session && !sessionHolder.session.isSuspended) {
      return;
    }
    const {langA, langB, audioSaveAllowed, room} = options;
    const conversation: Conversation = {
      id: services.createUuid(),
      ownerId: selectOwnerId(getState()),
      startedAt: Date.now(),
      endedAt: null,
      mode: room ? 'room' : 'single',
      langA,
      langB,
      status: 'inProgress',
      hasAudio: false,
      title: null,
      roomId: room?.id ?? null,
      ownerSpeaker: room?.localSpeaker ?? 'A',
    };
    const canRecord = audioSaveAllowed && services.recognizer.canRecord();
    const getRecordingStatus = (speaker: Speaker): RecordingStatus =>
      canRecord && isLocalSpeaker(conversation, speaker)
        ? 'recording'
        : 'unavailable';

    dispatch(
      sessionStarted({
        conversation,
        recording: {A: getRecordingStatus('A'), B: getRecordingStatus('B')},
        room: room && {
          partner: 'present',
          isPartnerSpeaking: false,
          mayBeMissingTurns: false,
        },
      }),
    );
    const store = createSessionStore(conversation.id, dispatch, getState);
    sessionHolder.startSession({conversation, services, store});
  };
}

/** Call on press-in in hold mode, and on each tap in toggle mode. */
export function pressMic(speaker: Speaker): AppThunk {
  return createControlThunk(({parts, isPreparingEnd}, state) => {
    // The mic would stay open behind the End sheet.
    if (!isPreparingEnd) {
      parts.mic.pressMic({speaker, mode: selectMicMode(state)});
    }
  });
}

/** Call on press-out. It does not close a toggled mic. */
export function releaseMic(speaker: Speaker): AppThunk {
  return createControlThunk(({parts}) => parts.mic.releaseMic(speaker));
}

export function dismissMicProblem(speaker: Speaker): AppThunk {
  return createControlThunk(({parts}) => parts.mic.setProblem(speaker, null));
}

/** Blank text makes no turn, and text above `MAX_TEXT_LENGTH` makes several. */
export function sendTypedText(speaker: Speaker, text: string): AppThunk {
  return createControlThunk(({parts}) => {
    parts.mic.setProblem(speaker, null);
    parts.pipeline.submitSentence({
      speaker,
      text,
      audio: null,
      replacedTurnIds: [],
    });
  });
}

/** Blank or unchanged text leaves the turn as it is, and so does an edit of the room partner's turn. */
export function editTurn(turnId: string, text: string): AppThunk {
  return createControlThunk(({parts}, {session: {conversation, turns}}) => {
    const turn = turns.entities[turnId];
    if (conversation && turn && isLocalSpeaker(conversation, turn.speaker)) {
      parts.pipeline.editTurn(turn, text);
    }
  });
}

export function retryTranslation(turnId: string): AppThunk {
  return createControlThunk(({parts}) =>
    parts.pipeline.retryTranslation(turnId),
  );
}

/** Translates the turn's translation back into its speaker's language. */
export function translateBack(turnId: string): AppThunk<Promise<string>> {
  return createRequestThunk(({parts}) => parts.pipeline.translateBack(turnId));
}

/** Stops instead when `request.key` is already loading or playing. */
export function readAloud(request: ReadAloudRequest): AppThunk {
  return createControlThunk(({parts}) => parts.playback.toggle(request));
}

export function stopReadAloud(): AppThunk {
  return createControlThunk(({parts}) => parts.playback.stop());
}

/** Declining closes the speaker's mic and deletes their recordings. Resolves to false when the deletion must wait for End. */
export function setRecordingDeclined(
  speaker: Speaker,
  isDeclined: boolean,
): AppThunk<Promise<boolean>> {
  return createRequestThunk(session =>
    session.setRecordingDeclined(speaker, isDeclined).then(
      () => true,
      () => false,
    ),
  );
}

/** Applies the staff's own institution's policy, which does not govern a room that they joined as a guest. */
export function disableRecording(): AppThunk {
  return createControlThunk((session, state) => {
    if (state.session.conversation?.ownerSpeaker === 'A') {
      session.disableRecording();
    }
  });
}

export function retryConnection(): AppThunk {
  return createControlThunk(({connection}) => connection.retry());
}

/** Finishes the sentence in progress. The session may continue afterwards. Rejects when storage is unreadable. */
export function prepareSessionEnd(): AppThunk<Promise<EndSummary>> {
  return createRequestThunk(session => session.prepareEnd());
}

/** Rejects, and leaves the session running, when storage fails. */
export function endSession(choice: EndChoice): AppThunk<Promise<void>> {
  return createStopThunk(session => session.end(choice));
}

/** Stops the session and leaves its conversation `inProgress`, to be recovered. */
export function suspendSession(): AppThunk<Promise<void>> {
  return createStopThunk(session => session.suspend());
}
