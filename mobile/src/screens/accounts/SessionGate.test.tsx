import { CACHED_PROFILE } from '@glassine/core/accounts/DeviceSession';
import { openPhrase } from '@glassine/core/accounts/keys';
import { openVault } from '@glassine/core/accounts/vault';
import { getProfile, type StoredKeys } from '@glassine/core/api/contracts/accounts';
import { MINUTE, systemClock } from '@glassine/core/clock';
import { saveRun } from '@glassine/core/signatures/inPerson/run';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Authentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, Text, type AppStateStatus } from 'react-native';
import { testOpenAccount } from '../../../jest/accounts';
import { testServices } from '../../../jest/services';
import { press } from '../../../jest/sharing';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { Sheet } from '../../components/sheet/Sheet';
import { Cover } from '../../services/phone/accounts/Cover';
import { keyStore } from '../../services/phone/accounts/keyStore';
import { blockScreenshots, hideInAppSwitcher } from '../../services/phone/accounts/privacy';
import { generalServices } from '../../services/phone/general/generalServices';
import { useAccount } from '../../state/accounts/useAccount';
import { AppProviders } from '../../state/AppProviders';
import { SessionGate } from './SessionGate';
import { EmergencyKitScreen } from './kit/EmergencyKitScreen';
import { LockScreen } from './LockScreen';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      ios: { appStoreUrl: 'https://apps.apple.com/app/id1' },
      android: { package: 'app.glassine' },
    },
  },
}));
jest.mock('../../services/phone/general/storage');
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () => require('../../../jest/keychainNative').keychain,
);

const { SecurityLevel, AuthenticationType } = Authentication;
const prompt = jest.mocked(Authentication.authenticateAsync);
const enrolled = jest.mocked(Authentication.getEnrolledLevelAsync);
const UNLOCK = Platform.OS === 'ios' ? 'Unlock with Face ID' : 'Unlock with biometrics';
const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.clearAllMocks();
  prompt.mockResolvedValue({ success: true });
  enrolled.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest
    .mocked(Authentication.supportedAuthenticationTypesAsync)
    .mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Starts a phone that was set up earlier, with no network. */
async function coldStart({
  app = (<Text>Photos</Text>) as ReactNode,
  hasKey = true,
  isHandedOver = false,
  ...others
} = {}) {
  const services = testServices({
    keyStore,
    Cover,
    blockScreenshots,
    hideInAppSwitcher,
    ...others,
  });
  const { account, profile } = await testOpenAccount();
  const keys = profile.keys as StoredKeys;
  await keyStore.saveSession({
    ...keys,
    token: 'token',
    userId: profile.id,
    email: profile.email,
    status: 'ready',
  });
  if (hasKey) await keyStore.save(account, account.keys.secret, 'faceId');
  const vault = openVault(account, services.storage);
  await vault.setJson(CACHED_PROFILE, profile);
  if (isHandedOver) await saveRun(vault, { pdf: new Uint8Array(1) } as never);
  render(
    <AppProviders services={services}>
      <SessionGate>{app}</SessionGate>
    </AppProviders>,
  );
  return act(() => openPhrase(account, keys));
}

const queryClient = () => screen.UNSAFE_getByType(QueryClientProvider).props.client;

function leaveFor(minutes: number, state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  const now = jest.spyOn(systemClock, 'now').mockReturnValue(Date.now() + minutes * MINUTE);
  act(() => appStateListeners.forEach((listener) => listener('active')));
  now.mockRestore();
}

