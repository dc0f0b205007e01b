import type {ObservableValue} from '../../app/services/interfaces/device';
import {DIALOGUES} from '../seed/dialogues';
import {createObservable} from './createObservable';
import type {DeviceState} from './devControls';

const DEFAULT_STATE: DeviceState = {
  network: 'connected',
  permissions: {microphone: 'granted', camera: 'granted'},
  hasCamera: true,
  canRecord: true,
  isScreenReaderEnabled: false,
  isAppInForeground: true,
  freeBytes: 32_000_000_000,
  preferredLanguageTags: [...navigator.languages],
  fontScale: 1,
  dialogueId: DIALOGUES[0].id,
};

export function createDeviceStateStore(storageKey: string) {
  const state = createObservable<DeviceState>({
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
    isAppInForeground: true,
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    update(changes: Partial<DeviceState>): void {
      const nextState = {...state.get(), ...changes};
      localStorage.setItem(storageKey, JSON.stringify(nextState));
      state.set(nextState);
    },
    /** The result notifies its listeners only when the selected value changes. */
    select<Value>(
      selector: (current: DeviceState) => Value,
    ): ObservableValue<Value> {
      const selection = createObservable(selector(state.get()));
      state.subscribe(current => {
        if (selector(current) !== selection.get()) {
          selection.set(selector(current));
        }
      });
      return selection;
    },
  };
}

export type DeviceStateStore = ReturnType<typeof createDeviceStateStore>;
