import * as accounts from '../api/contracts/accounts';
import type { Profile, SignedIn } from '../api/contracts/accounts';
import { createApi, type Api, type Transport } from '../api/transport/client';
import { isApiError, type ApiError } from '../api/errors';
import type { Task } from '../background/scheduler';
import { toBase64 } from '../bytes';
import type { Primitives } from '../crypto/primitives';
import { createListeners } from '../listeners';
import { ignoreFailure } from '../pacing';
import type { Account } from './account';
import {
  makeAccountKeys,
  proveKey,
  recoverAccount,
  unlockOnServer,
  withSecret,
  type LockedAccount,
} from './keys';
import { isPrompt, type Guard, type KeyStore } from './keyStore';
import type { SavedSession } from './savedSession';
import { STARTING, type SessionState } from './sessionState';
import { queueSignOut, sendSignOuts } from './signOuts';
import { openVault, type ByteStore, type Vault } from './vault';

export const CACHED_PROFILE = 'profile';

export interface OpenAccount {
  account: Account;
  vault: Vault;
  /** As it was last seen, which may be long ago. */
  profile: Profile;
}

export interface SessionDevice {
  baseUrl: string;
  transport: Transport;
  primitives: Primitives;
  keyStore: KeyStore;
  storage: ByteStore;
  /** Removes everything that an account has left on the device, apart from its key. */
  wipe(): Promise<void>;
  onChange(state: SessionState): void;
}

/** One device's way from Welcome to an unlocked account, and back. */
export class DeviceSession {
  #device: SessionDevice;
  #state = STARTING;
  #saved: SavedSession | null = null;
  #open: OpenAccount | null = null;
  #wiping: Promise<unknown> = Promise.resolve();
  #signOuts = createListeners();
  #hasAskedToDelete = false;

