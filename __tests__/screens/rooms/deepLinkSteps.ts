import {act, screen} from '@testing-library/react-native';
import type {TestServices} from '../../support/createTestServices';
import {
  advanceTime,
  renderApp,
  type RenderAppOptions,
} from '../../support/renderApp';

export async function openLink(services: TestServices, url: string) {
  act(() => services.deepLinks.openUrl(url));
  await advanceTime();
}

export async function openWarmLink(url: string, options?: RenderAppOptions) {
  const services = await renderApp(options);
  await openLink(services, url);
  return services;
}

export function expectHome() {
  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
}
