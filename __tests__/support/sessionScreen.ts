import {act, fireEvent, screen, within} from '@testing-library/react-native';
import type {Speaker} from '../../app/types/conversation';
import type {TestServices} from './createTestServices';
import {
  advanceTime,
  pressButton,
  renderApp,
  type RenderAppOptions,
} from './renderApp';

export async function openSession(
  options?: RenderAppOptions,
): Promise<TestServices> {
  const services = await renderApp(options);
  await pressButton('Start');
  return services;
}

export function getPane(speaker: Speaker) {
  return within(screen.getByTestId(`pane-${speaker}`));
}

export async function holdMic(speaker: Speaker): Promise<void> {
  fireEvent(screen.getByTestId(`mic-${speaker}`), 'pressIn');
  await advanceTime();
}

export async function releaseMic(speaker: Speaker): Promise<void> {
  fireEvent(screen.getByTestId(`mic-${speaker}`), 'pressOut');
  await advanceTime(1000);
}

export async function emitPartial(
  services: TestServices,
  text: string,
): Promise<void> {
  act(() => services.recognizer.emitResult(text));
  await advanceTime(100);
}

export async function speakSentence(
  services: TestServices,
  speaker: Speaker,
  text: string,
): Promise<void> {
  await holdMic(speaker);
  await emitPartial(services, text);
  await releaseMic(speaker);
}

export async function setNetworkConnected(
  services: TestServices,
  isConnected: boolean,
): Promise<void> {
  act(() => services.isNetworkConnected.set(isConnected));
  await advanceTime();
}
