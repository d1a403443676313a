import { createFolder } from '@glassine/core/library/createFolder';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { seedSignatures } from '../../dev/seed/signatures';
import { drawPhoto } from '../../dev/testing/pictures';
import { rowsOf } from '../../dev/testing/rows';
import { newStudio } from '../../dev/testing/sharingStudio';
import { addPhoto, desk } from '../inPerson/support';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button, choosePdf, consentAndSign, typeSignature } from '../support/signatures';

test('signing in person', async ({ page, context, server }) => {
  const studio = await newStudio(server);
  await seedSignatures(server, studio);
  await context.route('**/signed-in-person', (route) => route.abort());
  await openApp(page, studio.account, '/in-person');
  await button(page, 'Use the template On-set release').click();
  await capture(page, 'in-person-start');
  await button(page, 'Hand over').click();
  await page.getByRole('switch', { name: 'I’m signing for a minor' }).click();
  await page.getByRole('textbox', { name: 'Child’s full name' }).fill('Mia Keller');
  await addPhoto(page, await drawPhoto(3));
  await page.getByRole('checkbox').click();
  await capture(page, 'in-person-details');
  await button(page, 'Read the document').click();
  await capture(page, 'in-person-document');
  await button(desk(page), 'Signature').click();
  await typeSignature(desk(page), 'Anna Keller');
  await button(desk(page), 'Sign').click();
  await capture(page, 'in-person-consent');
  await consentAndSign(desk(page));
  await expect(button(page, 'Next person')).toBeVisible();
  await capture(page, 'in-person-signed');
  await button(page, 'Take back').click();
  await capture(page, 'in-person-home');
  await page.getByRole('button', { name: '1 release is only on this device' }).click();
  await capture(page, 'in-person-waiting');
});

test('templates, and releases once they are uploaded', async ({ page, server }) => {
  const studio = await newStudio(server);
  const shoot = await createFolder(studio, null, 'Dolomites');
  await seedSignatures(server, studio);
  await openApp(page, studio.account, '/clients/signatures');
  await expect(button(page, 'Use the template Wedding booking')).toBeVisible();
  await capture(page, 'templates-list');
  await button(page, 'Use the template Wedding booking').click();
  await capture(page, 'templates-fill-in');
  await page.goto(`/template/${(await rowsOf(studio, 'templates'))[0].id}`);
  await expect(button(page, 'Save')).toBeVisible();
  await capture(page, 'templates-edit');
  await page.getByRole('button', { name: 'Place fields' }).click();
  await button(page.frameLocator('iframe'), 'Fee, You fill in first').click({ force: true });
  await capture(page, 'templates-fields');

  await page.goto(`/library/${shoot.id}`);
  const releases = page.getByRole('button', { name: 'Releases' });
  await expect(releases).toBeVisible();
  await capture(page, 'releases-folder');
  await releases.click();
  await capture(page, 'releases-list');
  await page.getByRole('button', { name: 'Greta Moser' }).click();
  await expect(page.getByText('Same document that they saw')).toBeVisible();
  await capture(page, 'releases-request');
  const release = (await rowsOf(studio, 'signatures')).find(({ inPerson }) => inPerson);
  await page.goto('/verify');
  await choosePdf(
    page,
    'On-set release (signed).pdf',
    await readSignedPdf(studio.account, release),
  );
  await expect(page.getByRole('list', { name: 'Signers' })).toBeVisible();
  await capture(page, 'releases-verify');
});
