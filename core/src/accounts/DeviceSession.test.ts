import { afterAll, expect, test, vi } from 'vitest';
import { SEALED, SMALL_FILE } from '../../../dev/testing/access/row';
import { memoryKeyStore, memoryStore } from '../../../dev/standIns/memoryDevice';
import {
  anotherDevice,
  newEmail,
  phraseOf,
  signInByCode,
  signUp,
} from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { primitives } from '../../../dev/testing/primitives';
import { startTestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import {
  getProfile,
  listDevices,
  signOut,
  signOutDevice,
  unlockSession,
} from '../api/contracts/accounts';
import { createFile } from '../api/contracts/uploads';
import { axiosTransport } from '../api/transport/axiosTransport';
import { KEY_PROOF_HEADER } from '../api/transport/client';
import { toBase64 } from '../bytes';
import { DAY } from '../clock';
import { newKey } from '../crypto/random';
import { DeviceSession, type OpenAccount } from './DeviceSession';
import { UnlockError, type Guard } from './keyStore';
import { parseSavedSession } from './savedSession';
import { STARTING } from './sessionState';

const server = await startTestServer();
afterAll(() => server.close());

const BROWSER: [Guard, ...Guard[]] = ['passkey', 'trusted', 'phrase'];

class TestDevice {
  held = new Map();
  state = STARTING;
  text = vi.fn(axiosTransport.text);
  keyStore;
  session;

  constructor(guards: [Guard, ...Guard[]] = ['faceId']) {
    this.keyStore = memoryKeyStore(guards);
    this.session = this.#newSession();
  }

  get open() {
    return this.session.open as OpenAccount;
  }

  #newSession() {
    return new DeviceSession({
      baseUrl: server.url,
      transport: { ...axiosTransport, text: this.text },
      primitives,
      keyStore: this.keyStore,
      storage: memoryStore(this.held),
      wipe: async () => this.held.clear(),
      onChange: (state) => (this.state = state),
    });
  }

  async restart() {
    this.session = this.#newSession();
    await this.session.start();
  }

  async signIn(email = newEmail()) {
    await this.session.signIn(await signInByCode(server, email));
    return this;
  }
}

async function unlockedPhone() {
  const phone = await new TestDevice().signIn();
  await phone.session.confirmKit();
  return phone;
}

test('a first sign-in makes keys, and killing the app does not skip the kit', async () => {
  const phone = await new TestDevice().signIn();
  expect(phone.state.stage).toBe('kit');
  const phrase = await phraseOf(phone.open.account);

  await phone.restart();
  await phone.session.unlock();
  expect(phone.state.stage).toBe('kit');
  expect(await phraseOf(phone.open.account)).toEqual(phrase);

  await phone.session.confirmKit();
  expect(phone.state).toMatchObject({ stage: 'unlocked', running: true });
});

test('keeps its new key when the answer to storing it is lost', async () => {
  const browser = new TestDevice(BROWSER);
  browser.text.mockImplementation(async (request) => {
    const reply = await axiosTransport.text(request);
    return request.method === 'PUT' ? Promise.reject(new Error('cut off')) : reply;
  });
  await browser.signIn();
  expect(browser.state).toMatchObject({ stage: 'failed', failure: { code: 'offline' } });
  await browser.restart();
  expect(browser.state.stage).toBe('kit');
});

test('of two devices that set an account up at once, one is asked for the phrase', async () => {
  const email = newEmail();
  const answers = [await signInByCode(server, email), await signInByCode(server, email)];
  const devices = [new TestDevice(), new TestDevice()];
  await Promise.all(devices.map(({ session }, index) => session.signIn(answers[index])));
  expect(devices.map(({ state }) => `${state.stage} ${state.guard}`).sort()).toEqual([
    'kit faceId',
    'locked null',
  ]);
});

test('a later start is locked, stays so when the prompt is cancelled, and needs no network', async () => {
  const phone = await unlockedPhone();
  phone.text.mockRejectedValue(new Error('no network'));
  await phone.restart();
  vi.spyOn(phone.keyStore, 'release').mockRejectedValueOnce(new UnlockError('cancelled'));
  await expect(phone.session.unlock()).rejects.toThrow(UnlockError);
  expect(phone.state).toMatchObject({ stage: 'locked', guard: 'faceId', running: false });
  await phone.session.unlock();
  expect(phone.state.stage).toBe('unlocked');
});

test('locking again leaves the account open underneath', async () => {
  const phone = await unlockedPhone();
  const { open } = phone;
  phone.session.lock();
  expect(phone.state).toMatchObject({ stage: 'locked', running: true });
  await phone.session.unlock();
  expect(phone.state.stage).toBe('unlocked');
  expect(phone.open).toBe(open);
});

const refusalOf = (call) =>
  call.then(
    () => 'works',
    ({ code }) => code,
  );

test.each(['this release', 'release 1.0'])(
  'what a locked device stores reaches nothing of a session that %s unlocked',
  async (release) => {
    const phone = await unlockedPhone();
    const { userId } = phone.open.account;
    if (release === 'release 1.0')
      await server.pool.query('update sessions set key_proof_hash = null where user_id = $1', [
        userId,
      ]);
    await phone.restart();
    await phone.session.unlock();
    phone.session.lock();
    const { api } = phone.open.account;
    const [device] = (await api.call(listDevices)).devices;

    const stored = apiFor(server, (await phone.keyStore.loadSession()).token);
    const other = (await anotherDevice(server, phone.open.account)).api.headers();
    for (const keyProof of [undefined, 'guessed', other[KEY_PROOF_HEADER]]) {
      const { call } = stored.with({ keyProof });
      expect(await refusalOf(call(listDevices))).toBe('locked');
      expect(await refusalOf(call(signOutDevice, { params: device }))).toBe('locked');
      expect(
        await refusalOf(call(unlockSession, { body: { answer: toBase64(newKey(primitives)) } })),
      ).toBe('wrong_key');
    }
    expect(await refusalOf(api.call(listDevices))).toBe('works');
    // The lock screen offers this.
    expect(await refusalOf(stored.call(signOut))).toBe('works');
  },
);

