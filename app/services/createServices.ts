import type {BackendServices, DeviceServices, Services} from './interfaces';
import {createConversationRepository} from './storage/conversationRepository';
import {createPreferenceRepository} from './storage/preferenceRepository';

export function createServices(
  device: DeviceServices,
  backend: BackendServices,
): Services {
  return {
    ...device,
    ...backend,
    conversations: createConversationRepository(device),
    preferences: createPreferenceRepository(device.keyValueStore),
  };
}
