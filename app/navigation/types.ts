import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Speaker} from '../types/conversation';
import type {JoinableRoom} from '../types/rooms';
import type {SessionOptions} from '../types/session';

export type RootStackParamList = {
  SignIn: undefined;
  Home: undefined;
  Settings: undefined;
  Session: SessionOptions;
  /** With `turnId`, edits that turn. With `canChooseSpeaker`, `speaker` is only preselected. */
  Compose: {speaker: Speaker; turnId?: string; canChooseSpeaker?: boolean};
  History: undefined;
  HistoryDetail: {conversationId: string; turnId?: string};
  HostRoom: undefined;
  JoinRoom: {code?: string} | undefined;
  GuestLanguage: JoinableRoom;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
