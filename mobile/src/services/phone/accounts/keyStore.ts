import {
  UnlockError,
  type Guard,
  type KeyStore,
  type UnlockRefusal,
} from '@glassine/core/accounts/keyStore';
import { parseSavedSession, SAVED_SESSION_KEY } from '@glassine/core/accounts/savedSession';
import { fromBase64, toBase64 } from '@glassine/core/bytes';
import * as Authentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { i18n } from '../../../locales/i18n';
import { untilInFront } from '../../untilInFront';

// `requireAuthentication` would refuse the passcode, and lose the key when a face is added.
const KEYCHAIN = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const REFUSALS: Partial<Record<Authentication.LocalAuthenticationError, UnlockRefusal>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  lockout: 'usePasscode',
  user_fallback: 'usePasscode',
  not_available: 'usePasscode',
  not_enrolled: 'usePasscode',
};

const entryOf = (userId: string): string => `glassine.key.${userId}`;

async function deviceGuard(): Promise<Guard> {
  const level = await Authentication.getEnrolledLevelAsync();
  if (level === Authentication.SecurityLevel.NONE) return 'trusted';
  if (level === Authentication.SecurityLevel.SECRET) return 'passcode';
  if (Platform.OS === 'android') return 'biometrics';
  const kinds = await Authentication.supportedAuthenticationTypesAsync();
  return kinds.includes(Authentication.AuthenticationType.FINGERPRINT) ? 'touchId' : 'faceId';
}

async function prompt(withPasscode: boolean): Promise<void> {
  const guard = await deviceGuard();
  if (guard === 'trusted') return;
  await untilInFront();
  const result = await Authentication.authenticateAsync({
    promptMessage: i18n.t('accounts:unlock.prompt'),
    cancelLabel: i18n.t('cancel'),
    disableDeviceFallback: guard !== 'passcode' && !withPasscode,
  });
  if (!result.success) throw new UnlockError(REFUSALS[result.error] ?? 'notRecognised');
}

/** iOS can start the app for a background upload while the phone is locked, and its keychain shut. */
const onceReachable = <T>(reach: () => Promise<T>): Promise<T> =>
  reach().catch(() => untilInFront().then(reach));

const loadText = (key: string): Promise<string | null> =>
  onceReachable(() => SecureStore.getItemAsync(key));

const saveText = (key: string, text: string | null): Promise<void> =>
  onceReachable(() =>
    text === null
      ? SecureStore.deleteItemAsync(key)
      : SecureStore.setItemAsync(key, text, KEYCHAIN),
  );

export const keyStore: KeyStore = {
  loadSession: () => loadText(SAVED_SESSION_KEY).then(parseSavedSession),
  saveSession: (session) => saveText(SAVED_SESSION_KEY, session && JSON.stringify(session)),
  loadText,
  saveText,
  guards: async () => [await deviceGuard()],
  async guardOf(userId) {
    return (await loadText(entryOf(userId))) ? deviceGuard() : null;
  },
  save: ({ userId }, secret) => saveText(entryOf(userId), toBase64(secret)),
  async release(userId, options) {
    await prompt(options?.withPasscode ?? false);
    const secret = await loadText(entryOf(userId));
    return secret ? fromBase64(secret) : null;
  },
  forget: (userId) => saveText(entryOf(userId), null),
};
