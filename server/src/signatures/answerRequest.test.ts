import {
  cancelSignatureRequest,
  flagInvalidAnswers,
} from '@glassine/core/api/contracts/signatures';
import {
  getSigning,
  listSubmissions,
  readSigningDocument,
  reportViewed,
  submitAnswers,
} from '@glassine/core/api/contracts/signing';
import { offline } from '@glassine/core/api/errors';
import { countersign } from '@glassine/core/signatures/countersign';
import { loadReason } from '@glassine/core/signatures/requests';
import { settle } from '@glassine/core/signatures/settle';
import { shownStageAt, stageAt, timelineOf } from '@glassine/core/signatures/timeline';
import { hashTerms } from '@glassine/core/signatures/formats/hashes';
import { isSignedByItsKey } from '@glassine/core/signatures/formats/receipt';
import {
  buildSignedCopy,
  decline,
  openSigning,
  sign,
  trackAnswer,
} from '@glassine/core/signatures/signerVisit';
import { newBrowserToken } from '@glassine/core/visitors/bearer';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { primitives } from '../../../dev/testing/primitives';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { visit, visitorApi } from '../../../dev/testing/sharing';
import { newStudio } from '../../../dev/testing/sharingStudio';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
} from '../../../dev/testing/signatures';
import { agreementFields } from '../../../dev/testing/signaturesDocuments';

let server: TestServer;
let studio: OpenWorkspace;
beforeAll(async () => {
  server = await startTestServer();
  studio = await newStudio(server);
});
afterAll(() => server.close());

const couple = () => [newEmail(), newEmail()];
const stageOf = async (sent: { id: string }) =>
  stageAt(await requestOf(studio, sent), server.clock.now());

async function activityOf({ id }: { id: string }) {
  const { rows } = await server.pool.query(
    'select kind from activity_entries where subject_id = $1 order by updated_at',
    [id],
  );
  return rows.map(({ kind }) => kind);
}

it('goes from sent through viewed to signed, and gives both sides the same PDF', async () => {
  const sent = await requestSignatures(studio, { fields: agreementFields() });
  const signing = await openAsSigner(server, sent);
  expect(await stageOf(sent)).toBe('sent');
  await Promise.all([signing.link.api.call(reportViewed), signing.link.api.call(reportViewed)]);
  expect(await stageOf(sent)).toBe('viewed');

  const receipt = await sign(signing, await fillIn(signing.fields, 'Ana Ruiz'));
  expect([isSignedByItsKey(receipt), receipt.publicKey]).toEqual([
    true,
    server.ctx.receipts.publicKeys[0],
  ]);
  expect(JSON.parse(receipt.statement)).toMatchObject({
    requestId: sent.id,
    email: sent.emails[0],
    senderEmail: studio.account.email,
    confirmedAt: expect.any(Number),
    ipAddress: '127.0.0.1',
  });
  expect(await stageOf(sent)).toBe('checking');
  expect(await settleAndRead(studio, sent)).toEqual(await buildSignedCopy(signing));
  expect(await stageOf(sent)).toBe('signed');
  expect(await activityOf(sent)).toEqual(['signatureViewed', 'signatureSigned']);

  const request = await requestOf(studio, sent);
  expect(timelineOf(request, request.signers[0]!, Date.now()).map(({ kind }) => kind)).toEqual([
    'sent',
    'confirmed',
    'viewed',
    'signed',
  ]);
});

it('makes one signature and one notification of submits that race', async () => {
  const sent = await requestSignatures(studio);
  const signing = await openAsSigner(server, sent);
  const filled = await fillIn([], 'Ana');
  const receipts = await Promise.all([1, 2, 3].map(() => sign(signing, filled)));
  expect(new Set(receipts.map(({ signature }) => signature)).size).toBe(1);
  expect(await activityOf(sent)).toEqual(['signatureSigned']);
});

it('takes the same answers again from any browser, and refuses others as already signed', async () => {
  const sent = await requestSignatures(studio, { fields: agreementFields(), countersign: true });
  const [first, second] = [await openAsSigner(server, sent), await openAsSigner(server, sent)];
  const filled = await fillIn(first.fields, 'Ana');
  const receipt = await sign(first, filled);
  expect(await sign(second, { ...filled, ticked: filled.ticked.toReversed() })).toEqual(receipt);
  const refusal = { code: 'already_signed' };
  await expect(sign(second, { ...filled, ticked: filled.ticked.slice(1) })).rejects.toMatchObject(
    refusal,
  );

  const request = await requestOf(studio, sent);
  const signOwn = async (name: string) =>
    countersign(studio.account, request, await fillIn([], name));
  await signOwn('Mara');
  await signOwn('Mara');
  await expect(signOwn('Mara Lindqvist')).rejects.toMatchObject(refusal);
});

