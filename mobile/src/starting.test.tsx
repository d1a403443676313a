import { MARKER_STORAGE_KEY } from '@glassine/core/activity/ownerMarker';
import { registerDevice } from '@glassine/core/api/contracts/notifications';
import { HOUR, systemClock } from '@glassine/core/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import * as ExpoLinking from 'expo-linking';
import * as Authentication from 'expo-local-authentication';
import * as WebBrowser from 'expo-web-browser';
import { AppState, Linking, Platform } from 'react-native';
import { keychain } from '../jest/keychainNative';
import { deliverPush, endProcess, tapNotification, tray } from '../jest/notificationsNative';
import { forkServer, transport } from '../jest/realServer';
import { testServices } from '../jest/services';
import { press } from '../jest/sharing';
import { App } from './App';
import { createNetwork } from './services/network';
import { accountsServices } from './services/phone/accounts/accountsServices';
import { keyStore } from './services/phone/accounts/keyStore';
import { openUrl } from './services/phone/general/openUrl';
import { createPhonePush } from './services/phone/notifications/push';

jest.mock('expo-notifications', () => require('../jest/notificationsNative').notifications);
jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () => require('../jest/keychainNative').keychain,
);
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-linking');
jest.mock('expo-web-browser');
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo-crypto/build/ExpoCrypto', () => require('../jest/cryptoNative').expoCrypto);
jest.mock('react-native-libsodium', () => jest.requireActual('libsodium-wrappers'));
jest.mock('@glassine/core/uploads/sending/transfer', () => ({
  bufferTransfer: require('../jest/realServer').bufferTransfer,
}));

const isIos = Platform.OS === 'ios';
const UNLOCK = isIos ? 'Unlock with Face ID' : 'Unlock with biometrics';
const GALLERY = 'Dolomites campaign';
const prompt = jest.mocked(Authentication.authenticateAsync);

/** Takes over a mocked `addEventListener`, and gives the function that tells its listeners. */
function eventsOf(addEventListener: unknown) {
  const listeners = new Set<(event: unknown) => void>();
  (addEventListener as jest.Mock).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event: unknown) => act(async () => [...listeners].forEach((tell) => tell(event)));
}

const tellState = eventsOf(AppState.addEventListener);
const tellLink = eventsOf(ExpoLinking.addEventListener);
const moveTo = (state: 'active' | 'background') => tellState((AppState.currentState = state));

let server: any;
let storage: any;
let answered: string[];
let browsed: string[];

beforeAll(async () => {
  server = await forkServer('startingProcess.ts');
  const { SecurityLevel, AuthenticationType, ...biometrics } = jest.mocked(Authentication);
  biometrics.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  biometrics.supportedAuthenticationTypesAsync.mockResolvedValue([
    AuthenticationType.FACIAL_RECOGNITION,
  ]);
  const browsers = jest.mocked(WebBrowser);
  browsers.getCustomTabsSupportingBrowsersAsync.mockResolvedValue({
    browserPackages: ['org.mozilla.firefox'],
    servicePackages: [],
  });
  browsers.openBrowserAsync.mockImplementation(async (url, options): Promise<any> => {
    // Android gives an intent with no package to the app that claims its address.
    if (isIos || options?.browserPackage) browsed.push(url);
  });
  jest.mocked(Linking.openURL).mockImplementation(async (url) => browsed.push(url));
});
afterAll(() => server.stop());

beforeEach(async () => {
  [storage, answered, browsed] = [testServices().storage, [], []];
  tray.clear();
  AppState.currentState = 'active';
  prompt.mockReset().mockResolvedValue({ success: true });
  const session = await server.keyStore.loadSession();
  await keyStore.saveSession(session);
  await keyStore.save(session, await server.keyStore.release(session.userId), 'faceId');
});

/** A cold start, on the phone's own keychain, cipher, notifications and browser. */
function launch({ online = true, ...others } = {}) {
  endProcess();
  const network = createNetwork((report) => report({ online, wifi: online }));
  const overNetwork = (send: any) => async (sent: any) => {
    if (!online) throw new Error('No signal');
    return send(sent).finally(() => answered.push(`${sent.method} ${new URL(sent.url).pathname}`));
  };
  const services = testServices({
    ...accountsServices({ network } as never),
    serverUrl: server.serverUrl,
    storage,
    network,
    openUrl,
    push: createPhonePush(),
    transport: {
      text: overNetwork(transport.text),
      bytes: overNetwork(transport.bytes),
      isOnline: () => online,
    },
    ...others,
  });
  render(<App services={services} />);
}

/** Runs the app until the server has its push token, and the phone its lists and marker. */
async function firstRun() {
  launch();
  await screen.findAllByText(GALLERY);
  await waitFor(async () => {
    expect(answered).toContain(`${registerDevice.method} ${registerDevice.path}`);
    expect(String(await storage.keys('vault/rows/'))).toContain('manifest');
    expect(await AsyncStorage.getItem(MARKER_STORAGE_KEY)).not.toBeNull();
  });
}

