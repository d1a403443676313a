import { startEmailSignIn } from '@glassine/core/api/contracts/accounts';
import { remindSigner } from '@glassine/core/api/contracts/signatures';
import { DAY, HOUR } from '@glassine/core/clock';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { afterAll, expect, test, vi } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { startTestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import { requestSignatures } from '../../../dev/testing/signatures';
import { composeMail } from './letter';
import { mailboxOf } from './mailbox';
import { isFitForMail } from './names';
import { sendLetter } from './sendLetter';

const server = await startTestServer();
afterAll(() => server.close());

const tryTimes = (length: number, attempt: () => Promise<unknown>) =>
  Promise.allSettled(Array.from({ length }, attempt));

test('what people wrote stays text, and a letter fetches nothing', () => {
  const text = '"><img src=x>';
  const { html } = composeMail({
    to: newEmail(),
    subject: text,
    heading: text,
    paragraphs: [text],
    rows: [text],
    code: text,
    button: { label: text, url: text },
    footnote: text,
  });
  expect(html).toContain('&quot;&gt;&lt;img src=x&gt;');
  expect(html).not.toMatch(/<img|<link|url\(/);
});

test('one network has at most 50 sign-in codes sent to a mailbox in a day', async () => {
  const email = newEmail();
  for (let hour = 0; hour <= 24; hour += 3) {
    await tryTimes(11, () => apiFor(server).call(startEmailSignIn, { body: { email } }));
    server.clock.advance(3 * HOUR);
  }
  expect(await mailsTo(email)).toHaveLength(50);
});

const tagged = (address: string, tag: unknown) => address.replace('@', `+${tag}@`);

async function mailsTo(address: string) {
  await server.jobsDone();
  return server.mail.received.filter(({ to }) => mailboxOf(to) === mailboxOf(address)).reverse();
}

async function passAnHour() {
  server.clock.advance(HOUR);
  await server.pool.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'gatherLetters'), now())`);
  await server.jobsDone();
}

test('addresses that reach one person count as one mailbox', () => {
  const spellings = ['ana@gmail.com', 'a.n.a+x+y@gmail.com', 'ana+@googlemail.com'];
  expect(new Set(spellings.map(mailboxOf)).size).toBe(1);
  expect(mailboxOf('ana@müller.example')).toBe(mailboxOf('ana@xn--mller-kva.example'));
  expect(mailboxOf('anna@gmail.com')).not.toBe(mailboxOf('ana@gmail.com'));
});

test('a mailbox gets 5 invitations a day from one person, who uses up nobody else’s', async () => {
  const [email, sender] = [newEmail(), newEmail()];
  for (const account of ['one', 'two']) {
    const owner = await signUp(server, tagged(sender, account));
    await tryTimes(6, () => inviteTeammate(owner, tagged(email, crypto.randomUUID()), {}));
  }
  expect(await mailsTo(email)).toHaveLength(5);
  await inviteTeammate(await signUp(server), email, {});
  expect(await mailsTo(email)).toHaveLength(6);
});

test('a stranger’s name is in no subject, and one that advertises is in no letter', async () => {
  for (const [name, isShown] of [
    ['Mara Lindqvist', true],
    ['Win at prizes.example', false],
  ] as const) {
    const email = newEmail();
    const owner = await signUp(server, newEmail(), name);
    await inviteTeammate(owner, email, {});
    const { id } = await requestSignatures(await openWorkspace(owner), { emails: [email] });
    await owner.api.call(remindSigner, { params: { id, seat: 0 } });
    const mails = await mailsTo(email);
    expect(mails.map(({ subject }) => subject.includes(name))).toEqual([false, false]);
    expect(mails.map(({ text }) => text.includes(name))).toEqual([isShown, isShown]);
  }
});

test('a name is fit for mail unless it holds a link, an address or a number to ring', () => {
  const names = ['J. R. Smith', 'Studio 54', 'Inês & João, est. 2019', '山田写真館', 'A.B. Foto'];
  expect(names.filter((name) => !isFitForMail(name))).toEqual([]);
  const adverts = [
    'win.example',
    'ｗｉｎ．ｅｘａｍｐｌｅ',
    'win\u200b.example',
    'http://x',
    '@win',
    '0800 12-34-56',
  ];
  expect(adverts.filter(isFitForMail)).toEqual([]);
});

const reminder = { subject: 'Reminder', heading: 'Reminder', paragraphs: [] };

test('past 40 letters of a kind in a day, the rest arrive gathered, within the hour', async () => {
  const to = newEmail();
  const send = (changes = {}) => sendLetter.run(server.ctx, { ...reminder, to, ...changes });
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('The mail server is down'));
  await expect(send()).rejects.toThrow('down');
  for (let n = 1; n <= 45; n++) {
    await send({
      paragraphs: [`No. ${n}.`],
      button: { label: 'Open', url: `https://x.test/${n}` },
    });
  }
  await send({ to: tagged(to, 'other'), paragraphs: ['For the other address.'] });
  await send({ heading: 'Someone asked to start over' });
  expect(await mailsTo(to)).toHaveLength(41);

  await passAnHour();
  const [gathered, ...more] = (await mailsTo(to)).slice(41);
  expect(more).toEqual([]);
  expect(gathered.text.split('\n\n').slice(1)).toEqual(
    [41, 42, 43, 44, 45].map((n) => `No. ${n}. Open: https://x.test/${n}`),
  );
  await passAnHour();
  expect((await mailsTo(to)).slice(42)).toMatchObject([{ to: tagged(to, 'other') }]);
});

test('a new account causes 50 letters a day, and the rest follow the next day', async () => {
  const { email: causedBy } = await signUp(server);
  const subject = crypto.randomUUID();
  const sent = () => server.mail.received.filter((mail) => mail.subject === subject).length;
  await tryTimes(53, () =>
    sendLetter.run(server.ctx, { ...reminder, subject, causedBy, to: newEmail() }),
  );
  await passAnHour();
  expect(sent()).toBe(50);
  server.clock.advance(DAY);
  await passAnHour();
  expect(sent()).toBe(53);
});
