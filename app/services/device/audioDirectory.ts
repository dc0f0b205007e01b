import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

export const AUDIO_DIRECTORY = `${DocumentDirectoryPath}/audio`;

export function resolveAudioPath(relativePath: string): string {
  return `${AUDIO_DIRECTORY}/${relativePath}`;
}
