import { textToBytes } from '@glassine/core/bytes';
import { decryptWhole, encryptWhole } from '@glassine/core/crypto/content';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { newKey } from '@glassine/core/crypto/random';
import { createWebCipher } from '@glassine/core/crypto/webCipher';
import { expectedFromVectors, openVectors } from '../../../../../dev/testing/vectors';
import { primitives } from './primitives';

// Each library's JavaScript runs as it ships, over its makers' own browser build of the native half.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock(
  'expo-crypto/build/ExpoCrypto',
  () => require('../../../../jest/cryptoNative').expoCrypto,
);
jest.mock('react-native-libsodium', () => jest.requireActual('libsodium-wrappers'));

test('the phone’s primitives open the committed vectors', async () => {
  expect(await openVectors(primitives)).toEqual(expectedFromVectors);
});

test('a browser reads what the phone encrypts, and the phone refuses what was moved', async () => {
  const content = { fileId: 'a', rendition: 'original', key: newKey(primitives) } as const;
  const bytes = textToBytes('Dolomites');
  const sealed = await encryptWhole(primitives, content, bytes);
  expect([...(await decryptWhole(createWebCipher(crypto), content, sealed))]).toEqual([...bytes]);
  await expect(decryptWhole(primitives, { ...content, fileId: 'b' }, sealed)).rejects.toThrow(
    DecryptionError,
  );
});

test('a phone and a browser give the same bytes the same hash', async () => {
  const bytes = textToBytes('the Dolomites').subarray(4);
  const inBrowser = await createWebCipher(crypto).sha256(bytes);
  expect([...(await primitives.sha256(bytes))]).toEqual([...inBrowser]);
});

test('the zeros that an old Android adds to what it decrypts are cut off', async () => {
  const native = require('expo-crypto/build/aes/ExpoCryptoAES').default;
  const decrypt = native.decryptAsync.bind(native);
  const padding = jest
    .spyOn(native, 'decryptAsync')
    .mockImplementation(
      async (...given) => new Uint8Array([...(await decrypt(...given)), ...new Uint8Array(16)]),
    );
  expect(await openVectors(primitives)).toEqual(expectedFromVectors);
  expect(padding).toHaveBeenCalled();
});
