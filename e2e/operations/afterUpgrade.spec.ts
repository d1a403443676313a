// This file comes first by name, so that 1.0 builds while other workers run the rest.
import { readFileSync, writeFileSync } from 'node:fs';
import { readClientPicks } from '@glassine/core/api/contracts/activity';
import { listReceiptKeys } from '@glassine/core/api/contracts/signing';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { expect } from '@playwright/test';
import { freePort } from '../../dev/run/ports';
import { openWorkspace } from '../../dev/testing/library';
import { drawPhoto } from '../../dev/testing/pictures';
import { primitives } from '../../dev/testing/primitives';
import { apiFor } from '../../dev/testing/service';
import { visit } from '../../dev/testing/sharing';
import { readText } from '../../dev/testing/sharingStudio';
import { settleAndRead, signAs } from '../../dev/testing/signatures';
import { readBack } from '../../dev/testing/uploads';
import { button, downloadBy, sha256, viewer } from '../support/portal';
import { enterPhrase, signInByEmail, trustBrowser } from '../support/signIn';
import { expectUploaded, pickFiles, uploadTray } from '../support/uploads';
import { untilServiceWorker } from '../support/viewer';
import { chooseAgain } from '../uploads/support';
import { copyCheckout, documentedSteps, shell } from './documented';
import { test } from './fixtures';
import { buildFirstRelease, FIRST_RELEASE, RELEASE } from './releases';

const HELPERS = [
  'accounts',
  'activity',
  'media',
  'sharing',
  'sharingStudio',
  'signatures',
  'uploads',
];

/** A studio that 1.0's own code has made, through its own server. */
async function fillStudio(service, photoBytes) {
  const modules = [];
  for (const name of HELPERS) modules.push(await import(`${FIRST_RELEASE}/dev/testing/${name}.ts`));
  const first = Object.assign({}, ...modules);

  const open = await first.newStudio(service);
  const [photo] = await first.uploadFiles(open, [
    await first.withPreviews({ name: 'Lake.jpg', bytes: photoBytes }),
  ]);
  const [notes] = await first.addFiles(open, ['notes.txt']);
  const published = await first.publishGallery(open, { title: 'Dolomites', itemIds: [photo.id] });
  const guarded = await first.shareItems(open, [notes.id], { passcode: 'larch' });
  const ana = await first.arriveAs(service, published.url, 'Ana');
  await ana.heart(photo.id);
  await ana.comment(photo.id, 'A little warmer?');
  await ana.select([photo.id], 'Just the lake.');
  const [signed, waiting] = [
    await first.requestSignatures(open),
    await first.requestSignatures(open),
  ];
  await first.signAs(service, signed, 'Mia Model');
  const signedPdf = await first.settleAndRead(open, signed);
  const phrase = (await first.phraseOf(open.account)).join(' ');
  return {
    account: open.account,
    phrase,
    photo,
    published,
    guarded,
    ana,
    signed,
    signedPdf,
    waiting,
  };
}

/** Runs in the page. Each release's service worker keeps a shell of its own. */
async function workerState() {
  const shells = (await caches.keys()).filter((name) => name.startsWith('shell-')).length;
  const { installing, waiting, active } = await navigator.serviceWorker.ready;
  return { shells, state: (installing ?? waiting ?? active).state };
}

