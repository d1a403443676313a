import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import type { Api } from '@glassine/core/api/transport/client';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { createFile, putPart } from '@glassine/core/api/contracts/uploads';
import { saveBrand } from '@glassine/core/brand/brand';
import { textToBytes } from '@glassine/core/bytes';
import { changeRole, inviteTeammate } from '@glassine/core/team/manageTeam';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { signInLocked, signUp } from '../accounts';
import { arriveAs, type Guest } from '../activity';
import { openWorkspace } from '../library';
import { buyPro } from '../plan';
import { openDrop, requestFiles } from '../requests';
import type { TestServer } from '../server';
import { apiFor } from '../service';
import { publishGallery, visit, visitorApi } from '../sharing';
import { addFiles } from '../sharingStudio';
import { openAsSigner, requestSignatures, type Requested } from '../signatures';
import { addMember, removeMember, teammateOf } from '../team';
import { SEALED, SMALL_FILE, SMALL_PART, type Who } from './row';

export const PASSCODE = 'marmot';

/** What someone began while they could edit. */
interface Begun {
  uploadId: string;
  signatures: Requested;
  fileRequestId: string;
}

export interface Studio {
  server: TestServer;
  /** The owner's, under the key that followed the removal. */
  open: OpenWorkspace;
  workspaceId: string;
  keyVersion: number;
  accounts: Record<'owner' | 'editor' | 'viewer' | 'invitee', Account>;
  apis: Record<Who, Api>;
  /** Those who never could edit reach for the editor's. */
  begunBy(who: Who): Begun;
  photoId: string;
  galleryId: string;
  linkId: string;
  guest: Guest;
}

export async function sendPart(api: Api, url: string): Promise<void> {
  const headers = { ...api.headers(), 'content-type': 'application/octet-stream' };
  const reply = await fetch(url, { method: 'PUT', headers, body: SMALL_PART });
  if (!reply.ok) throw new Error(await reply.text());
}

async function beginWork(account: Account, workspaceId: string): Promise<Begun> {
  const { api } = account;
  const open = await openWorkspace(account, workspaceId);
  const id = randomUUID();
  const wrap = { fileKeyWrapped: SEALED, keyVersion: 1, purpose: 'library' } as const;
  await api.call(createFile, { body: { ...SMALL_FILE, ...wrap, id, workspaceId } });
  await sendPart(api, api.url(putPart, { params: { id, n: 1 } }));
  return {
    uploadId: id,
    signatures: await requestSignatures(open, { countersign: true }),
    fileRequestId: (await requestFiles(open, 'References')).id,
  };
}

type Team = Pick<Studio, 'open' | 'accounts' | 'begunBy'> & { removed: Account };

/** The viewer and the removed member were editors once, so they have things to reach back for. */
async function formTeam(server: TestServer): Promise<Team> {
  const person = (): Promise<Account> => signUp(server);
  const [owner, editor, viewer, removed, invitee] = await Promise.all([
    person(),
    person(),
    person(),
    person(),
    person(),
  ]);
  const { id } = (await openWorkspace(owner)).workspace;
  for (const member of [editor, viewer, removed])
    await addMember(owner, member, { [id]: 'editor' });
  const editors = await beginWork(editor, id);
  const begun: Partial<Record<Who, Begun>> = {
    owner: await beginWork(owner, id),
    viewer: await beginWork(viewer, id),
    'removed member': await beginWork(removed, id),
  };
  await changeRole(owner, (await teammateOf(owner, viewer)).person, id, 'viewer');
  await removeMember(owner, removed);
  await inviteTeammate(owner, invitee.email, { [id]: 'editor' });
  return {
    open: await openWorkspace(owner, id),
    accounts: { owner, editor, viewer, invitee },
    removed,
    begunBy: (who) => begun[who === 'locked session' ? 'owner' : who] ?? editors,
  };
}

/** A Pro studio at work, with a caller of every kind in or around it. */
export async function buildStudio(server: TestServer): Promise<Studio> {
  const { open, accounts, removed, begunBy } = await formTeam(server);
  const { owner, editor, viewer, invitee } = accounts;
  await buyPro(owner);
  const logo = { mimeType: 'image/png', bytes: textToBytes('logo') } as const;
  await saveBrand(owner, { name: 'Northlight', logo });

  const [photo] = await addFiles(open, ['a.jpg']);
  const shoot = { title: 'Shoot', itemIds: [photo.id] };
  const { gallery, linkId, url } = await publishGallery(open, shoot);
  const guest = await arriveAs(server, url, 'Ana');
  const guarded = await publishGallery(open, { ...shoot, link: { passcode: PASSCODE } });
  const revoked = await publishGallery(open, shoot);
  const shutOut = await visit(server, revoked.url);
  await owner.api.call(revokeLink, { params: { id: revoked.linkId } });
  const drop = await openDrop(server, (await requestFiles(open, 'Logos')).url, 'Ben');

  return {
    server,
    open,
    workspaceId: open.workspace.id,
    keyVersion: open.workspace.keyring.keyVersion,
    accounts,
    begunBy,
    photoId: photo.id,
    galleryId: gallery.id,
    linkId,
    guest,
    apis: {
      owner: owner.api,
      editor: editor.api,
      viewer: viewer.api,
      'removed member': removed.api,
      invitee: invitee.api,
      'another account': (await signUp(server)).api,
      'locked session': (await signInLocked(server, owner.email)).api,
      'gallery visitor': guest.api,
      'uploading visitor': drop.link.api,
      signer: (await openAsSigner(server, begunBy('owner').signatures)).link.api,
      'visitor without the passcode': visitorApi(server, guarded.url),
      'visitor of a revoked link': shutOut.api,
      nobody: apiFor(server),
    },
  };
}
