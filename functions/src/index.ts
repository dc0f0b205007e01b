import {projectID} from 'firebase-functions/params';
import {createDefaultHandlers, defineFunctions} from './defineFunctions';
import {createGoogleSpeechProvider} from './providers/googleSpeech';
import {createGoogleTranslationProvider} from './providers/googleTranslation';

/** The variable names the billed project when the functions run with a developer's credentials. */
function getProjectId(): string {
  return process.env.GOOGLE_CLOUD_QUOTA_PROJECT ?? projectID.value();
}

export const {
  translate,
  synthesize,
  createRoom,
  getRoomJoinOptions,
  joinRoom,
  sendRoomMessage,
  updateHeartbeat,
  closeRoom,
  expireRooms,
} = defineFunctions(
  createDefaultHandlers({
    translation: createGoogleTranslationProvider(getProjectId),
    speech: createGoogleSpeechProvider(),
  }),
);
