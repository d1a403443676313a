// `npm run record-release` keeps what this version stores, so that later versions must open it.
import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { saveBrand } from '@glassine/core/brand/brand';
import { createFolder } from '@glassine/core/library/createFolder';
import { layoutOf, saveTemplate } from '@glassine/core/signatures/templates';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import manifest from '../../package.json' with { type: 'json' };
import { phraseOf, signUp } from '../testing/accounts';
import { arriveAs } from '../testing/activity';
import { openWorkspace } from '../testing/library';
import { openDrop, requestFiles } from '../testing/requests';
import { startTestServer, type TestServer } from '../testing/server';
import { publishGallery } from '../testing/sharing';
import { addFiles } from '../testing/sharingStudio';
import { requestOf, requestSignatures, settleAndRead, signAs } from '../testing/signatures';
import { addMember, removeMember } from '../testing/team';

/** One file from before a key rotation and one from after it, in a gallery that a client has seen. */
async function deliverShoot(server: TestServer): Promise<{ open: OpenWorkspace; url: string }> {
  const owner = await signUp(server, 'owner@studio.example', 'Mara');
  const before = await openWorkspace(owner);
  const folder = await createFolder(before, null, 'Zoë’s wedding');
  await addFiles(before, ['Before.jpg'], folder.id);
  const member = await signUp(server, 'member@studio.example', 'Jonas');
  await addMember(owner, member, { [before.workspace.id]: 'editor' });
  await removeMember(owner, member);

  const open = await openWorkspace(owner);
  const [after] = await addFiles(open, ['After.jpg'], folder.id);
  await saveBrand(owner, { name: 'Northlight Studio', logo: null });
  const { url } = await publishGallery(open, {
    title: 'Proofs',
    itemIds: [folder.id],
    order: 'name',
  });
  await (await arriveAs(server, url, 'Ana')).comment(after.id, 'A little warmer?');
  return { open, url };
}

async function signRelease(server: TestServer, open: OpenWorkspace): Promise<string> {
  const sent = await requestSignatures(open, { emails: ['model@example.com'] });
  await signAs(server, sent, 'Noor Haddad');
  await settleAndRead(open, sent);
  await saveTemplate(
    open.account,
    open.workspace,
    await layoutOf(open.account, await requestOf(open, sent)),
  );
  return sent.id;
}

/** The file is left sealed to the request, as it is until one of the studio's devices is online. */
async function receiveFile(server: TestServer, open: OpenWorkspace): Promise<void> {
  const { url } = await requestFiles(open, 'References');
  await (
    await openDrop(server, url, 'Ana')
  ).send([{ name: 'Dropped.txt', bytes: Buffer.from('dropped') }]);
}

function dump(databaseUrl: string): string {
  const script = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', databaseUrl],
    { encoding: 'utf8' },
  );
  // Without psql's own commands, any client can run it.
  return script.replace(/^(\\|--).*\n/gm, '').replace(/\n{3,}/g, '\n\n');
}

const folder = `${import.meta.dirname}/${manifest.version}`;
// This fails if the version has been recorded, and a recording must never change.
await mkdir(folder);

const server = await startTestServer();
const { open, url } = await deliverShoot(server);
const signatureId = await signRelease(server, open);
await receiveFile(server, open);
await server.jobsDone();

const phrase = (await phraseOf(open.account)).join(' ');
const objects = [...server.objects.held].map(([key, bytes]) => [key, bytes.toString('base64')]);
await writeFile(`${folder}/database.sql`, dump(server.databaseUrl));
await writeFile(`${folder}/objects.json`, JSON.stringify(Object.fromEntries(objects), null, 2));
await writeFile(
  `${folder}/login.json`,
  JSON.stringify({ email: open.account.email, phrase, url, signatureId }, null, 2),
);
await server.close();
