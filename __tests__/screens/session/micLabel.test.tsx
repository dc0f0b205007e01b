import {screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {openSession} from '../../support/sessionScreen';

test('the mic label has no fixed line height, which makes iOS shrink it', async () => {
  await openSession();

  const label = within(screen.getByTestId('mic-A')).getByText('Hold to talk');

  expect(StyleSheet.flatten(label.props.style).lineHeight).toBeUndefined();
});
