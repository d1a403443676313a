import { proveKey, recoverAccount } from '@glassine/core/accounts/keys';
import { sendSignOuts } from '@glassine/core/accounts/signOuts';
import { openVault } from '@glassine/core/accounts/vault';
import { deleteAccount, getProfile, listDevices } from '@glassine/core/api/contracts/accounts';
import { createFile } from '@glassine/core/api/contracts/uploads';
import { readMissingWork } from '@glassine/core/restoring/missingWork';
import { finishRemovals, linksToResend } from '@glassine/core/team/finishRemovals';
import { afterAll, describe, expect, test } from 'vitest';
import { startLoopbackIdentity } from '../standIns/loopbackIdentity';
import { memoryKeyStore, memoryStore } from '../standIns/memoryDevice';
import { SEALED, SMALL_FILE } from '../testing/access/row';
import { lockedAccount } from '../testing/accounts';
import { openWorkspace } from '../testing/library';
import { signInWithApple } from '../testing/providers';
import { outcome } from '../testing/restoring';
import { apiFor } from '../testing/service';
import { visit } from '../testing/sharing';
import { namesSeen } from '../testing/sharingStudio';
import { startFrom } from './playback';
import { decodeStore, readRecorded, releasesWith } from './recording';

const apple = await startLoopbackIdentity();
afterAll(() => apple.close());

// `fillLooseEnds.ts` tells what happened.
describe.each(releasesWith('looseEnds.json'))('the loose ends recorded in %s', (release) => {
  const { tokens, phrases, ...recorded } = readRecorded(release, 'looseEnds.json');
  let server, owner, vault;

  async function unlock(started) {
    server = started;
    const token = tokens.signedIn;
    const profile = await apiFor(server, token).call(getProfile);
    const locked = lockedAccount(server, { token, profile });
    owner = await recoverAccount(locked, profile.keys.wrappedPrivateKey, phrases[profile.email]);
    vault = openVault(owner, memoryStore(decodeStore(recorded.storage)));
  }
  startFrom(release, unlock, { adapters: { identity: apple.identity } });

  test('a session works with the account’s key, and not by its token alone', async () => {
    expect(await outcome(apiFor(server, tokens.signedIn).call(listDevices))).toBe('locked');
    expect(await outcome(owner.api.call(listDevices))).toBe('works');
  });

  test('a device that was signed out is told so, and one that signed out offline ends its session', async () => {
    const standing = (token) => outcome(apiFor(server, token).call(getProfile));
    expect(await standing(tokens.signedOut)).toBe('revoked');
    expect(await standing(tokens.signedOutOffline)).toBe('works');
    const keyStore = memoryKeyStore(['faceId']);
    for (const [key, text] of Object.entries(recorded.texts)) await keyStore.saveText(key, text);
    await sendSignOuts(keyStore, apiFor(server));
    expect(await standing(tokens.signedOutOffline)).toBe('revoked');
  });

  test('a stopped upload cannot start late', async () => {
    const { id: workspaceId, keyring } = (await openWorkspace(owner)).workspace;
    const file = { ...SMALL_FILE, fileKeyWrapped: SEALED, keyVersion: keyring.keyVersion };
    const body = { ...file, id: recorded.stoppedFileId, workspaceId, purpose: 'library' };
    expect(await outcome(owner.api.call(createFile, { body }))).toBe('upload_stopped');
  });

  test('a removed member’s links are there to send again, the half-replaced one too', async () => {
    expect(await linksToResend(vault)).toHaveLength(1);
    await finishRemovals(owner, vault, (id) => openWorkspace(owner, id));
    const seen = (await linksToResend(vault)).map(async ({ url }) =>
      namesSeen(await visit(server, url.replace(/^http:..[^/]+/, server.url))),
    );
    expect((await Promise.all(seen)).flat().sort()).toEqual(['Call sheet.txt', 'Shot list.txt']);
  });

  test('what a restore lost is still told', async () => {
    expect(await readMissingWork(vault)).toEqual([{ kind: 'files', count: 2, names: ['Vows'] }]);
  });

  test('Apple’s subject is known under a new address, and its grant ends with the account', async () => {
    const moved = { sub: 'pia', email: 'pia@elsewhere.example' };
    expect((await signInWithApple(server, apple, moved)).profile.id).toBe(owner.userId);
    await owner.api.call(deleteAccount, { body: await proveKey(owner) });
    await server.jobsDone();
    expect(apple.revokedTokens.splice(0)).toEqual(['refresh-grant']);
  });
});
