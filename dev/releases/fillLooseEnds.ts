// Pia's studio has what signing in and out, stopping, removing and restoring leave behind.
import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import { queueSignOut } from '@glassine/core/accounts/signOuts';
import { openVault, type Vault } from '@glassine/core/accounts/vault';
import { signOut } from '@glassine/core/api/contracts/accounts';
import { replaceLink } from '@glassine/core/api/contracts/sharing';
import { abortFile } from '@glassine/core/api/contracts/uploads';
import type { Api } from '@glassine/core/api/transport/client';
import { offline } from '@glassine/core/api/errors';
import { ignoreFailure } from '@glassine/core/pacing';
import { noteMissingWork } from '@glassine/core/restoring/missingWork';
import { finishRemovals } from '@glassine/core/team/finishRemovals';
import type { Bytes } from '@glassine/core/bytes';
import type { LoopbackIdentity } from '../standIns/loopbackIdentity';
import { memoryKeyStore, memoryStore } from '../standIns/memoryDevice';
import { anotherDevice, phraseOf, setUpKeys, tokenOf } from '../testing/accounts';
import { addList } from '../testing/choosing';
import { openWorkspace } from '../testing/library';
import { drawShoot } from '../testing/portalFiles';
import { newNonce, signInWithApple } from '../testing/providers';
import type { TestServer } from '../testing/server';
import { publishGallery, shareItems } from '../testing/sharing';
import { addFiles } from '../testing/sharingStudio';
import { requestSignatures } from '../testing/signatures';
import { agreementFields } from '../testing/signaturesDocuments';
import { addMember, removeMember } from '../testing/team';
import { uploadFiles } from '../testing/uploads';
import { encodeStore, type Access } from './recording';
import { enrol, noAccess, type Studio } from './studio';

/** The contents of `looseEnds.json`. */
export interface LooseEnds extends Access {
  tokens: { signedIn: string; signedOut: string; signedOutOffline: string };
  /** What the device that signed out offline keeps beside its keys. */
  texts: Record<string, string | null>;
  stoppedFileId: string;
  /** That of the device which is signed in, as base 64 by key. */
  storage: Record<string, string>;
}

/** Each reply after the first is lost, once the server has replaced the link. */
function losingReplies(account: Account): Account {
  let replaced = 0;
  async function call(...[endpoint, input]: Parameters<Api['call']>): Promise<unknown> {
    const reply = await account.api.call(endpoint, input);
    if (endpoint === replaceLink && ++replaced > 1) throw offline();
    return reply;
  }
  return { ...account, api: { ...account.api, call: call as Api['call'] } };
}

/** Of Nils's two links, one waits to be sent again, and one is half replaced. */
async function removeEditor(studio: Studio, vault: Vault): Promise<void> {
  const { account, workspace } = studio.open;
  const nils = await enrol(studio, 'Nils');
  await addMember(account, nils, { [workspace.id]: 'editor' });
  const his = await openWorkspace(nils, workspace.id);
  for (const { id } of await addFiles(his, ['Call sheet.txt', 'Shot list.txt']))
    await shareItems(his, [id]);
  await removeMember(account, nils);
  const owner = losingReplies(account);
  await finishRemovals(owner, vault, (id) => openWorkspace(owner, id)).catch(ignoreFailure);
}

async function signOutTwice({
  server,
  open,
}: Studio): Promise<Pick<LooseEnds, 'tokens' | 'texts'>> {
  const { account } = open;
  const laptop = await anotherDevice(server, account);
  await laptop.api.call(signOut);
  const signedOutOffline = tokenOf(await anotherDevice(server, account));
  const texts: LooseEnds['texts'] = {};
  const saveText = async (key: string, text: string | null): Promise<void> =>
    void (texts[key] = text);
  await queueSignOut({ ...memoryKeyStore(['faceId']), saveText }, signedOutOffline);
  return {
    texts,
    tokens: { signedIn: tokenOf(account), signedOut: tokenOf(laptop), signedOutOffline },
  };
}

/** A real restore would pause the other studios' links. */
async function missFiles({ server, open }: Studio, vault: Vault): Promise<void> {
  const { account, workspace } = open;
  const { pool, clock } = server;
  const lost = { name: 'Vows', createdAt: clock.now() };
  await pool.query('update installation set restored_at = $1', [new Date(clock.now())]);
  await noteMissingWork({ account, clock, vault }, workspace.id, 'files', [lost, lost]);
  await pool.query('update installation set restored_at = null');
}

/** For the client's phone that `record.ts` uses: more photos than one batch saves, and a contract. */
async function awaitClient({ open, access }: Studio): Promise<void> {
  const files = await uploadFiles(open, await drawShoot(12, { size: { width: 48, height: 32 } }));
  const itemIds = files.map(({ id }) => id);
  const { gallery, url } = await publishGallery(open, { title: 'Family day', itemIds });
  for (const name of ['Album', 'Prints']) await addList(open.account, gallery, name);
  access.links.family = { url };
  access.signatures.release = await requestSignatures(open, { fields: agreementFields() });
}

export async function fillLooseEnds(
  server: TestServer,
  apple: LoopbackIdentity,
): Promise<LooseEnds> {
  const access = noAccess();
  const pia = { sub: 'pia', email: 'pia@studio.example', code: 'grant' };
  const account = await setUpKeys(server, await signInWithApple(server, apple, pia));
  access.phrases[account.email] = (await phraseOf(account)).join(' ');
  const studio = { server, access, open: await openWorkspace(account) };
  const held = new Map<string, Bytes>();
  const vault = openVault(account, memoryStore(held));
  const stoppedFileId = randomUUID();

  await awaitClient(studio);
  await removeEditor(studio, vault);
  await missFiles(studio, vault);
  await account.api.call(abortFile, { params: { id: stoppedFileId } });
  // Someone is still on Google's page.
  await newNonce(server, 'google');
  return { ...access, ...(await signOutTwice(studio)), stoppedFileId, storage: encodeStore(held) };
}
