import { createHash } from 'node:crypto';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';
import { promptIdentity } from './promptIdentity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.config') },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto/build/Crypto.types'),
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
  digestStringAsync: async (_algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash('sha256').update(text).digest('base64'),
}));

const START = 'https://glassine.example/auth/apple/start';
const browser = jest.mocked(openAuthSessionAsync);

function relayAnswers(fragment: string) {
  browser.mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}#state=${new URL(url).searchParams.get('state')}&${fragment}`,
  }));
}

test('returns to the app with the ID token, and the verifier of the challenge that it sent', async () => {
  relayAnswers('id_token=signed.by.apple');
  const proof = await promptIdentity(START);
  expect(proof?.idToken).toBe('signed.by.apple');
  const sent = new URL(String(browser.mock.lastCall?.[0])).searchParams;
  expect(sent.get('redirect_uri')).toBe('glassine://signed-in');
  expect(sent.get('code_challenge')).toBe(
    createHash('sha256').update(String(proof?.verifier)).digest('base64url'),
  );
});

test('backing out is no error, but a refusal is', async () => {
  browser.mockResolvedValue({ type: 'cancel' } as WebBrowserAuthSessionResult);
  expect(await promptIdentity(START)).toBeNull();
  relayAnswers('error=access_denied');
  expect(await promptIdentity(START)).toBeNull();
  relayAnswers('error=server_error');
  await expect(promptIdentity(START)).rejects.toThrow('refused');
});
