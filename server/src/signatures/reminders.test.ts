import { recordHandOver, remindSigner } from '@glassine/core/api/contracts/signatures';
import {
  getSigning,
  readSigningDocument,
  reportViewed,
} from '@glassine/core/api/contracts/signing';
import { DAY } from '@glassine/core/clock';
import { buildSignedCopy, sign } from '@glassine/core/signatures/signerVisit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  signAs,
} from '../../../dev/testing/signatures';
import { expireSignatureRequests } from './endRequest';
import { remindSigners } from './reminders';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function remindersTo(address: string | undefined) {
  await server.jobsDone();
  return server.mail.received.filter(
    ({ to, subject }) => to === address && subject.startsWith('Reminder'),
  );
}

async function passDays(days: number) {
  server.clock.advance(days * DAY);
  await Promise.all([remindSigners.run(server.ctx), remindSigners.run(server.ctx)]);
}

it('reminds on days 3 and 7, with no link or title, and only those who have yet to sign', async () => {
  const sent = await requestSignatures(await newStudio(server), {
    emails: [newEmail(), newEmail()],
  });
  await signAs(server, sent, 'Ben', 1);
  const counts = [];
  for (let day = 1; day <= 9; day++) {
    await passDays(1);
    counts.push((await remindersTo(sent.emails[0])).length);
  }
  expect(counts).toEqual([0, 0, 1, 1, 1, 1, 2, 2, 2]);
  expect(await remindersTo(sent.emails[1])).toEqual([]);
  const [reminder] = await remindersTo(sent.emails[0]);
  expect(reminder?.text).toContain('Open the link in their message');
  expect(JSON.stringify(reminder)).not.toMatch(/https?:|Model release/);
});

it('sends no reminder until the link has been handed over, and one a day when asked', async () => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio, { handedOver: false });
  const params = { id: sent.id, seat: 0 };
  const remind = () => studio.account.api.call(remindSigner, { params });
  await passDays(8);
  await expect(remind()).rejects.toMatchObject({ code: 'not_handed_over' });
  await studio.account.api.call(recordHandOver, { params });
  await passDays(1);
  expect(await remindersTo(sent.emails[0])).toEqual([]);

  await remind();
  await expect(remind()).rejects.toMatchObject({ code: 'reminded_recently' });
  await passDays(1);
  await remind();
  expect(await remindersTo(sent.emails[0])).toHaveLength(2);
});

it('counts only the reminders that were sent against an address’s ten a day', async () => {
  const studio = await newStudio(server);
  const emails = [newEmail()];
  const outcomes = [];
  for (let count = 0; count < 11; count++) {
    const params = { id: (await requestSignatures(studio, { emails })).id, seat: 0 };
    const press = () =>
      studio.account.api.call(remindSigner, { params }).then(
        () => 'sent',
        ({ code }) => code,
      );
    outcomes.push([await press(), await press()]);
  }
  expect(outcomes).toEqual([
    ...Array(10).fill(['sent', 'reminded_recently']),
    ['rate_limited', 'rate_limited'],
  ]);
  expect(await remindersTo(emails[0])).toHaveLength(10);
});

it('reminds a signer who has opened the document, even if no hand-over was recorded', async () => {
  const studio = await newStudio(server);
  const sent = await requestSignatures(studio, { handedOver: false });
  await (await openAsSigner(server, sent)).link.api.call(reportViewed);
  await studio.account.api.call(remindSigner, { params: { id: sent.id, seat: 0 } });
  await passDays(3);
  expect(await remindersTo(sent.emails[0])).toHaveLength(2);
});

it('expires after 30 days, before the nightly job has run, and leaves signed requests alone', async () => {
  const studio = await newStudio(server);
  const [late, inTime] = [await requestSignatures(studio), await requestSignatures(studio)];
  const signing = await openAsSigner(server, late);
  server.clock.advance(29.9 * DAY);
  const signed = await signAs(server, inTime, 'Ana');
  expect((await requestOf(studio, late)).status).toBe('sent');
  await passDays(0.1);

  expect((await requestOf(studio, late)).status).toBe('expired');
  expect(await signing.link.api.call(getSigning)).toMatchObject({ standing: 'expired' });
  await expect(sign(signing, await fillIn([], 'Ana'))).rejects.toMatchObject({
    code: 'signature_expired',
  });
  expect(await signing.link.api.download(readSigningDocument, {})).not.toHaveLength(0);

  await expireSignatureRequests.run(server.ctx);
  const { rows } = await server.pool.query(
    'select status from signature_requests where workspace_id = $1 order by created_at',
    [studio.workspace.id],
  );
  expect(rows).toEqual([{ status: 'expired' }, { status: 'signed' }]);
  expect(await buildSignedCopy(signed)).not.toHaveLength(0);
});