test('a push that is tapped from a cold start opens its gallery’s activity, once unlocked', async () => {
  await firstRun();
  screen.unmount();
  await moveTo('background');
  const push = await server.report('heartPush');
  await deliverPush(push);

  tapNotification(push.tag);
  await moveTo('active');
  prompt.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  launch();
  await waitFor(() => expect(prompt).toHaveBeenCalledTimes(2));
  await press(UNLOCK);

  await screen.findByRole('tab', { name: /^Activity/, selected: true });
  await screen.findAllByText(/Ana/);
});

test('a warning shows with the app in front, and outlasts a badge of 0', async () => {
  await firstRun();
  const push = await server.report('warningPush');
  await act(() => deliverPush(push));
  await createPhonePush().setBadge(0);
  expect(tray.get(push.tag).request.content.title).toMatch(/will be erased/);
});

test('offline, three failed prompts offer the passcode, which opens what the phone last saw', async () => {
  await firstRun();
  screen.unmount();

  prompt.mockClear().mockResolvedValue({ success: false, error: 'authentication_failed' });
  launch({ online: false });
  await screen.findByText('That wasn’t recognised. Try again.');
  await press(UNLOCK);
  expect(screen.queryByText('Use device passcode')).toBeNull();
  await press(UNLOCK);
  await screen.findByText('Use device passcode');
  expect(screen.queryByText(GALLERY)).toBeNull();

  prompt.mockResolvedValue({ success: true });
  await press('Use device passcode');
  await screen.findAllByText(GALLERY);
  await screen.findAllByText(/You.re offline/);
  const biometricsOnly = prompt.mock.calls.map(([options]) => options?.disableDeviceFallback);
  expect(biometricsOnly).toEqual([true, true, true, false]);
});

test('started in the background on a locked phone, it waits for the keychain and the owner', async () => {
  await moveTo('background');
  keychain.isPhoneLocked = true;
  const reading = jest.spyOn(keychain, 'getValueWithKeyAsync');
  launch();
  await waitFor(() => expect(reading).toHaveBeenCalled());
  await act(() => new Promise(setImmediate));
  expect(prompt).not.toHaveBeenCalled();

  keychain.isPhoneLocked = false;
  await moveTo('active');
  await screen.findAllByText(GALLERY);
});

test('a link reaches a browser from a locked app, as the owner’s own open', async () => {
  await firstRun();
  const marked = server.link.replace(
    '#',
    `?studio=${await AsyncStorage.getItem(MARKER_STORAGE_KEY)}#`,
  );
  prompt.mockResolvedValue({ success: false, error: 'user_cancel' });

  await moveTo('background');
  await tellLink({ url: server.link });
  const now = jest.spyOn(systemClock, 'now').mockReturnValue(Date.now() + HOUR);
  await moveTo('active');
  now.mockRestore();
  await waitFor(() => expect(browsed).toEqual([marked]));
  await screen.findByText('Glassine is locked');
  // A browser inside the app would be under iOS's lock screen.
  expect(Linking.openURL).toHaveBeenCalledTimes(isIos ? 1 : 0);

  screen.unmount();
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValueOnce(server.link);
  launch();
  await screen.findByText('Glassine is locked');
  await waitFor(() => expect(browsed).toEqual([marked, marked]));
});

test('a link reaches a browser from an app that is signed out, as a client’s open', async () => {
  await keyStore.saveSession(null);
  jest.mocked(ExpoLinking.getLinkingURL).mockReturnValueOnce(server.link);
  launch();
  await screen.findByText('Continue with email');
  await press('Privacy');
  await waitFor(() => expect(browsed).toEqual([server.link, `${server.serverUrl}/privacy`]));
});

test('iOS signs in from Apple’s own button, and Android from ours', async () => {
  await keyStore.saveSession(null);
  const promptIdentity = jest.fn(async () => null);
  const text = async () => ({ status: 200, body: '{"providers":["apple","google"]}' });
  launch({ promptIdentity, transport: { text } } as never);
  await screen.findByText('Continue with Google');

  if (isIos) fireEvent.press(screen.UNSAFE_getByType(AppleAuthenticationButton));
  else await press('Continue with Apple');
  await waitFor(() =>
    expect(promptIdentity).toHaveBeenCalledWith(expect.stringContaining('/auth/apple/start')),
  );
});

test('the signed PDF that a phone stores is the signer’s own copy, byte for byte', async () => {
  const signers = await server.report('signersPdf');
  expect(await server.report('storedPdf')).toBeNull();
  launch();
  await waitFor(async () => expect(await server.report('storedPdf')).toBe(signers), {
    timeout: 60_000,
    interval: 300,
  });
});
