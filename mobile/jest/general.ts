import { createNetwork } from '../src/services/network';
import { views } from '../src/services/phone/general/views';
import type { GeneralServices, LocalStorage } from '../src/services/types/general';

function memoryStorage(): LocalStorage {
  const entries = new Map<string, Uint8Array<ArrayBuffer>>();
  return {
    get: async (key) => entries.get(key),
    set: async (key, value) => void entries.set(key, value.slice()),
    delete: async (key) => void entries.delete(key),
    keys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort(),
    clear: async () => entries.clear(),
  };
}

const spy = () => jest.fn(async () => undefined);

export function generalServices(): GeneralServices {
  return {
    device: 'phone',
    serverUrl: 'https://glassine.test',
    storage: memoryStorage(),
    network: createNetwork((report) => report({ online: true, wifi: true })),
    updater: { update: spy(), claimUnasked: () => false },
    copyText: jest.fn(async (text) => void (await text)),
    shareText: jest.fn(async () => true),
    openUrl: spy(),
    openSettings: spy(),
    takeBack: null,
    warnBeforeLeaving: null,
    haptic: jest.fn(),
    applyAppearance: jest.fn(),
    views,
  };
}
