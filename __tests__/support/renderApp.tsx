import {act, render, screen, userEvent} from '@testing-library/react-native';
import App from '../../App';
import type {StaffAccount} from '../../app/types/account';
import {DEFAULT_SETTINGS, type Settings} from '../../app/types/settings';
import {createTestServices, type TestServices} from './createTestServices';
import {TEST_STAFF} from './testBackend';

export interface RenderAppOptions {
  services?: TestServices;
  /** Null launches the app signed out. */
  staff?: StaffAccount | null;
  settings?: Partial<Settings>;
}

/** Runs the timers that are due within `durationMs`, and the promises and renders that follow them. */
export function advanceTime(durationMs = 0): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(
  element: Parameters<typeof userEvent.press>[0],
): Promise<void> {
  await userEvent.press(element);
  await advanceTime();
}

export async function pressButton(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await pressElement(screen.getByRole(role, {name}));
}

/** Launches the whole app on fake timers, and returns once its first screen has loaded. */
export async function renderApp({
  services = createTestServices(),
  staff = TEST_STAFF,
  settings,
}: RenderAppOptions = {}): Promise<TestServices> {
  jest.useFakeTimers();
  if (staff) {
    await services.preferences.writeStaffAccount(staff);
    services.auth.currentUser.set({uid: staff.uid, email: staff.email});
    services.institutions.fetchProfile = async () => staff.profile;
  }
  if (settings) {
    await services.preferences.writeSettings({
      ...DEFAULT_SETTINGS,
      ...settings,
    });
  }
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}
