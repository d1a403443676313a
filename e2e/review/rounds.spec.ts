import { addPushDevice } from '../../dev/testing/activity';
import { arriveToReview } from '../../dev/testing/review';
import { openApp } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { expectNoLeak } from '../support/leaks';
import { choose, expectItems } from '../support/library';
import { button, expectAccessible, tile, viewer } from '../support/portal';
import { markAt, placeOn, publishForReview } from '../support/review';

const [FIRST, SECOND, RETOUCHED] = ['DSC_4100.jpg', 'DSC_4101.jpg', 'DSC_4100-Edit.jpg'];
const NOTES = ['Take out the cable', 'Lift this shadow', 'Keep the sun as it is'];
const REPLY = 'This much, by Friday';

const thread = (page) => page.getByRole('log');
const surface = (page) => page.getByRole('application', { name: 'Place a pin' });
const picture = (page, name) => viewer(page).getByRole('img', { name, exact: true });

async function openComments(page, name) {
  await button(page, `Open ${name}`).click();
  await button(viewer(page), /^Comments/).click();
}

async function send(page, text) {
  await expect(page.getByLabel('Add a comment')).toBeFocused();
  await page.keyboard.insertText(text);
  await button(page, 'Send').click();
}

async function introduce(page, name) {
  await page.getByRole('dialog', { name: 'Who’s reviewing?' }).getByLabel('Your name').fill(name);
  await button(page, 'Continue').click();
}

