import {
  deleteSignatureRequest,
  attachSignatureRequest,
  submitSignedInPerson,
} from '@glassine/core/api/contracts/signatures';
import { deleteSignatureTemplate } from '@glassine/core/api/contracts/templates';
import { signatureState } from '@glassine/core/clients/listing';
import { DAY } from '@glassine/core/clock';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { exportedStatus } from '@glassine/core/exporting/records/paperwork';
import { certifiedTime } from '@glassine/core/signatures/dates';
import {
  personForm,
  provisionalCopy,
  requestIdOf,
} from '@glassine/core/signatures/inPerson/release';
import { openReleaseStore } from '@glassine/core/signatures/inPerson/releaseStore';
import { endRun, keepCopyOpen, saveRun } from '@glassine/core/signatures/inPerson/run';
import {
  keepTemplates,
  readKeptDocument,
  uploadReleases,
} from '@glassine/core/signatures/inPerson/tasks';
import { uploadRelease } from '@glassine/core/signatures/inPerson/uploadRelease';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { stageAt } from '@glassine/core/signatures/timeline';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { afterAll, expect, it } from 'vitest';
import { memoryStore } from '../../../dev/standIns/memoryDevice';
import { devReceipts } from '../../../dev/standIns/receipts';
import { anotherDevice, memoryVault, signUp } from '../../../dev/testing/accounts';
import {
  keepTemplate,
  signInPerson,
  signRelease,
  startRun,
  verdictsOf,
} from '../../../dev/testing/inPerson';
import { openWorkspace } from '../../../dev/testing/library';
import { pressAndLoseReply } from '../../../dev/testing/lostReplies';
import { drawPhoto } from '../../../dev/testing/pictures';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { settleAndRead } from '../../../dev/testing/signatures';
import { drawAgreement } from '../../../dev/testing/signaturesDocuments';
import { readPages } from '../../../dev/testing/signaturesText';
import { addMember, removeMember } from '../../../dev/testing/team';
import { sweepShares } from '../sharing/sweep';

const server = await startTestServer();
afterAll(() => server.close());

async function deviceOf(account) {
  const device = { account, vault: memoryVault(account), clock: server.clock };
  const hub = new WorkspaceHub(device, 'My studio');
  await hub.refresh();
  return { ...device, hub };
}

it('certifies what is true, and gives a provisional copy that vouches for nothing', async () => {
  const studio = await newStudio(server);
  const signedAt = server.clock.now() - 2 * DAY;
  const person = {
    name: 'Greta Moser',
    minor: '王小明',
    email: ' Greta@Example.com ',
    photo: await drawPhoto(1, { width: 90, height: 120 }),
  };
  const release = await signRelease(
    await startRun(studio, await keepTemplate(studio)),
    person,
    signedAt,
  );

  const provisional = await provisionalCopy(release, studio.account.email);
  expect(await readPages(provisional)).toEqual(
    Array(3).fill(expect.stringContaining('Provisional')),
  );
  expect(await verifySignedPdf(provisional, devReceipts.publicKeys)).toEqual({
    outcome: 'provisional',
  });

  await uploadRelease(studio.account, studio.workspace, release);
  const [{ createdAt }] = await rowsOf(studio, 'signatures');
  const pages = await readPages(await settleAndRead(studio, { id: requestIdOf(release) }));
  expect(pages.join()).not.toMatch(/Provisional|emailed code|IP address|Not signed by/);
  expect(pages[1]).toMatch(/Greta Moser.*Parent or guardian of 王小明/);
  for (const fact of [
    'Signed in person on the sender’s device',
    'greta@example.com Address verified No',
    `${certifiedTime(signedAt)}, as the device reported it`,
    `Received by server ${certifiedTime(createdAt)}`,
    'Photo, attached with the signer’s consent',
  ])
    expect(pages[2]).toContain(fact);

  server.clock.advance(2 * DAY);
  await sweepShares.run(server.ctx);
  expect(await verdictsOf(studio)).toEqual(['Greta Moser for 王小明: genuine']);
  await server.jobsDone();
  expect(server.mail.received.map(({ to }) => to)).not.toContain('greta@example.com');
});

it('goes up once from a later session, through a lost reply, with one copy of a picked PDF', async () => {
  const studio = await newStudio(server);
  const bytes = await drawAgreement('Picked');
  const document = { name: 'a.pdf', bytes, sizeBytes: bytes.length, pageCount: 1, hasSeal: false };
  const run = await startRun(studio, { title: 'Picked', fields: [], signerCount: 1 }, { document });
  const held = new Map();
  const before = openReleaseStore(studio.account, memoryStore(held));
  for (const name of ['Ottoline', 'Bartholomew'])
    await before.save(crypto.randomUUID(), await signRelease(run, { name }));
  expect(Buffer.concat([...held.values()]).toString('latin1')).not.toMatch(/Ottoline|%PDF-/);
  expect(await openReleaseStore(await signUp(server), memoryStore(held)).ids()).toEqual([]);

  const upload = async (account) =>
    uploadReleases(await deviceOf(account), openReleaseStore(account, memoryStore(held))).run();
  await pressAndLoseReply(studio.account.api, submitSignedInPerson, () => upload(studio.account));
  expect(held.size).toBe(2);
  await upload(await anotherDevice(server, studio.account));
  expect(held.size).toBe(0);
  expect(await verdictsOf(studio)).toEqual(['Bartholomew: unchecked', 'Ottoline: unchecked']);
  const { rowCount } = await server.pool.query('select from files where workspace_id = $1', [
    studio.workspace.id,
  ]);
  expect(rowCount).toBe(1);
});

