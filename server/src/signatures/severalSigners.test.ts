import { remindSigner } from '@glassine/core/api/contracts/signatures';
import { DAY } from '@glassine/core/clock';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { countersign, loadAnswersSoFar } from '@glassine/core/signatures/countersign';
import {
  listEarlier,
  placeAnswers,
  seatsSeen,
} from '@glassine/core/signatures/formats/placedAnswers';
import { decline, sign, trackAnswer } from '@glassine/core/signatures/signerVisit';
import { afterAll, expect, it } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import {
  fillIn,
  openAsSigner,
  requestOf,
  requestSignatures,
  signAs,
} from '../../../dev/testing/signatures';
import { agreementFields } from '../../../dev/testing/signaturesDocuments';
import { remindSigners } from './reminders';

const server = await startTestServer();
const studio = await newStudio(server);
afterAll(() => server.close());

const sendToTwo = (options) =>
  requestSignatures(studio, { emails: [newEmail(), newEmail()], ...options });

async function lettersTo(address) {
  await server.jobsDone();
  return server.mail.received.filter(
    ({ to, subject }) => to === address && !subject.includes('code'),
  );
}

it('takes signers in order, and tells and reminds each only from their turn', async () => {
  const sent = await sendToTwo({ inOrder: true, countersign: true });
  const second = await openAsSigner(server, sent, 1);
  const filled = await fillIn([], 'Ben');
  const signLast = async () => countersign(studio.account, await requestOf(studio, sent), filled);
  await expect(sign(second, filled)).rejects.toMatchObject({ code: 'not_your_turn' });
  await expect(
    studio.account.api.call(remindSigner, { params: { id: sent.id, seat: 1 } }),
  ).rejects.toMatchObject({ code: 'not_their_turn' });

  const subjectsAfter = async (days) => {
    server.clock.advance(days * DAY);
    await remindSigners.run(server.ctx);
    return (await lettersTo(sent.emails[1])).map(({ subject }) => subject.slice(0, 14)).sort();
  };
  expect(await subjectsAfter(4)).toEqual([]);
  await signAs(server, sent, 'Ana');
  expect(await subjectsAfter(2)).toEqual(['It’s your turn']);
  expect(await subjectsAfter(1)).toEqual(['It’s your turn', expect.stringMatching(/^Reminder/)]);
  for (const { text } of await lettersTo(sent.emails[1]))
    expect(text.match(/\d+\s\w+\sat\s\d\d:\d\d\sUTC/g)).toHaveLength(2);

  await expect(signLast()).rejects.toMatchObject({ code: 'not_your_turn' });
  await signAs(server, sent, 'Ben', 1);
  await signLast();
  const { status, signers } = await requestOf(studio, sent);
  expect(status).toBe('signed');
  expect(await fetchLinkUrl(studio.account, studio.workspace, signers[0].linkId, sent.id)).toBe(
    sent.urls[0],
  );
});

it('lets nobody sign past a condition that they have not been shown', async () => {
  const fields = [{ ...agreementFields()[2], kind: 'text', label: 'Conditions' }];
  const sent = await sendToTwo({ fields, countersign: true });
  const request = await requestOf(studio, sent);
  const [first, second] = [await openAsSigner(server, sent), await openAsSigner(server, sent, 1)];
  const stale = await loadAnswersSoFar(studio.account, request);
  await sign(first, await fillIn(fields, 'Ana', 'No social media'));

  const filled = await fillIn([], 'Ben');
  const signLast = ({ terms, signed }) =>
    countersign(studio.account, request, filled, seatsSeen(terms, signed));
  await expect(sign(second, filled)).rejects.toMatchObject({ code: 'answers_unseen' });
  await expect(signLast(stale)).rejects.toMatchObject({ code: 'answers_unseen' });

  const progress = await trackAnswer(second).readProgress();
  const fresh = await loadAnswersSoFar(studio.account, request);
  expect(listEarlier(placeAnswers(second.terms, progress.earlier))).toMatchObject([
    { by: 'Ana', listed: [{ text: 'No social media' }] },
  ]);
  await sign({ ...second, progress }, filled);
  // Ben had nothing to fill in, so there is nothing of his to read first.
  await signLast(fresh);
  expect((await requestOf(studio, sent)).status).toBe('signed');
});

it('tells those who had signed, and nobody else, when another declines', async () => {
  const sent = await sendToTwo({ emails: [newEmail(), newEmail(), newEmail()] });
  await signAs(server, sent, 'Ana');
  await decline(await openAsSigner(server, sent, 1), 'Too dear');
  const letters = await Promise.all(sent.emails.map(lettersTo));
  expect(letters).toMatchObject([[{ subject: expect.stringContaining('was declined') }], [], []]);
});
