import type {DeviceServices} from '../../interfaces';

export type StorageDevice = Pick<
  DeviceServices,
  'keyValueStore' | 'fileSystem' | 'createUuid'
>;