test('a running 1.0 is upgraded by the documented steps, and loses nothing', async ({
  deploy,
  nginxFor,
  page,
  browser,
}) => {
  test.setTimeout(20 * 60_000);
  await test.step('build 1.0', buildFirstRelease);
  const deployment = await deploy();
  const { folder } = deployment;
  const checkout = `${folder}/glassine`;
  const port = await freePort();
  const url = `http://localhost:${(await nginxFor(folder, port, { tls: false })).port}`;

  // The least that 1.0 asked for: its .env is open to all, counts no proxy, and keeps objects in the checkout.
  await copyCheckout(FIRST_RELEASE, checkout);
  const filled = { ...deployment.variables, PUBLIC_URL: url };
  const env = readFileSync(`${checkout}/.env.example`, 'utf8')
    .replace(/^(\w+)=$/gm, (line, name) => line + filled[name])
    .replace('# PORT=4000', `PORT=${port}`);
  writeFileSync(`${checkout}/.env`, env);
  await shell('chmod 644 .env', checkout);
  let server = await deployment.startServer({ checkout, port });
  const service = { ...server, url };

  const photoBytes = await drawPhoto(1);
  const studio = await fillStudio(service, photoBytes);
  const queued = `${folder}/Ridge.jpg`;
  writeFileSync(queued, await drawPhoto(2));
  await page.goto(`${url}/library`);
  await signInByEmail(page, service, studio.account.email);
  await enterPhrase(page, studio.phrase);
  await trustBrowser(page);
  await expect(button(page, /^Lake\.jpg/)).toBeVisible();
  await untilServiceWorker(page);

  /** The services are this test's own processes, and the release has been installed and built already. */
  async function follow(steps: string, whileStopped?: () => Promise<void>) {
    const script = steps.replaceAll('/srv', folder).replace('npm ci && npm run build', 'true');
    for (const step of script.split(/^sudo systemctl (stop|start) glassine$/m)) {
      if (step === 'stop') await server.stop().then(whileStopped);
      else if (step === 'start') server = await deployment.startServer({ checkout, port });
      else await shell(step, folder);
    }
  }

  await copyCheckout(RELEASE, `${checkout}-next`);
  const upgrade = documentedSteps('mv glassine-next glassine');
  await test.step('without its own steps, the upgrade stops before 1.0 does', async () => {
    await expect(follow(upgrade)).rejects.toThrow('chmod 600 .env');
    expect((await fetch(`${url}/ready`)).status).toBe(200);
  });
  await follow(documentedSteps('TRUSTED_PROXIES=1'));
  await follow(documentedSteps('mv /srv/glassine/.data/objects'));
  await follow(upgrade, async () => {
    await pickFiles(page, queued);
    await expect(uploadTray(page).getByText(/^Stalled/)).toBeVisible({ timeout: 60_000 });
  });

  const token = studio.account.api.headers().authorization.replace('Bearer ', '');
  const open = await openWorkspace({ ...studio.account, api: apiFor(service, token), primitives });

  await test.step('the browser is still unlocked, and finishes its upload', async () => {
    page.on('dialog', (leaving) => leaving.accept());
    await page.reload();
    await expect(uploadTray(page).getByText('1 file interrupted')).toBeVisible();
    await chooseAgain(page, queued);
    await expectUploaded(page, 1);
    const stored = (await open.sync()).children(null).find(({ name }) => name === 'Ridge.jpg');
    expect(sha256(await readBack(open, stored))).toBe(sha256(readFileSync(queued)));
  });

  // Chromium can lose a navigation that comes just as one worker gives way to the next.
  await test.step('the new release’s service worker takes over', () =>
    expect
      .poll(() => page.evaluate(workerState), { timeout: 60_000 })
      .toEqual({ shells: 2, state: 'activated' }));

  await test.step('its links open, behind the same gates', async () => {
    const client = await browser.newPage();
    await client.goto(studio.published.url);
    await button(client, 'Open Lake.jpg').click();
    const download = await downloadBy(button(viewer(client), 'Download original'));
    expect(sha256(download.bytes)).toBe(sha256(photoBytes));
    await client.close();
    await expect(visit(service, studio.guarded.url)).rejects.toMatchObject({
      code: 'passcode_needed',
    });
    const link = await visit(service, studio.guarded.url, { passcode: 'larch' });
    expect(await readText(link, link.listing.items[0])).toBe('original of notes.txt');
  });

  await test.step('its picks are whole', async () => {
    const params = { id: studio.published.gallery.id, visitorId: studio.ana.visitor.id };
    expect(await open.account.api.call(readClientPicks, { params, query: {} })).toMatchObject({
      hearts: [studio.photo.id],
      comments: [{ photoId: studio.photo.id }],
      selections: [{ photoIds: [studio.photo.id] }],
    });
    await page.goto(`${url}/gallery/${params.id}/client/${params.visitorId}`);
    await expect(page.getByText('Just the lake.')).toBeVisible();
    await page.goto(`${url}/activity`);
    await expect(button(page, /Ana.*A little warmer/)).toBeVisible();
  });

  await test.step('its signed contract is unchanged, and the one that waited can be signed', async () => {
    await signAs(service, studio.waiting, 'Noor Model');
    const pdfs = [
      await settleAndRead(open, studio.signed),
      await settleAndRead(open, studio.waiting),
    ];
    expect(sha256(pdfs[0])).toBe(sha256(studio.signedPdf));
    const { keys } = await apiFor(service).call(listReceiptKeys);
    for (const pdf of pdfs)
      expect(await verifySignedPdf(pdf, keys)).toMatchObject({ outcome: 'genuine' });
  });

  expect(await shell('npm run check-storage', checkout)).toContain('Differences: 0.');
});
