// Stands in for the native side of a phone. All of the app's own code runs for real.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from './api';
import { resetLocation } from './location';
import { resetNotifications } from './notifications';
import { keychain } from './secure-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-location', () => jest.requireActual('./location'));
jest.mock('expo-task-manager', () => jest.requireActual('./location'));
jest.mock('expo-secure-store', () => jest.requireActual('./secure-store'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
}));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual<typeof import('expo-constants')>('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, easConfig: { projectId: 'sample-project' } },
  };
});

// Node has these and a phone does not, so whatever leans on one must fail here too.
for (const name of ['crypto', 'localStorage', 'sessionStorage', 'BroadcastChannel']) {
  Reflect.deleteProperty(globalThis, name);
}
for (const name of [
  'supportedValuesOf',
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

/** Never opens, so the app follows events over HTTP. */
class SilentSocket {
  close = jest.fn();
}

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.test';
Object.assign(globalThis, { fetch: api.fetch, WebSocket: SilentSocket });

const errors = jest.spyOn(console, 'error');

beforeEach(async () => {
  errors.mockClear();
  api.reset();
  keychain.clear();
  resetLocation();
  resetNotifications();
  await AsyncStorage.clear();
});

// The app survives a failed request and a crashed screen, so neither would fail a test by itself.
afterEach(() => {
  expect(api.faults).toEqual([]);
  expect(errors).not.toHaveBeenCalled();
});