test('a browser that stores no key opens with the phrase, offline too', async () => {
  const account = await signUp(server);
  const phrase = (await phraseOf(account)).join(' ');
  const browser = await new TestDevice(BROWSER).signIn(account.email);
  const stranger = (await phraseOf(await signUp(server))).join(' ');
  await expect(browser.session.recover(stranger)).rejects.toMatchObject({
    problem: { kind: 'otherAccount' },
  });

  await browser.session.recover(phrase);
  expect(browser.state.stage).toBe('guard');
  await browser.session.chooseGuard('phrase');
  expect(await browser.keyStore.release(account.userId)).toBeNull();

  browser.text.mockRejectedValue(new Error('no network'));
  await browser.restart();
  await browser.session.recover(phrase);
  expect(browser.state.stage).toBe('unlocked');
});

test('a stored key that is not the account’s leads to the phrase', async () => {
  const account = await signUp(server);
  const browser = new TestDevice(BROWSER);
  await browser.keyStore.save(account, newKey(primitives), 'trusted');
  await browser.signIn(account.email);
  expect(browser.state).toMatchObject({ stage: 'locked', guard: null });
});

test('signing out wipes the device and ends the session', async () => {
  const phone = await unlockedPhone();
  const { api, userId } = phone.open.account;
  await phone.session.signOut();
  expect([
    phone.held.size,
    await phone.keyStore.guardOf(userId),
    await phone.keyStore.loadSession(),
  ]).toEqual([0, null, null]);
  await expect.poll(() => api.call(getProfile).catch(({ status }) => status)).toBe(401);
});

test('signing out offline keeps no token, and ends the session and its uploads at the next contact', async () => {
  const phone = await unlockedPhone();
  const { account } = phone.open;
  // As a session from release 1.0 is.
  await server.pool.query('update sessions set sign_out_hash = null');
  const { workspace } = await openWorkspace(account);
  const file = { ...SMALL_FILE, id: crypto.randomUUID(), fileKeyWrapped: SEALED, keyVersion: 1 };
  await account.api.call(createFile, {
    body: { ...file, workspaceId: workspace.id, purpose: 'library' },
  });
  const { token } = await phone.keyStore.loadSession();
  const saving = vi.spyOn(phone.keyStore, 'saveText');

  phone.text.mockRejectedValue(new Error('No network'));
  await phone.session.signOut();
  await expect(phone.session.sendingSignOuts.run()).rejects.toThrow();
  phone.text.mockImplementation(axiosTransport.text);
  expect((await account.api.call(getProfile)).storageUsed).toBeGreaterThan(0);
  await phone.restart();
  await phone.session.sendingSignOuts.run();

  await expect(account.api.call(getProfile)).rejects.toMatchObject({ code: 'revoked' });
  expect((await signInByCode(server, account.email)).profile.storageUsed).toBe(0);
  expect(JSON.stringify(saving.mock.calls)).not.toContain(token);
  expect(saving).toHaveBeenLastCalledWith(expect.any(String), null);
});

test('a device that was signed out from another forgets its key at its next contact', async () => {
  const account = await signUp(server);
  const phone = await new TestDevice().signIn(account.email);
  await phone.session.recover((await phraseOf(account)).join(' '));
  const { devices } = await account.api.call(listDevices);
  await account.api.call(signOutDevice, { params: { id: devices[1].id } });

  await expect(phone.open.account.api.call(getProfile)).rejects.toMatchObject({ code: 'revoked' });
  await expect.poll(() => phone.state.notice).toBe('revoked');
  expect([phone.held.size, await phone.keyStore.guardOf(account.userId)]).toEqual([0, null]);
});

async function lapsedPhone() {
  const phone = await unlockedPhone();
  const { account, vault } = phone.open;
  await vault.setJson('queue', ['DSC_0001.NEF']);
  server.clock.advance(91 * DAY);
  await expect(account.api.call(getProfile)).rejects.toMatchObject({ code: 'signed_out' });
  await expect.poll(() => phone.state.notice).toBe('lapsed');
  await phone.restart();
  return { phone, email: account.email };
}

test('a lapsed session keeps the key and the queue for the same person', async () => {
  const { phone, email } = await lapsedPhone();
  await phone.signIn(email);
  await phone.session.unlock();
  expect(await phone.open.vault.getJson('queue')).toEqual(['DSC_0001.NEF']);
  expect((await phone.open.account.api.call(listDevices)).devices).toHaveLength(1);
});

test('a saved session that this release cannot read wipes nothing', async () => {
  const phone = await unlockedPhone();
  const { account, vault } = phone.open;
  await vault.setJson('queue', ['DSC_0001.NEF']);
  const later = { ...(await phone.keyStore.loadSession()), status: 'from a later release' };
  await phone.keyStore.saveSession(parseSavedSession(JSON.stringify(later)));

  await phone.restart();
  await phone.signIn(account.email);
  await phone.session.unlock();

  expect(await phone.open.vault.getJson('queue')).toEqual(['DSC_0001.NEF']);
});

test('someone else who signs in after a lapse inherits nothing', async () => {
  const { phone } = await lapsedPhone();
  await phone.signIn((await signUp(server)).email);
  expect(phone.state).toMatchObject({ stage: 'locked', guard: null });
  expect(phone.held.size).toBe(0);
});
