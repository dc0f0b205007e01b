import {createSelector} from '@reduxjs/toolkit';
import {GUEST_OWNER_ID} from '../types/conversation';
import type {SessionOptions} from '../types/session';
import type {DisplayLanguage} from '../types/settings';
import {getAllowedPair} from '../utils/languagePair';
import type {RootState} from './rootReducer';

export function selectOwnerId(state: RootState): string {
  return state.account.staff?.uid ?? GUEST_OWNER_ID;
}

export function selectProfile(state: RootState) {
  return state.account.staff?.profile ?? null;
}

export function selectDisplayLanguage({
  settings,
  device,
}: RootState): DisplayLanguage {
  return settings.appLanguage === 'system'
    ? device.systemDisplayLanguage
    : settings.appLanguage;
}

/** Null without a staff account. */
export const selectLanguagePair = createSelector(
  [selectProfile, (state: RootState) => state.settings.lastPair],
  (profile, lastPair) => profile && getAllowedPair(profile, lastPair),
);

/** The `Session` route's parameters for the current language pair. Null without a staff account. */
export const selectOnePhoneSessionOptions = createSelector(
  [selectProfile, selectLanguagePair],
  (profile, pair): SessionOptions | null =>
    profile &&
    pair && {
      langA: pair.mine,
      langB: pair.visitor,
      audioSaveAllowed: profile.audioSaveAllowed,
      room: null,
    },
);

/** Announcements wait while a mic is open, because the recognizer would transcribe them. */
export function selectCanAnnounce({device, session}: RootState): boolean {
  return device.isScreenReaderEnabled && session.mic === null;
}
