import {screen} from '@testing-library/react-native';
import * as partialBubble from '../../../app/components/session/PartialBubble';
import {pressButton} from '../../support/renderApp';
import {holdMic, openSession, speakSentence} from '../../support/sessionScreen';

afterEach(() => jest.restoreAllMocks());

test('a render error leads back to Home, where the conversation is recovered', async () => {
  const services = await openSession();
  await speakSentence(services, 'A', 'Good morning');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(partialBubble, 'PartialBubble').mockImplementation(() => {
    throw new Error('render failed');
  });

  await holdMic('A');
  await pressButton('Back to the start');

  expect(await screen.findByText(/Recovered session/)).toBeOnTheScreen();
});
