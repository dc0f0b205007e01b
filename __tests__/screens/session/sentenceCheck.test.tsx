import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton, pressElement} from '../../support/renderApp';
import {emitPartial, openSession} from '../../support/sessionScreen';

test('a sentence cannot be edited while the recognizer may still correct it', async () => {
  const services = await openSession({settings: {micMode: 'toggle'}});
  await pressElement(screen.getByTestId('mic-A'));
  await emitPartial(services, 'fifty');
  await advanceTime(1000);

  await pressButton('fifty');

  expect(screen.getByRole('button', {name: 'Edit and resend'})).toBeDisabled();
});
