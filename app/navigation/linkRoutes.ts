import type {DeepLink} from '../types/deepLink';
import type {SessionOptions} from '../types/session';
import type {RootStackParamList} from './types';

type LinkRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** Returns the whole stack that `link` opens. `sessionOptions` is null without a staff account. */
export function getLinkRoutes(
  link: DeepLink,
  sessionOptions: SessionOptions | null,
): LinkRoute[] {
  const root: LinkRoute = {name: sessionOptions ? 'Home' : 'SignIn'};
  if (link.kind === 'room') {
    return [root, {name: 'JoinRoom', params: {code: link.code}}];
  }
  if (sessionOptions && link.kind === 'translate') {
    return [root, {name: 'Session', params: sessionOptions}];
  }
  if (sessionOptions && link.kind === 'join') {
    return [root, {name: 'JoinRoom'}];
  }
  return [root];
}
