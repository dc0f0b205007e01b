import {hasVoice, isInputEnabled} from '../interpretation/sessionContext';
import type {MicMode} from '../types/settings';
import type {RootState} from './rootReducer';

/** A screen reader activates a button with a double tap, and cannot hold it. */
export function selectMicMode({device, settings}: RootState): MicMode {
  return device.isScreenReaderEnabled ? 'toggle' : settings.micMode;
}

/** False offline and in a closed room. */
export function selectIsInputEnabled(state: RootState): boolean {
  return isInputEnabled(state.session);
}

/** False while a mic is open, because the recognizer could still overwrite an edit. */
export function selectCanCompose(state: RootState): boolean {
  return selectIsInputEnabled(state) && state.session.mic === null;
}

export function selectHasVoice(state: RootState, languageTag: string): boolean {
  return hasVoice(state.session, languageTag);
}
