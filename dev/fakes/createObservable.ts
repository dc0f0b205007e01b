import type {ObservableValue} from '../../app/services/interfaces/device';

export interface MutableObservable<Value> extends ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
}

export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