test('a cold start with no network prompts once, opens, and hides in the app switcher', async () => {
  await coldStart();
  await screen.findByText('Photos');
  expect(prompt.mock.calls).toMatchObject([[{ disableDeviceFallback: true }]]);
  const hide =
    Platform.OS === 'ios' ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync';
  expect(jest.mocked(ScreenCapture)[hide]).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'the address, Sign out and starting over are kept from whoever holds it (handed over: %s)',
  async (isHandedOver) => {
    prompt.mockResolvedValue({ success: false, error: 'user_cancel' });
    await coldStart({ isHandedOver });
    await screen.findByRole('button', { name: UNLOCK, disabled: false });
    await screen.findByText(isHandedOver ? 'Only its owner can unlock it.' : /@/);
    await press('Use recovery phrase');
    await waitFor(() => expect(queryClient().isFetching()).toBe(0));
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    const ownersOnly = screen.queryAllByText(/@|Sign out|lost my phrase/);
    expect(ownersOnly.length).toBe(isHandedOver ? 0 : 3);

    prompt.mockResolvedValue({ success: true });
    await press('Back');
    await screen.findByText('Photos');
  },
);

test('offers the device passcode after three failures', async () => {
  prompt.mockResolvedValue({ success: false, error: 'authentication_failed' });
  await coldStart();
  await screen.findByText('That wasn’t recognised. Try again.');
  await press(UNLOCK);
  expect(screen.queryByText('Use device passcode')).toBeNull();
  await press(UNLOCK);
  await screen.findByText('Use device passcode');

  prompt.mockResolvedValue({ success: true });
  await press('Use device passcode');
  await screen.findByText('Photos');
  expect(prompt.mock.calls.map(([options]) => options?.disableDeviceFallback)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('a lockout offers the passcode at once', async () => {
  prompt.mockResolvedValue({ success: false, error: 'lockout' });
  await coldStart();
  expect(await screen.findByText('Use device passcode')).toBeOnTheScreen();
});

test('a phone with no passcode opens without a prompt', async () => {
  enrolled.mockResolvedValue(SecurityLevel.NONE);
  await coldStart();
  await screen.findByText('Photos');
  expect(prompt).not.toHaveBeenCalled();
});

test('a missing key leads to the phrase, which puts it back in the keychain', async () => {
  const words = await coldStart({ hasKey: false });
  fireEvent.changeText(await screen.findByLabelText('Recovery phrase'), words.join('\n'));
  fireEvent.press(await screen.findByRole('button', { name: 'Unlock', disabled: false }));
  await screen.findByText('Photos');
  expect(await keyStore.release(String((await keyStore.loadSession())?.userId))).toHaveLength(32);
});

test('locks after time in the background, and a cancelled prompt does not loop', async () => {
  await coldStart();
  await screen.findByText('Photos');
  prompt.mockClear().mockResolvedValue({ success: false, error: 'user_cancel' });
  leaveFor(60, 'inactive');
  leaveFor(14, 'background');
  expect(screen.getByText('Photos')).toBeVisible();

  leaveFor(16, 'background');
  expect(screen.queryByText('Photos')).toBeNull();
  await act(async () => undefined);
  leaveFor(16, 'background');
  await act(async () => undefined);
  expect(prompt).toHaveBeenCalledTimes(1);

  prompt.mockResolvedValue({ success: true });
  await press(UNLOCK);
  expect(await screen.findByText('Photos')).toBeVisible();
});

test('sheets, questions and errors wait behind the lock, and show once it has gone', async () => {
  let openSheet = () => {};
  function Photos() {
    const [isOpen, setOpen] = useState(false);
    openSheet = () => setOpen(true);
    return (
      <Sheet visible title="Share Ana.jpg" onClose={jest.fn()}>
        <Sheet visible={isOpen} title="No room for Ben.jpg" onClose={jest.fn()} />
      </Sheet>
    );
  }
  await coldStart({ app: <Photos /> });
  await screen.findByText('Share Ana.jpg');
  prompt.mockResolvedValue({ success: false, error: 'user_cancel' });
  leaveFor(16, 'background');
  await act(async () => {
    openSheet();
    void confirm({ title: 'Delete Ben.jpg?', confirmLabel: 'Delete' });
    toast.error('Ben.jpg was not saved');
  });
  expect(screen.queryAllByText(/Ana/).length).toBe(0);
  expect(screen.queryAllByText(/Ben/, { includeHiddenElements: true }).length).toBe(0);

  prompt.mockResolvedValue({ success: true });
  await press(UNLOCK);
  for (const words of [/Ana/, /No room/, /Delete Ben/, /not saved/])
    await screen.findAllByText(words);
});

test('the kit shows again only after a prompt, and blocks screenshots only while it shows', async () => {
  const [firstWord] = await coldStart({ app: <EmergencyKitScreen /> });
  await screen.findByText('For your eyes only');
  prompt.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await press('Show Emergency Kit');
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalledWith('phrase');

  await press('Show Emergency Kit');
  await screen.findAllByText(firstWord);
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('phrase');
  screen.unmount();
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledWith('phrase');
});

test('weakening the lock takes a prompt', async () => {
  await coldStart({ app: <LockScreen /> });
  const toggle = await screen.findByRole('switch', { name: 'Hide in app switcher' });
  prompt.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await act(async () => fireEvent.press(toggle));
  expect(toggle).toBeChecked();
  await act(async () => fireEvent.press(toggle));
  await screen.findByRole('switch', { checked: false });
});

test('an app that is too old leads to its store, and keeps what was on screen', async () => {
  function Caller() {
    const { api } = useAccount();
    return <Text onPress={() => api.call(getProfile).catch(() => null)}>Photos</Text>;
  }
  const text = async () => ({ status: 426, body: '{"code":"app_too_old","message":"Update."}' });
  const { updater } = generalServices('https://glassine.test');
  await coldStart({ app: <Caller />, transport: { text }, updater });
  fireEvent.press(await screen.findByText('Photos'));

  await screen.findByRole('heading', { name: 'Update Glassine' });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Get the update' })));
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/app/id1'
      : 'https://play.google.com/store/apps/details?id=app.glassine',
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Not now', disabled: false }));
  expect(await screen.findByText('Photos')).toBeOnTheScreen();
  expect(await keyStore.loadSession()).toMatchObject({ status: 'ready' });
});