test('three reviewers take a job through two rounds to approval', async ({
  server,
  page,
  anotherBrowser,
}) => {
  test.slow();
  const { studio, gallery, url } = await publishForReview(server, 2);
  const token = await addPushDevice(studio.account);
  const [marta, tom, ines] = [
    await anotherBrowser({ viewport: { width: 1280, height: 800 } }),
    await anotherBrowser({ viewport: { width: 390, height: 844 }, hasTouch: true }),
    await anotherBrowser({ viewport: { width: 900, height: 700 } }),
  ];
  for (const reviewer of [marta, tom, ines]) {
    await reviewer.goto(url);
    await openComments(reviewer, FIRST);
  }

  await test.step('they mark the picture by mouse, touch and keyboard, in one thread', async () => {
    await expect(marta.getByText('Everyone on this link can read this.')).toBeVisible();
    await button(marta, 'Pin or draw').click();
    await markAt(surface(marta), [20, 30], [40, 35], [30, 60]);
    await send(marta, NOTES[0]);
    await introduce(marta, 'Marta');
    await expect(thread(tom)).toContainText(NOTES[0]);

    await button(tom, 'Pin or draw').tap();
    const { width, height } = await surface(tom).boundingBox();
    await surface(tom).tap({ position: { x: width * 0.7, y: height * 0.8 } });
    await send(tom, NOTES[1]);
    await introduce(tom, 'Tom');
    await expect(thread(ines)).toContainText(NOTES[1]);

    await button(ines, 'Pin or draw').press('Enter');
    await expect(surface(ines)).toBeFocused();
    for (const key of ['ArrowRight', 'ArrowUp', 'Shift+ArrowRight', 'Enter'])
      await ines.keyboard.press(key);
    await send(ines, NOTES[2]);
    await introduce(ines, 'Inês');

    await button(marta, 'Zoom in').click();
    for (const reviewer of [marta, tom]) {
      const places = () =>
        Promise.all(
          [1, 2, 3].map((number) =>
            placeOn(picture(reviewer, FIRST), button(reviewer, `Pin ${number}`)),
          ),
        );
      await expect.poll(places).toEqual([
        [20, 30],
        [70, 80],
        [52, 48],
      ]);
    }
    await expectAccessible(ines);
  });

  await test.step('one photo needs changes, and the other is approved offline', async () => {
    await button(thread(marta), 'Delete').click();
    await expect(thread(ines)).not.toContainText(NOTES[0]);
    await button(viewer(marta), 'Undo').click();
    await button(marta, 'Needs changes').click();
    await expect(thread(ines)).toContainText(/Marta asked for changes.*1Marta/);

    await tom.context().setOffline(true);
    await button(tom, 'Next').press('Enter');
    await expect(tom.getByText('2 of 2', { exact: true })).toBeVisible();
    await button(tom, 'Approve').tap();
    await expect(button(tom, 'Approved')).toBeVisible();
    await tom.context().setOffline(false);
    await expect(ines.getByText('1 of 2 approved')).toBeAttached();
    await marta.goto('about:blank');
  });

  await test.step('the studio answers with a pin, ticks the notes off and swaps the photo', async () => {
    await openApp(page, studio.account, `/gallery/${gallery.id}`);
    await expect(page.getByRole('img', { name: '3 comments · Needs changes' })).toBeVisible();
    await button(page, 'Show: All').click();
    await choose(page, 'Needs changes');
    await expectItems(page, [FIRST]);

    await button(page, '3 open comments').click();
    await button(page, `Open ${FIRST}`).click();
    await button(page, 'Pin or draw').click();
    const pin = viewer(page).getByRole('img', { name: 'Pin 2' }).first();
    await expect.poll(() => placeOn(picture(page, FIRST), pin)).toEqual([70, 80]);
    await markAt(picture(page, FIRST), [80, 50], [90, 60]);
    await page.getByLabel('Write to everyone on “Review”').fill(REPLY);
    await button(page, 'Send').click();
    await expect.poll(() => placeOn(picture(ines, FIRST), button(ines, 'Pin 4'))).toEqual([80, 50]);
    await button(page, /^Close/)
      .first()
      .click();

    for (const name of NOTES) await page.getByRole('checkbox', { name }).click();
    await expect(page.getByText('Nothing to retouch')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, FIRST).click({ button: 'right' });
    await choose(page, 'New version from Library');
    await button(page, RETOUCHED).click();
    await button(page, 'Show all photos').click();
    await expect(
      page.getByRole('img', { name: 'Version 2 · 4 comments', exact: true }),
    ).toBeVisible();
  });

  await test.step('Marta returns to what is new, compares, and all three approve', async () => {
    await marta.goto(url);
    await button(marta, 'Updated 1').click();
    await expect(tile(marta, SECOND)).toBeHidden();
    await button(tile(marta, RETOUCHED), 'Comments, 4, with new ones').click();
    await expect(thread(marta).getByText('On version 1')).toHaveCount(4);
    await expect(thread(marta).getByText('New', { exact: true })).toHaveCount(1);
    await expect(button(marta, 'Pin 1')).toBeHidden();
    await button(marta, 'Compare versions').click();
    await expect(picture(marta, FIRST)).toHaveAttribute('aria-busy', 'false');
    await marta.getByRole('slider').press('End');
    await expect(marta.locator('.compare-side').last()).toHaveCSS('clip-path', /100%/);
    await marta.keyboard.press('Escape');

    await button(tom, 'Previous').press('Enter');
    for (const reviewer of [marta, tom, ines]) {
      await expect(viewer(reviewer).getByText(RETOUCHED)).toBeVisible();
      await button(reviewer, 'Approve').click();
    }
    await button(page, '2 of 2 approved').click();
    await expect(page.getByRole('dialog').getByText(/^Approved \d photo/)).toHaveCount(3);
    await marta.reload();
    await expect(marta.getByText('2 of 2 approved')).toBeVisible();
    await expect(button(marta, /^Updated|with new ones/)).toHaveCount(0);
  });

  await server.jobsDone();
  const heard = server.push.sent.filter((push) => push.token === token && /^Marta/.test(push.body));
  expect(heard.map(({ body }) => body)).toEqual([
    'Marta commented on a photo',
    'Marta asked for changes to a photo',
    'Marta approved a photo',
  ]);
  const marks = (await (await arriveToReview(server, url, 'Auditor')).thread()).map(
    ({ mark }) => mark,
  );
  expect(marks.map(({ length }) => length > 1)).toEqual([true, false, true, true]);
  await expectNoLeak(server, [
    ...NOTES,
    REPLY,
    ...marks.flat().flatMap((point) => [point.join(), point.join(', ')]),
  ]);
});

test('a swap is undone, and an earlier version is made current again', async ({ server, page }) => {
  const { studio, gallery, swapIn } = await publishForReview(server, 2);
  await openApp(page, studio.account, `/gallery/${gallery.id}`);
  await button(page, FIRST).click({ button: 'right' });
  await choose(page, 'New version from Library');
  await button(page, RETOUCHED).click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Version undone')).toBeVisible();
  await expectItems(page, [FIRST, SECOND]);
  await expect(page.getByRole('img', { name: /^Version/ })).toBeHidden();

  await swapIn(0);
  await expect(page.getByRole('img', { name: 'Version 2' })).toBeVisible();
  await button(page, RETOUCHED).click({ button: 'right' });
  await choose(page, 'Versions');
  await button(page, 'Make version 1 current').click();
  await expectItems(page, [FIRST, SECOND]);
  await expect(page.getByRole('img', { name: 'Version 1' })).toBeVisible();
});
