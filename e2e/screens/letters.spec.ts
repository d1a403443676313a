import { readFile, writeFile } from 'node:fs/promises';
import { proveKey } from '@glassine/core/accounts/keys';
import { deleteAccount, requestStartOver } from '@glassine/core/api/contracts/accounts';
import { cancelSignatureRequest, remindSigner } from '@glassine/core/api/contracts/signatures';
import { reportViewed } from '@glassine/core/api/contracts/signing';
import { mailSummary } from '@glassine/server/notifications/mailSummary';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { repoPath } from '../../dev/run/environment';
import { signUp } from '../../dev/testing/accounts';
import { arriveAs } from '../../dev/testing/activity';
import { openWorkspace } from '../../dev/testing/library';
import type { TestServer } from '../../dev/testing/server';
import { publishGallery } from '../../dev/testing/sharing';
import { addFiles } from '../../dev/testing/sharingStudio';
import { openAsSigner, requestSignatures, signAs } from '../../dev/testing/signatures';
import { addCandidate } from '../../dev/testing/team';
import { openApp } from '../support/accounts';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';

const EMAIL = 'mara@lindqvist.studio';

const SUBJECTS = {
  'sign-in-code': /sign-in code/,
  'client-code': /code to open/,
  invitation: /invited you/,
  'invitation-accepted': /accepted your invitation/,
  summary: /News from/,
  'signature-reminder': /^Reminder/,
  'signature-cancelled': /cancelled a signature/,
  'signature-complete': /signed copy/,
  'start-over': /will be erased/,
  'account-deleted': /has been deleted/,
};

async function causeEveryLetter(server: TestServer) {
  const owner = await signUp(server, EMAIL, 'Mara Lindqvist');
  const open = await openWorkspace(owner);
  await addCandidate(owner, await signUp(server, 'jonas@weber.example', 'Jonas Weber'), {});

  const itemIds = (await addFiles(open, ['a.jpg', 'b.jpg', 'c.jpg'])).map(({ id }) => id);
  const { url } = await publishGallery(open, { title: 'Dolomites', itemIds });
  const director = await arriveAs(server, url, 'Inês Duarte');
  for (const id of itemIds) await director.heart(id);
  await director.select(itemIds);
  await (await arriveAs(server, url, 'Brand team')).comment(itemIds[0], 'This one');
  await mailSummary.run(server.ctx, { userId: owner.userId });

  await signAs(server, await requestSignatures(open), 'Noor Haddad');
  const unsigned = await requestSignatures(open);
  await (await openAsSigner(server, unsigned)).link.api.call(reportViewed);
  await owner.api.call(remindSigner, { params: { id: unsigned.id, seat: 0 } });
  await owner.api.call(cancelSignatureRequest, { params: unsigned });

  await owner.api.call(requestStartOver);
  await server.jobsDone();
  await owner.api.call(deleteAccount, { body: await proveKey(owner) });
  await server.jobsDone();
}

test('every email', async ({ page, server }) => {
  await causeEveryLetter(server);
  const { received } = server.mail;
  const isNamed = (subject: string) => Object.values(SUBJECTS).some((one) => one.test(subject));
  expect(received.map(({ subject }) => subject).filter((one) => !isNamed(one))).toEqual([]);
  for (const [name, pattern] of Object.entries(SUBJECTS)) {
    const [mail] = received.filter(({ subject }) => pattern.test(subject));
    await page.setContent(mail.html);
    await capture(page, `email-${name}`);
  }
});

test('the Emergency Kit’s PDF', async ({ page, server }) => {
  await openApp(page, await signUp(server, EMAIL), '/settings/emergency-kit');
  await expect(button(page, 'Show Emergency Kit')).toBeVisible();
  await capture(page, 'settings-emergency-kit-hidden');
  await button(page, 'Show Emergency Kit').click();
  const saving = page.waitForEvent('download');
  await button(page, 'Save as PDF').click();
  const data = new Uint8Array(await readFile(await (await saving).path()));

  const standardFontDataUrl = `${repoPath('node_modules/pdfjs-dist/standard_fonts')}/`;
  const sheet = await (await getDocument({ data, standardFontDataUrl }).promise).getPage(1);
  const viewport = sheet.getViewport({ scale: 1.6 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await sheet.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  await writeFile(repoPath('screens/emergency-kit-pdf.png'), await canvas.encode('png'));
});
