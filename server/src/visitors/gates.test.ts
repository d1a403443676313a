import { changeLink, revokeLink, type LinkSettings } from '@glassine/core/api/contracts/sharing';
import {
  enterPasscode,
  nameVisitor,
  readSharedFile,
  sendVisitorCode,
  verifyVisitorCode,
} from '@glassine/core/api/contracts/visitors';
import { DAY, MINUTE } from '@glassine/core/clock';
import { newBrowserToken } from '@glassine/core/visitors/bearer';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { primitives } from '../../../dev/testing/primitives';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { proveEmail, shareItems, visit, visitorApi } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio, readText } from '../../../dev/testing/sharingStudio';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function sentLink(settings: Partial<LinkSettings> = {}) {
  const open = await newStudio(server);
  const [file] = await addFiles(open, ['a.jpg']);
  const { url, linkId } = await shareItems(open, [file.id], settings);
  const params = { id: linkId };
  const change = (body: Partial<LinkSettings>) =>
    open.account.api.call(changeLink, { params, body });
  return { open, file, url, params, change };
}

const codeOf = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'allowed',
    ({ code }) => code,
  );

test('a wrong secret is answered like a link that does not exist', async () => {
  const [mine, other] = await Promise.all([sentLink(), sentLink()]);
  const mixed = `${mine.url.split('#')[0]}#${other.url.split('#')[1]}`;
  expect(await codeOf(visit(server, mixed))).toBe('link_unknown');
});

test('a link yields nothing after its expiry, until it is extended', async () => {
  const { file, url, change } = await sentLink({ expiresAt: server.clock.now() + DAY });
  const link = await visit(server, url);
  server.clock.advance(DAY);

  const attempts = [
    visit(server, url),
    namesSeen(link),
    readText(link, file),
    readText(link, file, 'thumbnail'),
  ];
  expect(await Promise.all(attempts.map(codeOf))).toEqual(Array(4).fill('link_expired'));
  expect(await codeOf(change({ expiresAt: server.clock.now() - 1 }))).toBe('expiry_passed');
  await change({ expiresAt: null });
  expect(await namesSeen(link)).toEqual(['a.jpg']);
});

test('a link yields nothing after revocation', async () => {
  const { open, file, url, params } = await sentLink();
  const link = await visit(server, url);
  await open.account.api.call(revokeLink, { params });

  const attempts = [visit(server, url), namesSeen(link), readText(link, file)];
  expect(await Promise.all(attempts.map(codeOf))).toEqual(Array(3).fill('link_revoked'));
});

describe('recipients', () => {
  test('a link yields nothing to someone who is no recipient', async () => {
    const [client, stranger] = [newEmail(), newEmail()];
    const { file, url } = await sentLink({ recipients: [client] });
    const api = visitorApi(server, url);

    expect(await codeOf(visit(server, url))).toBe('email_needed');
    expect(await codeOf(proveEmail(server, api, stranger))).toBe('not_recipient');
    expect(server.mail.received.filter(({ to }) => to === stranger)).toEqual([]);

    await api.call(sendVisitorCode, { body: { email: client } });
    const code = server.mail.codeFor(client) === '000000' ? '000001' : '000000';
    expect(await codeOf(api.call(verifyVisitorCode, { body: { email: client, code } }))).toBe(
      'wrong_code',
    );
    expect(
      await codeOf(
        api.download(readSharedFile, { params: { id: file.id, rendition: 'thumbnail' } }),
      ),
    ).toBe('email_needed');
  });

  test('a recipient gets in, and is out again at the next request once taken off', async () => {
    const client = newEmail();
    const { file, url, change } = await sentLink({ recipients: [` ${client.toUpperCase()} `] });
    const link = await visit(server, url, { email: client });
    expect(await readText(link, file)).toBe('original of a.jpg');

    await change({ recipients: [newEmail()] });
    expect(await codeOf(readText(link, file))).toBe('email_needed');
  });
});

describe('passcodes', () => {
  test('one is given once, in any case, and a new one is asked for afresh', async () => {
    const { file, url, change } = await sentLink({ passcode: 'Lago di Braies' });
    expect(await codeOf(visit(server, url))).toBe('passcode_needed');
    expect(await codeOf(visit(server, url, { email: newEmail() }))).toBe('passcode_needed');
    expect(await codeOf(visit(server, url, { passcode: 'lago' }))).toBe('wrong_passcode');

    const link = await visit(server, url, { passcode: ' lago DI braies ' });
    await change({ allowDownload: true });
    expect(await readText(link, file)).toBe('original of a.jpg');
    await change({ passcode: 'Tre Cime' });
    expect(await codeOf(readText(link, file))).toBe('passcode_needed');
    await change({ passcode: null });
    expect(await codeOf(readText(link, file))).toBe('allowed');
  });

  test('a browser that keeps guessing waits, while another on its wifi gets in', async () => {
    const { url } = await sentLink({ passcode: '4127' });
    const api = visitorApi(server, url);
    const guess = (passcode: string) => codeOf(api.call(enterPasscode, { body: { passcode } }));
    for (let wrong = 0; wrong < 6; wrong++) await guess(`000${wrong}`);

    expect(await guess('4127')).toBe('rate_limited');
    expect(await codeOf(visit(server, url, { passcode: '4127' }))).toBe('allowed');
    server.clock.advance(15 * MINUTE);
    expect(await guess('4127')).toBe('allowed');
  });

  test('200 guests behind one address all get in', async () => {
    const { url } = await sentLink({ passcode: '4127' });
    const ids = new Set();
    for (let table = 0; table < 20; table++) {
      await codeOf(visit(server, url, { passcode: '4172' }));
      const guests = await Promise.all(
        Array.from({ length: 10 }, () => visit(server, url, { passcode: '4127' })),
      );
      for (const { visitor } of guests) ids.add(visitor.id);
    }
    expect(ids.size).toBe(200);
  });
});

describe('who a visitor is', () => {
  test('one browser is one person, in two tabs at once and through another link', async () => {
    const { open, file, url } = await sentLink();
    const other = await shareItems(open, [file.id]);
    const browserToken = newBrowserToken(primitives);
    const visits = await Promise.all(
      [url, url, other.url].map((one) => visit(server, one, { browserToken })),
    );
    expect(new Set(visits.map(({ visitor }) => visitor.id)).size).toBe(1);
  });

  test('a session on an open link passes no gate of another', async () => {
    const { open, file, url } = await sentLink();
    const locked = await shareItems(open, [file.id], { passcode: '4127' });
    const browserToken = newBrowserToken(primitives);
    await visit(server, url, { browserToken });
    expect(await codeOf(visit(server, locked.url, { browserToken }))).toBe('passcode_needed');
  });

  test('a proved address is the same person in another browser, and keeps a name given there', async () => {
    const { url } = await sentLink();
    const email = newEmail();
    const phone = await visit(server, url, { email });
    const laptop = await visit(server, url);
    await laptop.api.call(nameVisitor, { body: { label: '  Anna \n Rossi ' } });
    expect(await proveEmail(server, laptop.api, email)).toEqual({
      id: phone.visitor.id,
      email,
      label: 'Anna Rossi',
    });
  });

  test('two addresses proved in one browser stay two people', async () => {
    const { url } = await sentLink();
    const [anna, marco] = [newEmail(), newEmail()];
    const { api, visitor } = await visit(server, url, { email: anna });
    expect((await proveEmail(server, api, marco)).id).not.toBe(visitor.id);
    expect((await proveEmail(server, api, anna)).id).toBe(visitor.id);
  });
});
