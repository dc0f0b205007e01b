import type {ComponentType} from 'react';
import type {PermissionName, PermissionStatus} from '../../types/permission';

export type Unsubscribe = () => void;

/** Calls `listener` with the current value, possibly asynchronously, and again on each change. */
export interface ObservableValue<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** The subset of a named AsyncStorage store that the app uses. `setMany` and `removeMany` are each atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

export interface ScreenReader {
  isEnabled: ObservableValue<boolean>;
  /** Queues `text` for the screen reader's voice of `languageTag`. */
  announce(text: string, languageTag: string): void;
}

export interface DeepLinks {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface QrScannerProps {
  isActive: boolean;
  /** Called for every frame that contains a QR code. */
  onScan(text: string): void;
  /** Called when the phone has no back camera, or the camera fails. */
  onUnavailable(): void;
}

/** A camera preview that fills its parent. It requires the camera permission. */
export type QrScanner = ComponentType<QrScannerProps>;
