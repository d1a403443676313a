import { newStudio } from '../../dev/testing/sharingStudio';
import { requestSignatures, signAs } from '../../dev/testing/signatures';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { downloadBy, firstPage, openSignerLink } from '../support/signatures';

test.use({ viewport: { width: 320, height: 640 } });

test('a signer whose page cannot be drawn is told to download the document, and can', async ({
  page,
  server,
}) => {
  const { urls, emails } = await requestSignatures(await newStudio(server));
  await page.addInitScript(() => {
    CanvasRenderingContext2D.prototype.fillRect = () => {
      throw new Error('Out of memory');
    };
  });
  await openSignerLink(page, server, urls[0], emails[0]);
  await expect(firstPage(page)).toContainText(
    'This page can’t be shown. Download the document to read it.',
  );
  expect((await downloadBy(page, 'Download the original')).name).toBe('Model release.pdf');
});

test('on a phone, a half-signed contract’s row shows who signs and the days left', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const emails = ['annabel.lee@example.com', 'benedict.okafor@example.com'];
  await signAs(server, await requestSignatures(studio, { title: 'Wedding', emails }), 'Annabel', 0);
  await openApp(page, studio.account, '/clients/signatures');
  const row = page.getByRole('button', { name: /Wedding.*1 of 2 signed/ });
  const facts = row.getByText(/annabel\.lee@example\.com.*30 days left/);
  await expect(facts).toBeVisible();
  for (const width of [320, 390]) {
    await page.setViewportSize({ width, height: 640 });
    expect(await facts.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
  }
});
