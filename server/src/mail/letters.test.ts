import { startEmailSignIn } from '@glassine/core/api/contracts/accounts';
import { DAY, HOUR } from '@glassine/core/clock';
import { inviteTeammate } from '@glassine/core/team/manageTeam';
import { afterAll, expect, test, vi } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { apiFor } from '../../../dev/testing/service';
import { composeMail } from './letter';
import { sendLetter } from './sendLetter';

const server = await startTestServer();
afterAll(() => server.close());

const tryTimes = (length: number, attempt: () => Promise<unknown>) =>
  Promise.allSettled(Array.from({ length }, attempt));

async function countFor(address: string) {
  await server.jobsDone();
  return server.mail.received.filter(({ to }) => to === address).length;
}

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

test('a mailbox gets at most 50 sign-in codes in a day', async () => {
  const email = newEmail();
  for (let hour = 0; hour < 6; hour++) {
    await tryTimes(11, () => apiFor(server).call(startEmailSignIn, { body: { email } }));
    server.clock.advance(HOUR);
  }
  expect(await countFor(email)).toBe(50);
});

test('a mailbox gets 5 invitations a day from one owner, and 20 from all of them', async () => {
  const email = newEmail();
  const counts = [];
  for (let owners = 0; owners < 5; owners++) {
    const owner = await signUp(server);
    await tryTimes(6, () => inviteTeammate(owner, email, {}));
    counts.push(await countFor(email));
  }
  expect(counts).toEqual([5, 10, 15, 20, 20]);
});

test('letters of one kind stop at 40 a day, not counting those that could not be sent', async () => {
  const letter = { to: newEmail(), subject: 'Reminder', heading: 'Reminder', paragraphs: [] };
  const send = (changes = {}) => sendLetter.run(server.ctx, { ...letter, ...changes });
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('The mail server is down'));
  await expect(send()).rejects.toThrow('down');
  await tryTimes(45, () => send());
  expect(await countFor(letter.to)).toBe(40);

  await send({ heading: 'Someone asked to start over' });
  server.clock.advance(DAY);
  await send();
  expect(await countFor(letter.to)).toBe(42);
});
