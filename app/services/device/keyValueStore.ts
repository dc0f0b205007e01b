import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from '../interfaces/device';

/** A named store is transactional. AsyncStorage's default export is capped at 6 MB on Android. */
export function createKeyValueStore(databaseName: string): KeyValueStore {
  return createAsyncStorage(databaseName);
}
