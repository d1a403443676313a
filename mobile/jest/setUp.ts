import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { timeoutManager } from '@tanstack/react-query';

// Stand-ins for native code, which cannot load in Node.
require('react-native-reanimated').setUpTests();
require('./viewerNative');
require('react-native').NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
};
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-blurhash', () => ({ Blurhash: 'Blurhash' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-glass-effect', () => ({
  GlassView: 'GlassView',
  isLiquidGlassAvailable: () => require('react-native').Platform.OS === 'ios',
}));

// FlashList's own jestSetup leaves the list undefined in 2.0.2, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// React Query's cache timers run for minutes, and must not keep Jest alive.
const unheld = (timer: any) => timer.unref?.() ?? timer;
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => unheld(setTimeout(callback, delay)),
  setInterval: (callback, delay) => unheld(setInterval(callback, delay)),
  clearTimeout: (timer: any) => clearTimeout(timer),
  clearInterval: (timer: any) => clearInterval(timer),
});

globalThis.fetch = () => Promise.reject(new TypeError('There is no network here'));
globalThis.requestIdleCallback = require('node:timers').setImmediate;

configure({ asyncUtilTimeout: 60_000 });

// The library's own clean-up first lets timers run, outside `act` and with the screen still there.
afterEach(cleanupAsync);
afterEach(() => require('@react-native-async-storage/async-storage').clear());
