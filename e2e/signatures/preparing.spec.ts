import { PDFDocument } from '@cantoo/pdf-lib';
import { newStudio } from '../../dev/testing/sharingStudio';
import { drawAgreement } from '../../dev/testing/signaturesDocuments';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pressBack } from '../support/history';
import { storedKeys } from '../support/library';
import {
  button,
  choosePdf,
  dropPdf,
  firstPage,
  openSignerLink,
  standing,
  watchComposer,
} from '../support/signatures';
import type { Locator, Page } from '@playwright/test';

test.use({ hasTouch: true });

type Point = { x: number; y: number };

/** Each finger goes from its first point to its second. */
async function touch(page: Page, ...fingers: [Point, Point][]) {
  const devtools = await page.context().newCDPSession(page);
  for (const share of [0, 0.25, 0.5, 0.75, 1]) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
    await devtools.send('Input.dispatchTouchEvent', {
      type: share ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** In hundredths of its page: left, top, width and height. */
const placeOf = (field: Locator) =>
  field.evaluate(({ style }: HTMLElement) =>
    [style.left, style.top, style.width, style.height].map(parseFloat),
  );

test('a locked PDF is refused, and fields moved by touch and mouse reach the signer in place', async ({
  page,
  server,
}) => {
  const studio = await newStudio(server);
  const mails = await watchComposer(page);
  const locked = await PDFDocument.load(await drawAgreement());
  locked.encrypt({ userPassword: 'open', ownerPassword: 'own' });
  await openApp(page, studio.account, '/new-signature');
  await choosePdf(page, 'Locked.pdf', await locked.save());
  await expect(page.getByRole('alert')).toContainText(
    'This PDF needs a password. Open it, save a copy without one',
  );

  await choosePdf(page, 'Release.pdf', await drawAgreement());
  await page.getByRole('textbox', { name: 'Signer’s email' }).fill('ana@example.com');
  await page.getByRole('button', { name: 'Place fields' }).click();
  await button(page, 'Add field: Initials').click();
  const field = button(page.frameLocator('iframe'), 'Initials, ana@example.com');
  const start = (await field.boundingBox())!;
  const middle = { x: start.x + 12, y: start.y + 8 };

  await touch(page, [middle, { x: middle.x - 80, y: middle.y - 120 }]);
  const moved = { ...start, x: start.x - 80, y: start.y - 120 };
  await expect
    .poll(() => field.boundingBox())
    .toMatchObject({ x: expect.closeTo(moved.x, 0), y: expect.closeTo(moved.y, 0) });
  const corner = { x: moved.x + moved.width, y: moved.y + moved.height };
  await page.mouse.move(corner.x, corner.y);
  await page.mouse.down();
  await page.mouse.move(corner.x + 40, corner.y + 20, { steps: 3 });
  await page.mouse.up();
  await expect
    .poll(() => field.boundingBox())
    .toMatchObject({
      width: expect.closeTo(start.width + 40, 0),
      height: expect.closeTo(start.height + 20, 0),
    });
  await page.getByRole('checkbox', { name: 'Required' }).click();
  const placed = await placeOf(field);
  await button(page, 'Done').click();
  await button(page, 'Send').click();
  await expect(standing(page, 'Sent')).toBeVisible();

  await openSignerLink(page, server, mails[0]?.link, 'ana@example.com');
  expect(await placeOf(button(page, 'Initials (optional)'))).toEqual(placed);
  const widthOfPage = async () => (await firstPage(page).boundingBox())!.width;
  const fitted = await widthOfPage();
  await touch(
    page,
    [
      { x: 170, y: 500 },
      { x: 70, y: 500 },
    ],
    [
      { x: 220, y: 500 },
      { x: 320, y: 500 },
    ],
  );
  await expect.poll(widthOfPage).toBeGreaterThan(1.2 * fitted);
});

test('a field starts on a short first page, is dragged to the next, and shows there once sent', async ({
  page,
  server,
}) => {
  const landscape = await PDFDocument.load(await drawAgreement('Release', 3));
  for (const sheet of landscape.getPages()) sheet.setCropBox(0, 540, 595, 300);
  await openApp(page, (await newStudio(server)).account, '/new-signature');
  await dropPdf(page, 'Release.pdf', await landscape.save());
  await page.getByRole('textbox', { name: 'Title' }).fill('婚礼合同');
  await page.getByRole('textbox', { name: 'Signer’s email' }).fill('ana@example.com');
  await page.getByRole('button', { name: 'Place fields' }).click();
  await button(page, 'Add field: Signature').click();

  const frame = page.frameLocator('iframe:not([inert])');
  const second = frame.getByRole('group', { name: 'Page 2' });
  const name = 'Signature, ana@example.com';
  await button(firstPage(frame), name).dragTo(second, { force: true });
  await expect(button(second, name)).toBeVisible();
  for (const step of ['Done', 'Use a link or QR code', 'Read the document'])
    await button(page, step).click();
  await expect(second.getByRole('img', { name })).toBeVisible();
});

test('on a phone a new checkbox is moved, not resized, and the nearer of two takes the finger', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, (await newStudio(server)).account, '/new-signature');
  await choosePdf(page, 'Release.pdf', await drawAgreement());
  await page.getByRole('button', { name: 'Place fields' }).click();
  const boxes = page.frameLocator('iframe').getByRole('button', { name: 'Checkbox' });
  async function drag(field: Locator, by: Point) {
    const { x, y, width, height } = (await field.boundingBox())!;
    const from = { x: x + 0.7 * width, y: y + 0.7 * height };
    await touch(page, [from, { x: from.x + by.x, y: from.y + by.y }]);
    await expect
      .poll(() => field.boundingBox())
      .toEqual({
        x: expect.closeTo(x + by.x, 0),
        y: expect.closeTo(y + by.y, 0),
        width: expect.closeTo(width, 0),
        height: expect.closeTo(height, 0),
      });
  }

  await button(page, 'Add field: Checkbox').click();
  await drag(boxes.first(), { x: 0, y: -16 });
  await button(page, 'Add field: Checkbox').click();
  await expect(boxes.nth(1)).toHaveAttribute('aria-pressed', 'true');
  const second = await boxes.nth(1).boundingBox();
  await drag(boxes.first(), { x: -60, y: -80 });
  expect(await boxes.nth(1).boundingBox()).toEqual(second);

  const handle = (await boxes.first().locator('.placed-corner').boundingBox())!;
  const grip = { x: handle.x + 8, y: handle.y + 8 };
  await touch(page, [grip, { x: grip.x + 30, y: grip.y + 30 }]);
  await expect
    .poll(async () => (await boxes.first().boundingBox())!.width)
    .toBeCloseTo(second!.width + 30, 0);
});

test('a request in preparation keeps its PDF, title and fields through a reload and a new PDF', async ({
  page,
  server,
}) => {
  await openApp(page, (await newStudio(server)).account, '/clients/signatures');
  await button(page, 'Request a signature').click();
  await choosePdf(page, 'Contract.pdf', await drawAgreement('Contract', 2));
  const title = page.getByRole('textbox', { name: 'Title' });
  const signToo = page.getByRole('switch', { name: 'I’ll sign too' });
  const place = page.getByRole('button', { name: 'Place fields' });
  const frame = page.frameLocator('iframe');
  await title.fill('Ana and Ben');
  await page.getByRole('textbox', { name: 'Signer’s email' }).fill('ana@example.com');
  await signToo.click();
  await place.click();
  await page.getByRole('radio', { name: 'You', exact: true }).click();
  await button(page, 'Add field: Signature').click();
  await button(page, 'Done').click();
  await signToo.click();
  await place.click();
  await frame.getByRole('group', { name: 'Page 2' }).evaluate((sheet) => sheet.scrollIntoView());
  await expect(frame.getByText('2 of 2')).toBeVisible();
  await button(page, 'Add field: Initials').click();
  await button(page, 'Done').click();
  await title.fill('Ana and Ben’s wedding');

  const otherTab = await page.context().newPage();
  await expect(async () => {
    await otherTab.goto('/clients/signatures');
    await expect(otherTab.getByRole('button', { name: 'Ana and Ben’s wedding' })).toBeVisible();
  }).toPass();
  await otherTab.close();
  await page.reload();
  await expect(title).toHaveValue('Ana and Ben’s wedding');
  await signToo.click();
  await expect(place).toContainText('2 fields');
  await place.click();
  await expect(button(frame, 'Signature, You')).toBeVisible();
  await pressBack(page);
  await expect(title).toBeVisible();
  await expect(page).toHaveURL('/new-signature');
  await pressBack(page);
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/new-signature');

  for (const [answer, left] of [
    ['Cancel', '2 fields'],
    ['Replace', '1 field'],
  ]) {
    await button(page, 'Replace').click();
    await choosePdf(page, 'Shorter.pdf', await drawAgreement());
    await button(page.getByRole('dialog', { name: 'Remove 1 field?' }), answer).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(place).toContainText(left);
    await expect(title).toHaveValue('Ana and Ben’s wedding');
  }
  await button(page, 'Use a link or QR code').click();
  await expect(standing(page, 'Not sent')).toBeVisible();
  await expect.poll(async () => (await storedKeys(page)).join()).not.toContain('signatureDrafts');
});
