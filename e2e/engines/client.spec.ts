import { adoptArrivals } from '@glassine/core/requests/adopt';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { feedOf } from '../../dev/testing/activityShoot';
import { linkFor } from '../../dev/testing/audiences';
import { addList, arriveToChoose } from '../../dev/testing/choosing';
import { makeFilm } from '../../dev/testing/film';
import { drawPhoto } from '../../dev/testing/pictures';
import { drawShoot } from '../../dev/testing/portalFiles';
import { requestFiles } from '../../dev/testing/requests';
import { arriveToReview } from '../../dev/testing/review';
import { newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures, settleAndRead } from '../../dev/testing/signatures';
import { readBack } from '../../dev/testing/uploads';
import { BRAND_NAME, galleryOf, giveBrand, sha256, TITLE, zipHashes } from '../support/portal';
import { publishForReview } from '../support/review';
import { onDisk, swallow } from '../uploads/support';
import { button, field, heading, inside, role, text } from './support/Browser';
import { expect, test } from './support/fixtures';

const VIEWER = role('dialog', 'Viewer');

const widestPicture = (element: HTMLElement) =>
  Math.max(0, ...Array.from(element.querySelectorAll('img'), (image) => image.naturalWidth));

test('a client opens a gallery, comments, sends a selection and downloads', async ({
  server,
  openBrowser,
}) => {
  const photos = await drawShoot(3);
  const [photo] = photos;
  const { url, studio } = await galleryOf(server, photos, { link: { passcode: 'confetti' } });
  const client = await openBrowser('phone');
  const tile = role('group', photo.name);

  await client.goto(url);
  await client.type(field('Passcode'), 'confetti');
  await client.pressKey('ENTER');
  await client.sees(heading(TITLE));
  await client.press(inside(tile, button('Favourite')));
  await client.type(field('Your name'), 'Ana');
  await client.press(button('Continue'));
  await expect.poll(() => client.read(tile, widestPicture)).toBeGreaterThan(300);

  await client.press(button(`Open ${photo.name}`));
  await expect.poll(() => client.read(VIEWER, widestPicture)).toBe(900);
  await client.press(inside(VIEWER, button('Download original')));
  await client.downloaded(photo.name, (bytes) => expect(sha256(bytes)).toBe(sha256(photo.bytes)));
  await client.press(inside(VIEWER, button(/^Comments/)));
  await client.type(field('Add a comment'), 'A little warmer?');
  await client.press(button('Send'));
  await client.sees(inside(role('log'), text('A little warmer?')));

  await client.goto('about:blank');
  await client.goto(url);
  await client.press(button('Send selection'));
  await client.press(button('Send 1 photo'));
  await client.press(inside(role('dialog', 'Selection sent'), button('Close')));
  expect((await feedOf(studio.account)).map(({ actor, kind }) => `${actor} ${kind}`)).toEqual(
    expect.arrayContaining(['Ana heart', 'Ana comment', 'Ana selection']),
  );

  await client.press(button('Download'));
  await client.press(role('radio', /Everything/));
  await client.press(button('Download ZIP'));
  const hashes = Object.fromEntries(photos.map(({ name, bytes }) => [name, sha256(bytes)]));
  await client.downloaded(`${TITLE}.zip`, (zip) => expect(zipHashes(zip)).toEqual(hashes));
});

test('a reviewer draws on a photo, compares its versions and approves', async ({
  server,
  openBrowser,
}) => {
  const { url, swapIn } = await publishForReview(server, 1);
  await swapIn(0);
  const client = await openBrowser('desktop');
  const stroke = [0, 60, 120].map((x) => ({ x, y: 0 }));
  await client.goto(url);
  await client.press(button('Open DSC_4100-Edit.jpg'));

  await client.press(button('Compare versions'));
  await client.draw(role('slider'), stroke);
  expect(await client.read(role('slider'), (input) => Number(input.value))).toBeGreaterThan(55);
  await client.press(inside(role('dialog', 'Compare versions'), button('Close')));

  await client.press(button('Approve'));
  await client.type(field('Your name'), 'Marta');
  await client.press(button('Continue'));
  await client.press(inside(VIEWER, button(/^Comments/)));
  await client.press(button('Pin or draw'));
  await client.draw(role('application'), stroke);
  await client.type(field('Add a comment'), 'Only this line');
  await client.press(button('Send'));
  await client.sees(button('Pin 1'));
  const tom = await arriveToReview(server, url, 'Tom');
  await expect.poll(async () => (await tom.thread())[0]?.mark.length ?? 0).toBeGreaterThan(1);
});

