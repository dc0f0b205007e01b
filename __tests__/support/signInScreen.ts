import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from './renderApp';
import {TEST_PASSWORD, TEST_STAFF} from './testBackend';

export async function submitSignIn(
  email = TEST_STAFF.email,
  password = TEST_PASSWORD,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Institution e-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}