it('tells each of a signer’s pages whether the answer on record is its own, through lost replies', async () => {
  const sent = await requestSignatures(studio);
  const signing = await openAsSigner(server, sent);
  const [winner, loser, decliner, idle] = [1, 2, 3, 4].map(() => trackAnswer(signing));
  const losingFirstReply = async (page, name: string) => {
    const filled = await fillIn([], name);
    const answer = vi.fn(() => sign(signing, filled));
    answer.mockImplementationOnce(() =>
      sign(signing, filled).finally(() => Promise.reject(offline())),
    );
    await expect(page.send(answer)).rejects.toMatchObject({ code: 'offline' });
  };
  await losingFirstReply(winner, 'Ana');
  await losingFirstReply(loser, 'Anna');
  await expect(decliner.send(() => decline(signing, ''))).rejects.toMatchObject({ status: 409 });

  const pages = await Promise.all(
    [winner, loser, decliner, idle].map((page) => page.readProgress()),
  );
  expect(pages.map(({ answeredElsewhere }) => answeredElsewhere)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

it('keeps one signed PDF when two devices build it at once', async () => {
  const own = await newStudio(server);
  const sent = await requestSignatures(own);
  await signAs(server, sent, 'Ana');
  await Promise.all([settleAndRead(own, sent), settleAndRead(own, sent)]);
  const stored = await server.pool.query(
    `select from files where purpose = 'signed' and workspace_id = $1`,
    [own.workspace.id],
  );
  expect(stored.rowCount).toBe(1);
});

it('waits for every signer and the countersignature, then tells the signers', async () => {
  const sent = await requestSignatures(studio, { emails: couple(), countersign: true });
  const [first] = await Promise.all([
    signAs(server, sent, 'Ana', 0),
    signAs(server, sent, 'Ben', 1),
  ]);
  expect(await stageOf(sent)).toBe('viewed');
  await expect(first.link.api.call(listSubmissions)).rejects.toMatchObject({ code: 'not_signed' });

  await countersign(studio.account, await requestOf(studio, sent), await fillIn([], 'Mara'));
  expect(await settleAndRead(studio, sent)).toEqual(await buildSignedCopy(first));
  await server.jobsDone();
  const told = server.mail.received
    .filter(({ subject }) => subject.includes('signed copy'))
    .map(({ to }) => to);
  expect(told).toEqual(expect.arrayContaining(sent.emails));
});

it('ends for everyone at one decline, and keeps the reason encrypted', async () => {
  const sent = await requestSignatures(studio, { emails: couple() });
  const [first, second] = [
    await openAsSigner(server, sent, 0),
    await openAsSigner(server, sent, 1),
  ];
  await decline(first, 'The fee is wrong');
  await decline(await openAsSigner(server, sent, 0), ' The fee is wrong ');
  for (const other of ['Said twice', '']) {
    await expect(decline(first, other)).rejects.toMatchObject({ code: 'already_declined' });
  }

  await expect(sign(second, await fillIn([], 'Ben'))).rejects.toMatchObject({
    code: 'signature_declined',
  });
  const request = await requestOf(studio, sent);
  expect(request).toMatchObject({ status: 'declined', signers: [{}, { status: 'sent' }] });
  expect(await loadReason(studio.account, request, request.signers[0]!.reasonEnc!)).toBe(
    'The fee is wrong',
  );
  expect(await activityOf(sent)).toEqual(['signatureDeclined']);
});

it('never changes a final status', async () => {
  const sent = await requestSignatures(studio);
  const params = { id: sent.id };
  const signing = await signAs(server, sent, 'Ana');
  await settleAndRead(studio, sent);
  const { api } = studio.account;
  await expect(decline(signing, '')).rejects.toMatchObject({ status: 409 });
  await expect(api.call(cancelSignatureRequest, { params })).rejects.toMatchObject({ status: 409 });
  await expect(
    api.call(flagInvalidAnswers, { params, body: { seats: [0] } }),
  ).rejects.toMatchObject({ status: 409 });
  await signing.link.api.call(reportViewed);
  expect(await stageOf(sent)).toBe('signed');
});

it('lets exactly one of a signature and a cancellation win', async () => {
  const sent = await requestSignatures(studio);
  const signing = await openAsSigner(server, sent);
  const filled = await fillIn([], 'Ana');
  const [signed, cancelled] = await Promise.allSettled([
    sign(signing, filled),
    studio.account.api.call(cancelSignatureRequest, { params: { id: sent.id } }),
  ]);
  expect(signed.status).not.toBe(cancelled.status);
  expect((await requestOf(studio, sent)).status).toBe(
    signed.status === 'fulfilled' ? 'signed' : 'cancelled',
  );
});

it('takes a cancelled document back only from someone who has not opened it', async () => {
  const sent = await requestSignatures(studio, { emails: [...couple(), newEmail()] });
  const [signed, viewed] = [
    await signAs(server, sent, 'Ana', 0),
    await openAsSigner(server, sent, 1),
  ];
  await viewed.link.api.call(reportViewed);
  await studio.account.api.call(cancelSignatureRequest, { params: { id: sent.id } });

  for (const { link, original } of [signed, viewed]) {
    const reopened = await openSigning(link);
    expect(reopened.progress.standing).toBe('cancelled');
    expect(await reopened.original).toEqual(await original);
  }
  const { api } = await visit(server, sent.urls[2]!, { email: sent.emails[2] });
  const attempts = [api.download(readSigningDocument, {}), api.call(getSigning)];
  for (const attempt of await Promise.allSettled(attempts)) {
    expect(attempt).toMatchObject({ reason: { code: 'signature_cancelled' } });
  }
});

it('is shown as under way once one of two has signed, and until it expires', async () => {
  const sent = await requestSignatures(studio, { emails: couple() });
  await (await visit(server, sent.urls[1], { email: sent.emails[1] })).api.call(reportViewed);
  expect(shownStageAt(await requestOf(studio, sent), server.clock.now())).toBe('viewed');
  await signAs(server, sent, 'Ana', 0);
  const request = await requestOf(studio, sent);
  const stages = [server.clock.now(), request.expiresAt].map((at) => shownStageAt(request, at));
  expect(stages).toEqual(['underWay', 'expired']);
});

it('reads as not sent while anyone lacks their link, even once another has signed', async () => {
  const sent = await requestSignatures(studio, { emails: couple(), handedOver: false });
  const stage = async () => stageAt(await requestOf(studio, sent), server.clock.now());
  await signAs(server, sent, 'Ana', 0);
  expect(await stage()).toBe('unsent');
  await openAsSigner(server, sent, 1);
  expect(await stage()).toBe('viewed');
});

it('does not let one signer answer through another’s link', async () => {
  const sent = await requestSignatures(studio, { emails: couple() });
  const browserToken = newBrowserToken(primitives);
  await visit(server, sent.urls[0]!, { email: sent.emails[0], browserToken });

  await expect(visit(server, sent.urls[1]!, { browserToken })).rejects.toMatchObject({
    code: 'signer_needed',
  });
  await expect(
    visit(server, sent.urls[1]!, { email: sent.emails[0], browserToken }),
  ).rejects.toMatchObject({ code: 'not_recipient' });
  const body = { documentHash: 'a'.repeat(64), answersHash: 'a'.repeat(64), answersEnc: 'AAAA' };
  await expect(
    visitorApi(server, sent.urls[1]!, browserToken).call(submitAnswers, { body }),
  ).rejects.toMatchObject({ code: 'signer_needed' });
});

it('gives no receipt for other terms, and flags answers that will not decrypt', async () => {
  const sent = await requestSignatures(studio, { emails: couple() });
  const { link, termsText } = await openAsSigner(server, sent);
  const body = { documentHash: 'a'.repeat(64), answersHash: 'a'.repeat(64), answersEnc: 'AAAA' };
  await expect(link.api.call(submitAnswers, { body })).rejects.toMatchObject({
    code: 'other_document',
  });

  await link.api.call(submitAnswers, { body: { ...body, documentHash: hashTerms(termsText) } });
  await settle(studio.account, studio.workspace, await requestOf(studio, sent));
  expect(await stageOf(sent)).toBe('invalid');
  await expect(signAs(server, sent, 'Ben', 1)).rejects.toMatchObject({ code: 'signature_invalid' });
});
