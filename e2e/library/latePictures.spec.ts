import { drawPhoto } from '../../dev/testing/pictures';
import { newStudio } from '../../dev/testing/sharingStudio';
import { uploadFiles } from '../../dev/testing/uploads';
import { openApp } from '../support/accounts';
import { answerInstead } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { button, drawnWidths } from '../support/portal';

const ORIGINAL = /\/files\/.*\/original/;

test('a photo on show with no pictures gets them unasked, though the first try fails', async ({
  page,
  server,
}) => {
  const open = await newStudio(server);
  const size = { width: 480, height: 320 };
  const [{ id }] = await uploadFiles(open, [{ name: 'Bare.jpg', bytes: await drawPhoto(1, size) }]);
  const mend = await answerInstead(page, ORIGINAL);
  const firstTry = page.context().waitForEvent('response', (reply) => ORIGINAL.test(reply.url()));
  await openApp(page, open.account, '/library');
  expect((await firstTry).ok()).toBe(false);
  await mend();

  await expect.poll(() => drawnWidths(button(page, /^Bare\.jpg/))).toContain(size.width);
  await expect
    .poll(async () => (await open.sync()).get(id))
    .toMatchObject({
      record: size,
      pictures: { thumbnail: { revision: 1 }, preview: { revision: 1 } },
    });
});
