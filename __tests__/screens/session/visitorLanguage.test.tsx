import {act, screen} from '@testing-library/react-native';
import {BackendError} from '../../../app/services/interfaces/backend';
import type {TestServices} from '../../support/createTestServices';
import {advanceTime, pressElement} from '../../support/renderApp';
import {
  getPane,
  holdMic,
  openSession,
  releaseMic,
  setNetworkConnected,
  speakSentence,
} from '../../support/sessionScreen';

/** Has no letters, so every letter on the pane belongs to an interface string. */
const SENTENCE = '123';

async function goOffline(services: TestServices) {
  services.interpretation.warmUp.mockRejectedValue(
    new BackendError('unreachable'),
  );
  await setNetworkConnected(services, false);
}

const STATES: Record<string, (services: TestServices) => Promise<void>> = {
  'the opening notice': async () => {},
  'an open mic': () => holdMic('B'),
  'the staff speaking': () => holdMic('A'),
  'a subtitle': services => speakSentence(services, 'A', SENTENCE),
  'a reopened notice': () => pressElement(screen.getByTestId('notice-B')),
  reconnecting: goOffline,
  'a lost connection': async services => {
    await goOffline(services);
    await advanceTime(130_000);
  },
  'nothing heard': async () => {
    await holdMic('B');
    await releaseMic('B');
  },
  'a denied microphone': async services => {
    services.permissions.statuses.microphone = 'denied';
    act(() => services.isAppInForeground.set(true));
    await advanceTime();
  },
  'a failed translation': async services => {
    services.interpretation.translate.mockRejectedValue(
      new BackendError('providerFailed'),
    );
    await speakSentence(services, 'A', SENTENCE);
  },
  'the sentence check': async services => {
    await speakSentence(services, 'B', SENTENCE);
    await pressElement(getPane('B').getByText(new RegExp(SENTENCE)));
  },
};

function listPaneStrings(): string[] {
  return screen
    .getByTestId('pane-B')
    .findAll(node => typeof node.type === 'string')
    .flatMap(({children, props}) => [
      ...children,
      props.accessibilityLabel,
      props.accessibilityHint,
      props['aria-label'],
    ])
    .filter(value => typeof value === 'string');
}

describe.each(['ar', 'th', 'ko'])(
  'the pane of a visitor who reads %s',
  visitor => {
    test.each(Object.keys(STATES))(
      'has no Latin text in the state of %s',
      async state => {
        const services = await openSession({
          settings: {lastPair: {mine: 'en', visitor}},
        });
        services.interpretation.translate.mockResolvedValue(SENTENCE);

        await STATES[state](services);

        const text = listPaneStrings()
          .join(' ')
          .replace(/Maju|Google|Apple/g, '');
        expect(text).toMatch(/\p{L}/u);
        expect(text).not.toMatch(/[A-Za-z]/);
      },
    );
  },
);
