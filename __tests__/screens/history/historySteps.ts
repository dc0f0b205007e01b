import {fireEvent, screen, within} from '@testing-library/react-native';
import {createTestServices} from '../../support/createTestServices';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../../support/renderApp';
import {TEST_STAFF} from '../../support/testBackend';
import {
  type ConversationOptions,
  createTestRepository,
  STARTED_AT,
} from '../../support/testConversations';

export const HOUR_MS = 3_600_000;

/** Stores conversations of the test staff member, an hour apart and newest first. */
export async function storeConversations(
  saved: ConversationOptions[],
  unfinished: ConversationOptions[] = [],
) {
  const seed = createTestRepository();
  const ownerId = TEST_STAFF.uid;
  for (const [index, options] of saved.entries()) {
    const startedAt = STARTED_AT - index * HOUR_MS;
    await seed.storeSaved({
      id: `saved-${index}`,
      ownerId,
      startedAt,
      ...options,
    });
  }
  for (const [index, options] of unfinished.entries()) {
    await seed.storeUnfinished({
      id: `unfinished-${index}`,
      ownerId,
      ...options,
    });
  }
  return seed;
}

type Seed = Awaited<ReturnType<typeof storeConversations>>;

export function launchApp({device}: Seed, options?: RenderAppOptions) {
  const services = createTestServices({storage: device});
  return renderApp({services, ...options});
}

/** Opens History an hour after the newest conversation started. */
export async function openHistory(seed: Seed) {
  const services = await launchApp(seed);
  jest.setSystemTime(STARTED_AT + HOUR_MS);
  await pressButton(/History/);
  return services;
}

export function getRows() {
  return screen.queryAllByTestId('history-row');
}

export async function openRow(index = 0): Promise<void> {
  await pressElement(getRows()[index]);
}

export async function openConversation(options: ConversationOptions = {}) {
  const services = await openHistory(await storeConversations([options]));
  await openRow();
  return services;
}

export function getTurn(turnNumber: number) {
  return within(screen.getAllByTestId('history-turn')[turnNumber - 1]);
}

export async function searchFor(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search conversations'), text);
  await advanceTime();
}

/** Presses the last button of that name, which is the sheet's when the screen has one too. */
export async function confirmWith(name: string): Promise<void> {
  const buttons = screen.getAllByRole('button', {name});
  await pressElement(buttons[buttons.length - 1]);
}

export function failNextCall<Name extends string>(
  target: Record<Name, (...args: never[]) => Promise<unknown>>,
  name: Name,
): void {
  const original = target[name];
  target[name] = async () => {
    target[name] = original;
    throw new Error(`${name} failed`);
  };
}