it('names on the certificate each role that did not sign, and counts as partly signed', async () => {
  const studio = await newStudio(server);
  const seats = { signerCount: 3, roles: ['Model', 'Guardian', ''], countersign: true };
  const run = await startRun(studio, await keepTemplate(studio, 'Minor’s release', seats));
  const photo = await drawPhoto(1, { width: 90, height: 120 });
  const signed = await signInPerson(studio, run, { name: 'Emil', photo });
  const release = await signRelease(run, { name: 'Emil' });
  for (const pdf of [signed, await provisionalCopy(release, studio.account.email)]) {
    expect((await readPages(pdf)).at(-1).match(/Not signed by (The )?\w+( \d)?/g)).toEqual([
      'Not signed by Guardian',
      'Not signed by Signer 3',
      'Not signed by The sender',
    ]);
  }
  expect(await verdictsOf(studio)).toEqual(['Emil: genuine']);
  const [request] = await rowsOf(studio, 'signatures');
  expect(request.leftOut[0]).toEqual({ seat: 1, role: 'Guardian' });
  for (const stateAt of [stageAt, signatureState])
    expect(stateAt(request, server.clock.now())).toBe('partlySigned');
  expect(exportedStatus(request)).toBe('partly signed');
});

it('stays deleted when the device that lost its reply tries again', async () => {
  const studio = await newStudio(server);
  const { account } = studio;
  const bytes = await drawAgreement('Picked');
  const document = { name: 'a.pdf', bytes, sizeBytes: bytes.length, pageCount: 1, hasSeal: false };
  const store = openReleaseStore(account, memoryStore());
  const task = uploadReleases(await deviceOf(account), store);
  for (const run of [
    await startRun(studio, await keepTemplate(studio)),
    await startRun(studio, { title: 'Picked', fields: [], signerCount: 1 }, { document }),
  ]) {
    await store.save('copy', await signRelease(run, { name: 'Ana' }));
    await pressAndLoseReply(account.api, submitSignedInPerson, () => task.run());
    const [params] = await rowsOf(studio, 'signatures');
    await account.api.call(deleteSignatureRequest, { params });
    expect(await store.ids()).toEqual(['copy']);
    await task.run();
    expect([await store.ids(), await verdictsOf(studio)]).toEqual([[], []]);
  }
});

it('waits in every tab for a copy’s next signer, and never opens one that was tampered with', async () => {
  const studio = await newStudio(server);
  const held = new Map();
  const inTab = () => openReleaseStore(studio.account, memoryStore(held));
  const device = await deviceOf(studio.account);
  const task = uploadReleases(device, inTab());
  const run = await startRun(studio, await keepTemplate(studio));
  await saveRun(device.vault, run);
  await keepCopyOpen(device.vault, 'copy');
  await inTab().save('copy', await signRelease(run, { name: 'Ana' }));
  await task.run();
  await endRun(device.vault);
  [...held.values()][0][40] ^= 1;
  await expect(task.run()).rejects.toBeInstanceOf(DecryptionError);
  expect([held.size, await verdictsOf(studio)]).toEqual([1, []]);
});

it('keeps a template’s PDF on the device, and a release outlives that template', async () => {
  const studio = await newStudio(server);
  const { account, workspace } = studio;
  const layout = await keepTemplate(studio);
  const run = await startRun(studio, layout);
  const device = await deviceOf(account);
  await keepTemplates(device).run(workspace.id);
  expect(await readKeptDocument({ ...account, api: null }, device.vault, layout.document)).toEqual(
    run.pdf,
  );

  await account.api.call(deleteSignatureTemplate, {
    params: (await rowsOf(studio, 'templates'))[0],
  });
  await keepTemplates(device).run(workspace.id);
  expect(await device.vault.keys('templatePdfs')).toEqual([]);
  await signInPerson(studio, run, { name: 'Ana' });
  expect(await verdictsOf(studio)).toEqual(['Ana: genuine']);
});

it('shows an attached release only to those who may see it, and keeps one whose workspace has gone', async () => {
  const [studio, member] = [await newStudio(server), await newStudio(server)];
  await addMember(studio.account, member.account, { [studio.workspace.id]: 'editor' });
  const asEditor = await openWorkspace(member.account, studio.workspace.id);
  const attachedTo = crypto.randomUUID();
  await signInPerson(studio, await startRun(studio, await keepTemplate(studio), { attachedTo }), {
    name: 'Ana',
  });
  const [request] = await rowsOf(studio, 'signatures');
  expect([request.attachedTo, await rowsOf(asEditor, 'signatures')]).toEqual([attachedTo, []]);
  await studio.account.api.call(attachSignatureRequest, {
    params: request,
    body: { attachedTo: null },
  });
  expect(await rowsOf(studio, 'signatures')).toMatchObject([{ attachedTo: null }]);

  const store = openReleaseStore(member.account, memoryStore());
  await store.save(
    'copy',
    await signRelease(await startRun(asEditor, await keepTemplate(asEditor)), { name: 'Ben' }),
  );
  await removeMember(studio.account, member.account);
  await uploadReleases(await deviceOf(member.account), store).run();
  expect(await verdictsOf(member)).toEqual(['Ben: unchecked']);
});

it.each([
  [{ email: '  ' }, undefined],
  [{ email: 'ana@' }, 'Enter an email address like name@example.com.'],
  [{ isGuardian: true, minor: ' ' }, 'Enter the child’s full name.'],
  [{ photo: 'AAAA' }, 'Tick the box, or remove the photo.'],
])('answers the details %j with: %s', (given, message) => {
  const blank = { isGuardian: false, minor: '', email: '', photo: null, photoConsent: false };
  expect(personForm.safeParse({ ...blank, ...given }).error?.issues[0].message).toBe(message);
});