  /** Ends the sessions that the server did not hear end. It must run whoever is signed in, or nobody. */
  readonly sendingSignOuts: Task = {
    name: 'sendSignOuts',
    run: () => sendSignOuts(this.#device.keyStore, this.api()),
    watch: (ask) => {
      ask();
      return this.#signOuts.add(() => ask());
    },
  };

  constructor(device: SessionDevice) {
    this.#device = device;
  }

  /** Set from the Emergency Kit onwards, and kept while the app is locked again. */
  get open(): OpenAccount | null {
    return this.#open;
  }

  /** Bound to the session of this moment, so that late work never acts as the next account. */
  api(): Api {
    const { baseUrl, transport } = this.#device;
    const token = this.#saved?.token;
    const onRefusal = (error: ApiError): void => void this.#refused(token, error);
    return createApi({ baseUrl, transport, token: () => token, onRefusal });
  }

  async start(): Promise<void> {
    this.#change(STARTING);
    try {
      const saved = await this.#device.keyStore.loadSession();
      if (saved?.status === 'lapsed') return this.#close('lapsed');
      this.#saved = saved;
      await (saved ? this.#findKey(saved) : this.#leave(null));
    } catch (error) {
      if (this.#state.stage !== 'starting') return;
      const failure = isApiError(error) ? { ...error, message: error.message } : null;
      this.#change({ stage: 'failed', failure });
    }
  }

  async signIn({ token, profile }: SignedIn): Promise<void> {
    await this.#wiping;
    const { id: userId, email, keys } = profile;
    const earlier = await this.#device.keyStore.loadSession();
    if (earlier && earlier.userId !== userId) await this.#device.wipe();
    await this.#save({ token, userId, email, wrappedPrivateKey: keys?.wrappedPrivateKey });
    await this.start();
  }

  async unlock(options?: { withPasscode: boolean }): Promise<void> {
    const locked = this.#locked();
    const secret = await this.#device.keyStore.release(locked.userId, options);
    if (!secret) return this.#change({ stage: 'locked', guard: null });
    await this.#enter(await withSecret(locked, secret));
  }

  async recover(phrase: string): Promise<void> {
    const wrapped = this.#saved?.wrappedPrivateKey ?? '';
    const account = await recoverAccount(this.#locked(), wrapped, phrase);
    // Whatever guarded the key has just failed its owner, so it is chosen again.
    if (this.#state.guard !== 'phrase') this.#change({ guard: null });
    await this.#enter(account);
  }

  async confirmKit(): Promise<void> {
    const open = this.#opened();
    await this.#advance({ ...open, profile: await open.account.api.call(accounts.confirmKit) });
  }

  async chooseGuard(guard: Guard): Promise<void> {
    const open = this.#opened();
    await this.#keep(open.account, guard);
    await this.#advance(open);
  }

  /** Passes the device's prompt again, where it has one. */
  async checkPresence(): Promise<void> {
    if (!isPrompt(this.#state.guard)) return;
    await this.#device.keyStore.release(this.#opened().account.userId, { withPasscode: true });
  }

  lock(): void {
    const { stage, guard } = this.#state;
    if (stage === 'unlocked' && guard !== 'trusted') this.#change({ stage: 'locked' });
  }

  async signOut(): Promise<void> {
    const [api, token] = [this.api(), this.#saved?.token];
    const queueing = token && queueSignOut(this.#device.keyStore, token).catch(ignoreFailure);
    // The device lets go without waiting for the server.
    void Promise.allSettled([queueing, api.call(accounts.signOut)]).then(() =>
      this.#signOuts.tell(),
    );
    await Promise.all([queueing, this.#leave(null)]);
  }

  /** An account that never held anything starts over at once. Any other gets a date. */
  async startOver(): Promise<Profile> {
    const profile = await this.api().call(accounts.requestStartOver);
    if (this.#saved && !profile.keys) await this.signIn({ token: this.#saved.token, profile });
    return profile;
  }

  async deleteAccount(): Promise<void> {
    const { account } = this.#opened();
    const body = await proveKey(account);
    this.#hasAskedToDelete = true;
    await account.api.call(accounts.deleteAccount, { body });
    await this.#leave(null);
  }

  #change(changes: Partial<SessionState>): void {
    this.#state = { ...this.#state, ...changes };
    this.#device.onChange(this.#state);
  }

  #locked(): LockedAccount {
    if (!this.#saved) throw new Error('Nobody is signed in');
    const { userId, email } = this.#saved;
    return { userId, email, api: this.api(), primitives: this.#device.primitives };
  }

  #opened(): OpenAccount {
    if (!this.#open) throw new Error('No account is open');
    return this.#open;
  }

  async #save(session: SavedSession): Promise<void> {
    this.#saved = session;
    await this.#device.keyStore.saveSession(session);
  }

  async #keep(account: Account, guard: Guard): Promise<void> {
    await this.#device.keyStore.save(account, account.keys.secret, guard);
    this.#change({ guard });
  }

  async #onlyGuard(): Promise<Guard | undefined> {
    const [first, ...others] = await this.#device.keyStore.guards();
    return others.length === 0 ? first : undefined;
  }

  async #findKey(saved: SavedSession): Promise<void> {
    this.#change({ email: saved.email, guard: await this.#device.keyStore.guardOf(saved.userId) });
    if (saved.wrappedPrivateKey === undefined) {
      const { keys } = await this.api().call(accounts.getProfile);
      if (!keys) return this.#makeKeys(saved);
      await this.#save({ ...saved, wrappedPrivateKey: keys.wrappedPrivateKey });
    }
    const { guard } = this.#state;
    if (guard === 'trusted' || guard === 'undecided') return this.unlock();
    this.#change({ stage: 'locked' });
  }

  async #makeKeys(saved: SavedSession): Promise<void> {
    const { account, stored } = await makeAccountKeys(this.#locked());
    // Stored first, so that the server never holds keys that no device has.
    await this.#keep(account, (await this.#onlyGuard()) ?? 'undecided');
    try {
      await account.api.call(accounts.putAccountKeys, { body: stored });
    } catch (error) {
      if (!isApiError(error, 'keys_exist')) throw error;
      await this.#device.keyStore.forget(saved.userId);
      return this.#findKey(saved);
    }
    await this.#save({ ...saved, wrappedPrivateKey: stored.wrappedPrivateKey });
    await this.#enter(account);
  }

  async #enter(account: Account): Promise<void> {
    if (this.#state.running) return this.#advance(this.#opened());
    const vault = openVault(account, this.#device.storage);
    const isReady = this.#saved?.status === 'ready';
    const cached = isReady
      ? await vault.getJson<Profile>(CACHED_PROFILE).catch(() => undefined)
      : undefined;
    const profile = cached ?? (await account.api.call(accounts.getProfile));
    if (profile.keys?.publicKey !== toBase64(account.keys.pair.publicKey)) {
      return this.#change({ stage: 'locked', guard: null });
    }
    if (!cached) await unlockOnServer(account);
    await this.#advance({ account, vault, profile });
  }

  async #advance(open: OpenAccount): Promise<void> {
    if (this.#saved?.userId !== open.account.userId) return;
    this.#open = open;
    if (open.profile.kitConfirmedAt === null) return this.#change({ stage: 'kit' });
    if (this.#state.guard === null || this.#state.guard === 'undecided') {
      const guard = await this.#onlyGuard();
      if (!guard) return this.#change({ stage: 'guard' });
      await this.#keep(open.account, guard);
    }
    if (!this.#state.running) await open.vault.setJson(CACHED_PROFILE, open.profile);
    if (this.#open !== open) return;
    await this.#save({ ...this.#saved, status: 'ready' });
    if (this.#open === open) this.#change({ stage: 'unlocked', running: true });
  }

  async #refused(token: string | undefined, { code }: ApiError): Promise<void> {
    if (code === 'app_too_old' && !this.#state.appTooOld) this.#change({ appTooOld: true });
    if (code !== 'signed_out' && code !== 'revoked') return;
    const stored = await this.#device.keyStore.loadSession();
    if (!this.#saved || token !== this.#saved.token) return;
    // Another tab has signed in since, and what is stored now is not ours to wipe.
    if (stored && stored.token !== token) {
      this.#close(null);
      return this.start();
    }
    if (code === 'revoked') return this.#leave(this.#hasAskedToDelete ? 'deleting' : 'revoked');
    // A session that merely lapsed costs nobody their key or their queued uploads.
    const lapsed: SavedSession = { ...this.#saved, status: 'lapsed' };
    this.#close('lapsed');
    await this.#device.keyStore.saveSession(lapsed);
  }

  #close(notice: SessionState['notice']): void {
    this.#open?.vault.close();
    this.#open = this.#saved = null;
    this.#hasAskedToDelete = false;
    this.#change({ ...STARTING, stage: 'signedOut', notice });
  }

  async #leave(notice: SessionState['notice']): Promise<void> {
    const { keyStore, wipe } = this.#device;
    const forgetting = this.#saved ? [keyStore.forget(this.#saved.userId)] : [];
    this.#close(notice);
    this.#wiping = Promise.allSettled([...forgetting, keyStore.saveSession(null), wipe()]);
    await this.#wiping;
  }
}
