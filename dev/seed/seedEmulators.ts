import {
  ACCOUNTS,
  DEV_PASSWORD,
  INSTITUTIONS,
  type SeedAccount,
} from './accounts';
import {getAdmin} from './admin';

export async function seedEmulators(): Promise<void> {
  const {auth, firestore} = getAdmin();
  await Promise.all([
    ...Object.values<SeedAccount>(ACCOUNTS).map(({uid, email, isDisabled}) =>
      auth.createUser({
        uid,
        email,
        password: DEV_PASSWORD,
        disabled: isDisabled,
      }),
    ),
    ...Object.entries(INSTITUTIONS).map(([id, record]) =>
      firestore.doc(`institutions/${id}`).set(record),
    ),
  ]);
}
