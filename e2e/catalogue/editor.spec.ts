import { createFolder } from '@glassine/core/library/createFolder';
import { plantFiles } from '../../dev/testing/libraryBulk';
import { draftGallery, publishGallery, visit } from '../../dev/testing/sharing';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { markedShoot } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { button, choose, heading } from '../support/library';
import { answer } from '../support/sharing';

test.use({ viewport: { width: 1280, height: 900 } });

test('the editor shows whole frames, and moves them by dragging and by keys', async ({
  server,
  page,
}) => {
  const { open, shoot } = await markedShoot(server, 3);
  const { gallery, url } = await publishGallery(open, {
    title: 'Ana',
    itemIds: [shoot.id],
    order: 'name',
  });
  const clientSees = (sections: string) =>
    expect
      .poll(async () =>
        (await visit(server, url)).gallery.sections
          .map(({ name, count }) => name[0] + count)
          .join(' '),
      )
      .toBe(sections);
  const shapeOf = async (name: string) => {
    const { width, height } = await button(page, name).locator('img').last().boundingBox();
    return width / height;
  };

  await openApp(page, open.account, `/gallery/${gallery.id}`);
  for (const [name, aspect] of [
    ['DSC_4100.jpg', 1.5],
    ['DSC_4101.jpg', 2 / 3],
    ['Panorama.jpg', 12],
  ])
    await expect.poll(async () => (await shapeOf(name)) / aspect).toBeCloseTo(1, 1);
  await expect(page.getByText('DSC_4102.jpg')).toBeHidden();
  await button(page, 'Size and names').click();
  await choose(page, 'File names');
  await button(page, 'Size and names').click();
  await choose(page, 'Small photos');
  await expect(page.getByText('DSC_4102.jpg')).toBeVisible();
  await expect
    .poll(async () => (await button(page, 'DSC_4104.jpg').boundingBox()).height)
    .toBeLessThan(120);

  await button(page, 'DSC_4100.jpg').dragTo(button(page, /^Party/));
  await clientSees('C3 F3 P4');
  await button(page, 'Undo').click();
  await clientSees('C4 F3 P3');

  await button(page, 'Panorama.jpg').hover();
  await page.mouse.down();
  await button(page, /^Party/).hover();
  await page.getByText('New section').hover();
  await page.mouse.up();
  await answer(page, 'Section name', 'Views');
  await clientSees('C3 F3 P3 V1');

  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'DSC_4101.jpg').focus();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'DSC_4104.jpg')).toBeFocused();
  await page.keyboard.press('Shift+ArrowRight');
  await page.keyboard.press('m');
  await page.getByRole('dialog').getByRole('button', { name: 'Views' }).press('Enter');
  await clientSees('C3 F1 P3 V3');
  await button(page, 'DSC_4100.jpg').press('Delete');
  await clientSees('C2 F1 P3 V3');

  await button(page, 'Add photos').click();
  for (const folder of ['Wedding', 'Ceremony']) await button(page, `${folder}, folder`).click();
  await page.mouse.move(0, 0);
  await expect(page.getByRole('dialog').getByText('DSC_4100.jpg')).toBeVisible();
});

test('a section of 5,000 photos is a press away, and a change of size keeps the place', async ({
  server,
  page,
}) => {
  const open = await newStudio(server);
  const shoot = await createFolder(open, null, 'Wedding');
  for (const section of 'ABCDE') {
    const { id: parentId } = await createFolder(open, shoot.id, `Part ${section}`);
    const files = Array.from({ length: 1000 }, (_, index) => ({
      name: `${section}${index}.jpg`,
      parentId,
      width: index % 3 ? 900 : 400,
      height: 600,
      factsVersion: 1,
      blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    }));
    await plantFiles(server, open, files);
  }
  const { id } = await draftGallery(open, { title: 'Ana', itemIds: [shoot.id], order: 'name' });
  await openApp(page, open.account, `/gallery/${id}`);
  await expect(page.getByText('5,000 photos').filter({ visible: true })).toBeVisible({
    timeout: 60_000,
  });

  await button(page, /^Part D/).click();
  await expect(button(page, 'D0.jpg')).toBeInViewport();
  await expect
    .poll(async () => (await heading(page, 'Part D').boundingBox()).y)
    .toBeCloseTo(165, -2);
  await expect(button(page, /^Part D/)).toHaveAttribute('aria-current', 'true');
  expect(await page.locator('[data-item]').count()).toBeLessThan(300);
  await page.keyboard.press('+');
  await expect
    .poll(async () => (await button(page, 'D0.jpg').boundingBox()).height)
    .toBeGreaterThan(200);
  await expect(button(page, 'D0.jpg')).toBeInViewport();
  await page.keyboard.press('End');
  await expect(button(page, 'E999.jpg')).toBeFocused();
  await expect(button(page, 'E999.jpg')).toBeInViewport();
  await expect(button(page, /^Part E/)).toHaveAttribute('aria-current', 'true');

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(button(page, /^Part E/)).toBeHidden();
  await expect(button(page, /^E99\d/).first()).toBeVisible();
  await page.keyboard.press('Home');
  await expect(button(page, 'A0.jpg')).toBeFocused();
  await button(page, /Go to a section$/).click();
  await choose(page, 'Part C');
  await expect(button(page, 'C0.jpg')).toBeInViewport();
});
