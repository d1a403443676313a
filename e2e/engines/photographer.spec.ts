import { randomBytes } from 'node:crypto';
import { PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import sharp from 'sharp';
import { newEmail } from '../../dev/testing/accounts';
import { arriveAs } from '../../dev/testing/activity';
import { makeFilm } from '../../dev/testing/film';
import { drawPhoto } from '../../dev/testing/pictures';
import { shareItems } from '../../dev/testing/sharing';
import { addFiles, newStudio, readBytes } from '../../dev/testing/sharingStudio';
import { keepTemplate, verdictsOf } from '../../dev/testing/inPerson';
import { requestSignatures, settleAndRead, signAs } from '../../dev/testing/signatures';
import { openApp } from '../support/accounts';
import { sha256 } from '../support/portal';
import { CORNERS, expectMarks, plain } from '../support/watermarks';
import { onDisk } from '../uploads/support';
import { button, field, heading, inside, role, text } from './support/Browser';
import { expect, test } from './support/fixtures';

const tab = (name: string) => role('tab', new RegExp(`^${name}`));

test('a photographer signs up, uploads a shoot, publishes it and hears from a client', async ({
  engine,
  server,
  openBrowser,
}) => {
  const files = {
    // Cameras append data after the picture. This much of it makes the file two parts long.
    'Lake.jpg': Buffer.concat([await drawPhoto(1), randomBytes(PART_PLAIN_BYTES)]),
    'Upright.jpg': await drawPhoto(2, undefined, { orientation: 6 }),
    'Film.webm': await makeFilm(8),
  };
  const owner = await openBrowser('desktop');

  await test.step('sign up', async () => {
    const email = newEmail();
    await owner.goto(server.url);
    await owner.press(button('Continue with email'));
    await owner.type(field('Email address'), email);
    await owner.press(button('Send code'));
    await owner.sees(heading('Check your email'));
    await owner.type(field('6-digit code'), server.mail.codeFor(email));
    await owner.press(role('checkbox', 'I saved it'));
    await owner.press(button('Continue'));
    await owner.press(button(/Trust this browser/));
    if (engine === 'webkit') await owner.sees(text('You may need your recovery phrase again'));
    await owner.press(tab('Library'));
  });

  await test.step('upload, after a reload that needs the stored key', async () => {
    await owner.reload();
    await owner.press(button('New folder'));
    await owner.type(field('Name'), 'Dolomites');
    await owner.pressKey('ENTER');
    await owner.press(button('Dolomites, folder'));
    await owner.sees(heading('Dolomites'));
    await owner.press(button('Upload'));
    const paths = Object.entries(files).map(([name, bytes]) => onDisk(name, bytes));
    await owner.pick(role('menuitem', 'Upload photos'), await Promise.all(paths));
    await owner.sees(text('Uploaded 3 files'));
  });

  await test.step('publish, which copies the link', async () => {
    await owner.press(button('More'));
    await owner.press(role('menuitem', 'New gallery'));
    await owner.press(button('Create gallery'));
    await owner.press(button('Publish'));
    await owner.press(button(/create link$/));
    await owner.sees(text('Copied, and ready to paste'));
  });
  const client = await arriveAs(server, await owner.clipboard(), 'Ana');
  const shared = (name: string) => client.listing.items.find((item) => item.name === name);

  await test.step('the originals are unchanged, and each preview shows its picture', async () => {
    for (const [name, bytes] of Object.entries(files)) {
      expect(sha256(await readBytes(client, shared(name)))).toBe(sha256(bytes));
      const preview = sharp(await readBytes(client, shared(name), 'preview'));
      const { width, height } = await preview.metadata();
      expect(height > width, name).toBe(name === 'Upright.jpg');
      expect((await preview.stats()).entropy, `${name} is not blank`).toBeGreaterThan(3);
    }
  });

  await test.step('a comment arrives with no reload', async () => {
    await owner.goto(`${server.url}/gallery/${client.gallery.id}/activity`);
    await owner.sees(text('No activity yet'));
    await client.comment(shared('Lake.jpg').id, 'A little warmer?');
    await owner.sees(button(/A little warmer\?/));
  });
});

test('a photographer uploads into a gallery, sends marked proofs, and finds their client', async ({
  server,
  openBrowser,
}) => {
  const studio = await newStudio(server);
  const photos = ['black', 'white'].map(async (colour) =>
    onDisk(`${colour}.jpg`, await plain(colour, 900, 600).jpeg().toBuffer()),
  );
  const owner = await openBrowser('desktop');
  await openApp(owner, studio.account, '/clients/galleries');
  await owner.press(button('New gallery'));
  await owner.pick(button('Upload photos'), await Promise.all(photos));
  await owner.type(field('Title'), 'Ana & Ben');
  await owner.press(button('Create gallery'));
  await owner.sees(text(/All 2 originals uploaded/));
  await owner.press(button('Publish'));
  await owner.press(role('radio', /^Proofs/));
  await owner.press(button(/create link$/));
  await owner.sees(text('Copied, and ready to paste'));
  const url = await owner.clipboard();
  await expectMarks(server, url, CORNERS);

  await test.step('the client gets a page', async () => {
    await owner.press(button(/^Give Ana & Ben a page/));
    await owner.press(button('Add client'));
    await owner.sees(text('On the page of Ana & Ben'));
  });

  await test.step('the message is pasted with its link and its cover', async () => {
    await owner.press(button(/^Send a designed message/));
    await owner.press(button('Copy message'));
    await owner.sees(button('New email'));
    const html = await owner.clipboard('text/html');
    expect(html).toContain(`href="${url}"`);
    expect(html).toMatch(/<img[^>]* src="data:image\/jpeg/);
    expect(await owner.clipboard()).toContain(url);
  });

  await test.step('search leads to their page', async () => {
    await owner.goto(`${server.url}/search`);
    await owner.type(role('searchbox'), 'ben');
    await owner.sees(heading('Clients'));
    await owner.pressKey('ENTER');
    await owner.sees(inside(role('group', 'Timeline'), text(/Gallery published/)));
  });
});

test('a link copies at the first press, Back keeps what was typed, and a signed PDF is saved', async ({
  server,
  openBrowser,
}) => {
  const studio = await newStudio(server);
  const [file] = await addFiles(studio, ['Invoice.txt']);
  const { url } = await shareItems(studio, [file.id]);
  const release = await requestSignatures(studio);
  const owner = await openBrowser('phone');
  await openApp(owner, studio.account, '/clients/links');

  await test.step('copy', async () => {
    await owner.press(button('Copy the link to Invoice.txt'));
    await owner.sees(text('Link copied'));
    expect(await owner.clipboard()).toBe(url);
  });

  await test.step('Back', async () => {
    await owner.press(tab('Requests'));
    await owner.press(button('New file request'));
    await owner.type(field('Title'), 'Logos');
    await owner.back();
    await owner.press(button('Keep editing'));
    await owner.seesNo(button('Keep editing'));
    expect(await owner.read(field('Title'), (input) => input.value)).toBe('Logos');
    await owner.back();
    await owner.press(button('Discard'));
    await owner.seesNo(field('Title'));
    expect(await owner.path()).toBe('/clients/requests');
    await owner.back();
    await owner.sees(button('Copy the link to Invoice.txt'));
  });

  await test.step('the app checks a signature and builds the PDF', async () => {
    await signAs(server, release, 'Noor Haddad');
    await owner.goto(`${server.url}/signature/${release.id}`);
    await owner.sees(text('Same document that you sent'));
    await owner.press(button('Save a copy'));
    const pdf = await settleAndRead(studio, release);
    await owner.downloaded('Model release (signed).pdf', (bytes) =>
      expect(sha256(bytes)).toBe(sha256(pdf)),
    );
  });

  await test.step('someone signs in person', async () => {
    await keepTemplate(studio, 'On set', { fields: [] });
    await owner.goto(`${server.url}/in-person`);
    for (const name of ['Use the template On set', 'Hand over', 'Read the document'])
      await owner.press(button(name));
    await owner.driver
      .switchTo()
      .frame(await owner.evaluate(() => [...document.querySelectorAll('iframe')].at(-1)));
    await owner.press(button('Sign'));
    await owner.type(field('Full name'), 'Luca Ferrante');
    for (const target of [
      role('radio', 'Type'),
      button('Use this signature'),
      role('checkbox', /I agree/),
      button('Sign document'),
    ])
      await owner.press(target);
    await owner.driver.switchTo().defaultContent();
    await owner.sees(button('Share a copy'));
    expect(await verdictsOf(studio)).toContain('Luca Ferrante: genuine');
  });
});