test('a client hides a photo and fills a list, and a German guest passes the branded gate', async ({
  server,
  openBrowser,
}) => {
  const photos = await drawShoot(2);
  const link = { rights: RIGHTS_OF.client };
  const { url, linkId, gallery, studio, itemIds } = await galleryOf(server, photos, { link });
  const guests = await linkFor(studio, gallery.id, 'guests', { language: 'de', passcode: 'tulpe' });
  await attachGuestLink(studio, gallery.id, linkId, guests.linkId);
  await giveBrand(server, studio);
  const album = await addList(studio.account, gallery, 'Album', { isTogether: true });
  const client = await openBrowser('desktop');
  const [hidden, shown] = photos.map(({ name }) => role('group', name));

  await client.goto(url);
  await client.press(button(`Open ${photos[0].name}`));
  await client.press(inside(VIEWER, button('Hide from guests')));
  await client.type(field('Your name'), 'Ana');
  await client.press(button('Continue'));
  await client.press(inside(VIEWER, button('Close')));

  await test.step('a list that two people fill', async () => {
    const ben = await arriveToChoose(server, url, 'Ben');
    await client.press(inside(shown, button(/^Pick for /)));
    await ben.pick(album, itemIds[0]);
    await client.press(inside(role('region', 'Your selection'), button('Review')));
    await client.press(button('Send 2 photos'));
    await client.press(inside(role('dialog', /sent$/), button('Close')));
    expect(await ben.holds(album)).toHaveLength(2);
  });

  await client.press(button('More'));
  await client.press(button('Share with guests'));
  await client.press(button('Copy link'));
  await client.sees(text('Link copied'));
  expect(await client.clipboard()).toBe(guests.url);

  await test.step('the guests’ link', async () => {
    await client.goto(guests.url);
    await client.sees(inside(role('banner'), text(BRAND_NAME)));
    await expect.poll(() => client.read(role('banner'), widestPicture)).toBe(160);
    await client.type(field('Zugangscode'), 'tulpe');
    await client.press(button('Öffnen'));
    await client.sees(shown);
    await client.seesNo(hidden);
  });
});

test('a client seeks in a long film, then cancels and repeats its download', async ({
  server,
  openBrowser,
}) => {
  const poster = await drawPhoto(4);
  const film = { name: 'Film.webm', bytes: await makeFilm(300, 220_000) };
  const { url } = await galleryOf(server, [{ ...film, thumbnail: poster, preview: poster }]);
  const client = await openBrowser('desktop');
  await client.goto(url);

  await test.step('seek', async () => {
    const video = inside(VIEWER, field(film.name));
    const seconds = () =>
      client.read(video, (element) => (element.seeking ? 0 : element.currentTime));
    await client.press(button(`Open ${film.name}`));
    await client.read(video, (element) => void Object.assign(element, { muted: true }).play());
    await expect.poll(seconds).toBeGreaterThan(0);
    await client.read(video, (element) => (element.currentTime = 250));
    await expect.poll(seconds).toBeGreaterThan(251);
    await client.press(inside(VIEWER, button('Close')));
  });

  await test.step('cancel', async () => {
    const letThrough = swallow(server, /\/original$/, 3);
    await client.press(button('Download'));
    await client.press(button('Download ZIP'));
    await expect.poll(client.downloadNames).not.toEqual([]);
    await client.press(button('Cancel download'));
    await client.sees(heading('Download cancelled'));
    await client.sees(text('Any part that was saved is incomplete, so delete it.'));
    await client.deleteDownloads();
    letThrough();
  });

  await client.press(button('Try again'));
  await client.sees(heading('Download complete'));
  await client.downloaded(`${TITLE}.zip`, (zip) =>
    expect(zipHashes(zip)).toEqual({ [film.name]: sha256(film.bytes) }),
  );
});

test('a client sends a photo, and signs a release', async ({ server, openBrowser }) => {
  const studio = await newStudio(server);
  const client = await openBrowser('phone');

  await test.step('send', async () => {
    const photo = await drawPhoto(3);
    await client.goto((await requestFiles(studio, 'References')).url);
    await client.pick(button('Choose files'), [await onDisk('Terrace.jpg', photo)]);
    await client.type(field('Your name'), 'Maya');
    await client.press(button('Send 1 file'));
    await client.sees(heading('1 file sent'));
    await adoptArrivals(studio);
    const received = (await studio.sync()).descendants(null).at(-1);
    expect(received).toMatchObject({ name: 'Terrace.jpg', record: { width: 900 } });
    expect(sha256(await readBack(studio, received))).toBe(sha256(photo));
  });

  await test.step('sign', async () => {
    const release = await requestSignatures(studio);
    const [email] = release.emails;
    await client.goto(release.urls[0]);
    await client.type(field('Email address'), email);
    await client.pressKey('ENTER');
    await client.sees(field('6-digit code'));
    await client.type(field('6-digit code'), server.mail.codeFor(email));
    await client.sees(text(/I give the Photographer permission/));
    await client.press(button('Sign'));
    await client.type(field('Full name'), 'Maya Lindqvist');
    const wave = Array.from({ length: 12 }, (_, n) => ({ x: n * 16 - 90, y: n % 2 ? 20 : -20 }));
    await client.draw(role('img', 'Draw your signature here'), wave);
    await client.press(button('Use this signature'));
    await client.press(role('checkbox', /I agree to sign electronically/));
    await client.press(button('Sign document'));
    await client.press(button('Download signed copy'));
    const pdf = await settleAndRead(studio, release);
    await client.downloaded('Model release (signed).pdf', (bytes) =>
      expect(sha256(bytes)).toBe(sha256(pdf)),
    );
  });
});
