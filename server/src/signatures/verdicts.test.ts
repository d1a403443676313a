import { flagInvalidAnswers } from '@glassine/core/api/contracts/signatures';
import { submitAnswers } from '@glassine/core/api/contracts/signing';
import { hashAnswers, hashTerms } from '@glassine/core/signatures/formats/hashes';
import { sealedAnswers } from '@glassine/core/signatures/formats/sealed';
import { settle } from '@glassine/core/signatures/settle';
import { buildSignedCopy } from '@glassine/core/signatures/signerVisit';
import { stageAt } from '@glassine/core/signatures/timeline';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { devReceipts } from '../../../dev/standIns/receipts';
import { newEmail } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import {
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
} from '../../../dev/testing/signatures';

const receipts = { ...devReceipts };
const server = await startTestServer({ adapters: { receipts } });
const studio = await newStudio(server);
afterAll(() => server.close());

const loseKey = () => (receipts.publicKeys = [Buffer.alloc(32, 1).toString('base64')]);
const putKeyBack = () => (receipts.publicKeys = devReceipts.publicKeys);
beforeEach(() => void putKeyBack());

const UNCHECKED = { code: 'signature_unchecked' };
const stageOf = async (sent) => stageAt(await requestOf(studio, sent), server.clock.now());
const check = async (sent, account = studio.account) =>
  settle(account, studio.workspace, await requestOf(studio, sent));

it('waits for a receipt key that the server no longer lists', async () => {
  const sent = await requestSignatures(studio);
  const signing = await signAs(server, sent, 'Ana');
  loseKey();
  await expect(check(sent)).rejects.toMatchObject(UNCHECKED);
  await expect(buildSignedCopy(signing)).rejects.toMatchObject(UNCHECKED);
  expect(await stageOf(sent)).toBe('checking');
  putKeyBack();
  expect(await settleAndRead(studio, sent)).toEqual(await buildSignedCopy(signing));
});

it('takes back what release 1.0 marked invalid for an unknown key, so that the rest can sign', async () => {
  const sent = await requestSignatures(studio, { emails: [newEmail(), newEmail()] });
  const flag = () =>
    studio.account.api.call(flagInvalidAnswers, { params: { id: sent.id }, body: { seats: [0] } });
  await signAs(server, sent, 'Ana');
  await flag();
  loseKey();
  await expect(check(sent)).rejects.toMatchObject(UNCHECKED);
  expect(await stageOf(sent)).toBe('viewed');

  putKeyBack();
  await signAs(server, sent, 'Ben', 1);
  await flag();
  await check(sent);
  expect(await stageOf(sent)).toBe('signed');
  expect((await requestOf(studio, sent)).signers).toMatchObject([{ isInvalid: false }, {}]);
});

it.each([
  ['{"version":2}', 'checking'],
  ['{"version":1}', 'invalid'],
])('leaves the answers %s as %s, however often it checks', async (answers, stage) => {
  const sent = await requestSignatures(studio);
  const { link, termsText } = await openAsSigner(server, sent);
  const answersEnc = await sealedAnswers.seal(link.cipher, link.shareKey, sent.id, answers);
  await link.api.call(submitAnswers, {
    body: { documentHash: hashTerms(termsText), answersHash: hashAnswers(answers), answersEnc },
  });
  for (let round = 0; round < 2; round++) {
    await check(sent).catch((error) => expect(error).toMatchObject(UNCHECKED));
    expect(await stageOf(sent)).toBe(stage);
  }
});

it.each([
  [1, 'signed'],
  [Infinity, 'checking'],
])(
  'is not invalid when the device’s cipher fails %s times on the answers',
  async (times, stage) => {
    const sent = await requestSignatures(studio);
    await signAs(server, sent, 'Ana');
    const { primitives } = studio.account;
    let failures = 0;
    const decrypt = (key, bytes, label) =>
      Buffer.from(label).includes('signature answers') && failures++ < times
        ? Promise.reject(new RangeError('Out of memory'))
        : primitives.decrypt(key, bytes, label);
    await check(sent, { ...studio.account, primitives: { ...primitives, decrypt } }).catch(
      () => null,
    );
    expect(failures).toBeGreaterThan(0);
    expect(await stageOf(sent)).toBe(stage);
  },
);
