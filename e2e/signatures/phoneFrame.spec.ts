import { execSync } from 'node:child_process';
import { toBase64 } from '@glassine/core/bytes';
import type { FromFrame, ToFrame } from '@glassine/core/signatures/frameMessages';
import { expect, test } from '@playwright/test';
import { repoPath } from '../../dev/run/environment';
import { drawAgreement } from '../../dev/testing/signaturesDocuments';
import { watchForFaults } from '../support/fixtures';
import { button, consentAndSign, firstPage, typeSignature } from '../support/signatures';

const BASE_URL = 'https://pdf.glassine.invalid/';

test('the page that phones bundle shows a PDF, letters a name and takes a signature, with no network', async ({
  page,
  context,
}) => {
  execSync('npm run build:phone -w portal');
  const heard: FromFrame[] = [];
  const faults: string[] = [];
  const asked: string[] = [];
  watchForFaults(context, faults);
  await page.route(/^http/, (route) => {
    asked.push(route.request().url());
    return route.fulfill({ path: repoPath('mobile/generated/pdf.html') });
  });
  await page.exposeFunction('tellApp', (text: string) => heard.push(JSON.parse(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => tellApp(text) }');
  await page.goto(BASE_URL);
  await expect.poll(() => heard).toEqual([{ type: 'ready' }]);

  const post = (message: ToFrame) =>
    page.evaluate((text) => window.postMessage(text), JSON.stringify(message));
  const pdf = await drawAgreement();
  await post({ type: 'view', view: { mode: 'pages', label: 'Release' } });
  for (let offset = 0; offset < pdf.length; offset += 1000) {
    await post({
      type: 'piece',
      offset,
      total: pdf.length,
      bytes: toBase64(pdf.subarray(offset, offset + 1000)),
    });
  }
  await expect(firstPage(page).locator('canvas')).toBeVisible();
  await expect(firstPage(page)).toContainText('Model release');

  await post({ type: 'letter', id: 1, order: { text: 'Mara', face: 'script' } });
  await expect
    .poll(() => heard.at(-1))
    .toMatchObject({ type: 'lettered', id: 1, ink: { outlines: expect.any(Array) } });

  const turn = { turn: 7, title: 'Release', subtitle: '', fields: [], allFields: [], answers: [] };
  await post({ type: 'view', view: { mode: 'signing', ...turn, scheme: 'light', colors: {} } });
  await button(page, 'Sign').click();
  await typeSignature(page, 'Noor');
  await consentAndSign(page);
  await expect
    .poll(() => heard.at(-1))
    .toMatchObject({ type: 'signed', turn: 7, filled: { name: { text: 'Noor' } } });
  await post({ type: 'refused', message: 'There is no room.' });
  await expect(page.getByRole('alert')).toHaveText('There is no room.');
  expect({ asked, faults }).toEqual({ asked: [BASE_URL], faults: [] });
});
