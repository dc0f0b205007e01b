import {InstitutionRecordError} from '../../../contract/institution';
import {getErrorReason} from '../../services/interfaces/backend';
import type {AccountProblem, StaffAccount} from '../../types/account';
import {
  accountProblemChanged,
  signedOut,
  staffAccountLoaded,
} from '../slices/accountSlice';
import type {AppThunk} from '../thunkTypes';
import {disableRecording, suspendSession} from './sessionThunks';

function toAccountProblem(error: unknown): AccountProblem {
  if (error instanceof InstitutionRecordError) {
    return error.problem;
  }
  const reason = getErrorReason(error);
  switch (reason) {
    case 'invalidCredentials':
    case 'accountInactive':
    case 'multipleInstitutions':
    case 'rateLimited':
    case 'unreachable':
      return {kind: reason};
    default:
      return {kind: 'unknown'};
  }
}

export function signIn(
  email: string,
  password: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const {auth, institutions, preferences} = services;
    dispatch(accountProblemChanged(null));
    let uid: string | undefined;
    try {
      uid = (await auth.signInWithPassword(email, password)).uid;
      const account: StaffAccount = {
        uid,
        email,
        profile: await institutions.fetchProfile(uid),
      };
      await preferences.writeStaffAccount(account);
      dispatch(staffAccountLoaded(account));
    } catch (error) {
      // Without `uid`, the current user is at most a guest, whose room membership depends on it.
      if (uid) {
        await auth.signOut();
      }
      dispatch(signedOut(toAccountProblem(error)));
    }
  };
}

/** Keeps a running conversation as `inProgress`, then signs out. `problem` is shown on Sign-in. */
export function signOut(
  problem: AccountProblem | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    await dispatch(suspendSession());
    dispatch(signedOut(problem));
    await Promise.allSettled([
      services.preferences.removeStaffAccount(),
      services.auth.signOut(),
    ]);
  };
}

/** Refreshes the token and the profile. Only the backend's refusal signs out; an outage does not. */
export function verifyAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const {staff} = getState().account;
    if (!staff) {
      return;
    }
    const isStillSignedIn = () => getState().account.staff?.uid === staff.uid;
    try {
      await services.auth.refreshToken();
      const account = {
        ...staff,
        profile: await services.institutions.fetchProfile(staff.uid),
      };
      if (isStillSignedIn()) {
        dispatch(staffAccountLoaded(account));
        if (!account.profile.audioSaveAllowed) {
          dispatch(disableRecording());
        }
        await services.preferences.writeStaffAccount(account);
      }
    } catch (error) {
      if (!isStillSignedIn()) {
        return;
      }
      const problem = toAccountProblem(error);
      if (
        problem.kind === 'accountInactive' ||
        problem.kind === 'multipleInstitutions'
      ) {
        await dispatch(signOut(problem));
      } else if (error instanceof InstitutionRecordError) {
        dispatch(accountProblemChanged(problem));
      }
    }
  };
}
