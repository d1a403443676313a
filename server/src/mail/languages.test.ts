import { changeLink } from '@glassine/core/api/contracts/sharing';
import { remindSigner } from '@glassine/core/api/contracts/signatures';
import { createApi } from '@glassine/core/api/transport/client';
import { createRequest } from '@glassine/core/requests/fileRequest';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { replyAs } from '../../../dev/testing/review';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail, visitorApi } from '../../../dev/testing/sharing';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { requestSignatures } from '../../../dev/testing/signatures';
import { browserLanguage } from '../http/language';
import { mailClientNews } from '../notifications/mailClients';

const server = await startTestServer();
afterAll(() => server.close());

function proveFrom(languages: string, url: string, email: string) {
  const own = { ...visitorApi(server, url).headers(), 'accept-language': languages };
  async function text({ url, headers, ...request }) {
    const reply = await fetch(url, { ...request, headers: { ...headers, ...own } });
    return { status: reply.status, body: await reply.text() };
  }
  return proveEmail(server, createApi({ baseUrl: server.url, transport: { text } }), email);
}

async function lastMailTo(email: string) {
  await server.jobsDone();
  return server.mail.received.find(({ to }) => to === email);
}

test.each([
  ['de-CH,de;q=0.9,en;q=0.8', 'de'],
  ['ca, ES-419;q=0.9, fr;q=0.5', 'es'],
  ['en-US,en;q=0.9,fr;q=0.8', 'en'],
  ['frr,ja', 'en'],
  ['*', 'en'],
  [undefined, 'en'],
])('a browser that asks for %s gets %s', (asked, language) => {
  expect(browserLanguage({ headers: { 'accept-language': asked } })).toBe(language);
});

test('a client’s mail follows their browser, until the link names a language', async () => {
  const { open, owner, gallery, photos, url, linkId } = await publishShoot(server);
  const [ana, ben] = [newEmail(), newEmail()];
  async function replyTo({ id }) {
    await replyAs(owner, gallery, { photoId: photos[0], visitorId: id }, 'Warmer now');
    await mailClientNews.run(server.ctx, { galleryId: gallery.id });
  }

  const anaVisitor = await proveFrom('de-AT', url, ana);
  expect((await lastMailTo(ana)).subject).toBe('Ihr Code zum Öffnen des Links');
  await replyTo(anaVisitor);
  const news = await lastMailTo(ana);
  expect(news.subject).toMatch(/ hat Ihnen eine Antwort geschrieben$/);
  expect(news.html).toContain('<html lang="de">');
  expect(news.text).toContain('Diese E-Mails abbestellen');

  await owner.api.call(changeLink, { params: { id: linkId }, body: { language: 'fr' } });
  const benVisitor = await proveFrom('de-AT', url, ben);
  expect((await lastMailTo(ben)).subject).toBe('Votre code pour ouvrir le lien');
  await replyTo(benVisitor);
  expect((await lastMailTo(ben)).subject).toMatch(/ vous a laissé une réponse$/);

  const renewed = await renewLink(open, linkId, gallery.id);
  expect(await open.rows.fetch('links')).toContainEqual(
    expect.objectContaining({ id: renewed.linkId, language: 'fr' }),
  );
});

test('each signer is reminded in the request’s language, or else their own, or else English', async () => {
  const studio = await newStudio(server);
  async function reminder({ id, emails }, seat = 0) {
    await studio.account.api.call(remindSigner, { params: { id, seat } });
    return (await lastMailTo(emails[seat])).text;
  }
  const named = await requestSignatures(studio, { language: 'es' });
  expect(await reminder(named)).toMatch(/La solicitud caduca el \d+ de [a-z]+/);

  const open = await requestSignatures(studio, { emails: [newEmail(), newEmail()] });
  await proveFrom('fr-CA', open.urls[0], open.emails[0]);
  expect(await reminder(open)).toContain('Un document attend votre signature');
  expect(await reminder(open, 1)).toContain('A document is waiting');
});

test('a file request keeps its language', async () => {
  const studio = await newStudio(server);
  await createRequest(studio, { title: 'Logos', folderId: null, expiresAt: null, language: 'de' });
  expect(await studio.rows.fetch('requests')).toMatchObject([{ language: 'de' }]);
});
