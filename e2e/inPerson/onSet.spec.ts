import { createFolder } from '@glassine/core/library/createFolder';
import { examineRequest, readSignedPdf } from '@glassine/core/signatures/settle';
import { anotherDevice } from '../../dev/testing/accounts';
import { keepTemplate, verdictsOf } from '../../dev/testing/inPerson';
import { drawPhoto } from '../../dev/testing/pictures';
import { rowsOf } from '../../dev/testing/rows';
import { newStudio } from '../../dev/testing/sharingStudio';
import {
  agreementFields,
  bookingFields,
  countersignatureField,
} from '../../dev/testing/signaturesDocuments';
import { readPages } from '../../dev/testing/signaturesText';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pressBack } from '../support/history';
import { expectNoLeak } from '../support/leaks';
import { button, choosePdf, downloadBy, firstPage } from '../support/signatures';
import { addPhoto, desk, loseSignal, readAndSign, untilKept } from './support';

test('three releases are signed offline with a kill after each, and go up once through a lost reply', async ({
  page: first,
  context,
  server,
}) => {
  test.slow();
  const studio = await newStudio(server);
  await keepTemplate(studio, 'Model release', {
    fields: [bookingFields()[1], ...agreementFields()],
  });
  await openApp(first, studio.account, '/home');
  await untilKept(first);
  const regainSignal = await loseSignal(context, server);

  let page = first;
  async function killAndStart(path: string) {
    await page.close();
    page = await context.newPage();
    await page.goto(path);
  }
  async function signAndKill(name: string) {
    await readAndSign(page, name);
    await expect(page.getByText('Signed', { exact: true })).toBeVisible();
    await killAndStart('/library');
    await expect(button(page, 'Take back')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  }

  await killAndStart('/home');
  await button(page, 'Sign in person').click();
  await button(page, 'Use the template Model release').click();
  await expect(
    page.getByText(/can’t keep the person to this document.*may also erase/),
  ).toBeVisible();
  await page.getByRole('textbox', { name: 'Venue' }).fill('Lago di Braies');
  await button(page, 'Hand over').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('noor.haddad@example.com');
  await addPhoto(page, await drawPhoto(1));
  await button(page, 'Read the document').click();
  await expect(page.getByRole('alert')).toHaveText('Tick the box, or remove the photo.');
  await page.getByRole('checkbox', { name: 'I agree to this photo' }).click();
  await pressBack(page);
  await signAndKill('Noor Haddad');

  await page.getByRole('switch', { name: 'I’m signing for a minor' }).click();
  await page.getByRole('textbox', { name: 'Child’s full name' }).fill('Emil Łukasz Moser');
  await signAndKill('Greta Moser');
  await signAndKill('Luca Ferrante');

  await button(page, 'Take back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: '3 releases are only on this device' }).click();
  const provisional = await downloadBy(page, 'Share a provisional copy for Noor Haddad');
  expect((await readPages(provisional.bytes))[0]).toMatch(
    /Noor Haddad.*Lago di Braies.*Provisional/,
  );

  let wasLost = false;
  await context.route(
    '**/signed-in-person',
    async (route) => {
      wasLost = (await route.fetch()).ok();
      await route.abort();
    },
    { times: 1 },
  );
  await regainSignal();
  await expect(page.getByRole('heading', { name: 'Waiting to upload' })).toBeHidden({
    timeout: 30_000,
  });
  await expect
    .poll(() => verdictsOf(studio), { timeout: 30_000 })
    .toEqual([
      'Greta Moser for Emil Łukasz Moser: genuine',
      'Luca Ferrante: genuine',
      'Noor Haddad: genuine',
    ]);
  expect(wasLost).toBe(true);

  const noor = (await rowsOf(studio, 'signatures')).find(({ emails }) => emails[0]);
  await page.goto('/verify');
  await choosePdf(page, provisional.name, provisional.bytes);
  await expect(page.getByRole('heading', { name: 'This is a provisional copy' })).toBeVisible();
  await choosePdf(
    page,
    'Final.pdf',
    await readSignedPdf(studio.account, noor),
    'Check another PDF',
  );
  await expect(page.getByRole('status')).toContainText(
    'vouches only for what it received, and when',
  );
  await expect(page.getByRole('list', { name: 'Signers' })).toContainText(
    /not verified.*as the device reported it.*Received by this server/,
  );

  const { photo } = (await examineRequest(studio.account, noor)).signatures[0].answers.inPerson;
  await expectNoLeak(server, [
    Buffer.from(photo, 'base64').subarray(-80),
    photo.slice(-80),
    'Lago di Braies',
    'noor.haddad@example.com',
    'Emil Łukasz Moser',
    'Luca Ferrante',
  ]);
});

test('two roles sign in turn through a decline and a reload, the next person starts clean, and the release outlives a sign-out', async ({
  page,
  context,
  server,
}) => {
  const studio = await newStudio(server);
  const shoot = await createFolder(studio, null, 'Dolomites');
  const fields = [...agreementFields(), { ...countersignatureField(), seat: 1 }];
  await keepTemplate(studio, 'Minor release', {
    fields,
    signerCount: 2,
    roles: ['Model', 'Guardian'],
  });
  await context.route('**/signed-in-person', (route) => route.abort());
  await openApp(page, await anotherDevice(server, studio.account), '/in-person');
  await button(page, 'Use the template Minor release').click();
  await button(page, 'Attached to, Nothing').click();
  await page.getByRole('menuitem', { name: 'Choose a folder' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dolomites' }).click();
  for (const step of ['Attach to Dolomites', 'Hand over']) await button(page, step).click();

  await readAndSign(page, 'Emil Moser');
  for (const step of ['Continue as Guardian', 'Read the document'])
    await button(page, step).click();
  for (const step of ['Decline', 'Decline to sign']) await button(desk(page), step).click();
  await expect(page.getByRole('heading', { name: 'Guardian declined' })).toBeVisible();
  await page.reload();
  await button(page, 'Continue as Guardian').click();
  await button(page, 'Read the document').click();
  await expect(firstPage(desk(page))).toContainText(/I give the Photographer.*Emil Moser/);
  await button(page, 'Back to your details').click();
  await readAndSign(page, 'Greta Moser');
  expect((await downloadBy(page, 'Share a provisional copy')).name).toBe(
    'Minor release (provisional).pdf',
  );

  for (const step of ['Next person', 'Read the document']) await button(page, step).click();
  await expect(button(desk(page), 'Signature')).toHaveText('Sign here');
  await expect(firstPage(desk(page))).not.toContainText('Moser');
  for (const step of ['Decline', 'Decline to sign']) await button(desk(page), step).click();
  await expect(button(page, 'Read the document')).toBeVisible();

  await button(page, 'Take back').click();
  await expect(button(page, 'Share a provisional copy for Emil Moser, Greta Moser')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await context.unrouteAll();
  await openApp(page, studio.account, `/library/${shoot.id}`);
  await page.getByRole('button', { name: /Releases.*1 of 1 signed/ }).click();
  await expect(page.getByRole('button', { name: /Emil Moser, Greta Moser.*Signed/ })).toBeVisible();
  expect(await verdictsOf(studio)).toEqual(['Emil Moser, Greta Moser: genuine']);

  const final = await readSignedPdf(studio.account, (await rowsOf(studio, 'signatures'))[0]);
  await page.goto('/verify');
  await choosePdf(page, 'Changed.pdf', Buffer.concat([final, Buffer.from('\n')]));
  await expect(page.getByRole('status')).toContainText(
    'not the document that this server received',
  );
});

test('a second tab sends no half-signed copy, its keys reach nothing, and who was left out is said', async ({
  page,
  context,
  server,
}) => {
  const studio = await newStudio(server);
  await createFolder(studio, null, 'Dolomites');
  await keepTemplate(studio, 'Minor release', {
    fields: [...agreementFields(), { ...countersignatureField(), seat: 1 }],
    signerCount: 2,
    roles: ['Model', 'Guardian'],
  });
  await openApp(page, studio.account, '/in-person');
  for (const step of ['Use the template Minor release', 'Hand over'])
    await button(page, step).click();
  await readAndSign(page, 'Emil Moser');
  await button(page, 'Continue as Guardian').click();

  const second = await context.newPage();
  await second.goto('/library');
  await expect(button(second, 'Continue as Guardian')).toBeVisible();
  await expect(second.getByText('Dolomites').first()).toBeAttached();
  await second.keyboard.press('Control+a');
  await expect(second.getByText('1 selected')).toHaveCount(0);
  await second.close();

  await readAndSign(page, 'Greta Moser');
  await button(page, 'Next person').click();
  await readAndSign(page, 'Luca Ferrante');
  for (const step of ['Go on without Guardian', 'Take back']) await button(page, step).click();
  await expect
    .poll(() => verdictsOf(studio), { timeout: 30_000 })
    .toEqual(['Emil Moser, Greta Moser: genuine', 'Luca Ferrante: genuine']);
  await page.goto('/clients/signatures');
  await expect(page.getByText('Luca Ferrante, without Guardian')).toBeVisible();
});
