import { openApp } from '../support/accounts';
import { publishPhotos } from '../support/activity';
import { answerInstead, UNAVAILABLE } from '../support/failures';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';

/** A device holds 2,000, and the rest are three pages. */
const ENTRIES = 2110;

test('Activity scrolls past what the device holds, and says when it cannot', async ({
  page,
  server,
}) => {
  const { open } = await publishPhotos(server, 1);
  // Three share each moment, so that the device's share ends among equals.
  await server.pool.query(
    `insert into activity_entries (workspace_id, kind, subject_id, actor, count, updated_at)
     select workspace_id, 'galleryOpened', id, 'Guest ' || n, 1, created_at - n / 3 * interval '1 second'
     from galleries, generate_series(0, ${ENTRIES - 1}) n`,
  );
  const mend = await answerInstead(page, /\/activities\?/);
  await openApp(page, open.account, '/activity');
  const entries = page.getByText(/^Guest \d+ opened the gallery/);
  const scrollBy = (pixels: number) =>
    entries.last().evaluate((element, top) => {
      while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
      element.scrollBy({ top });
    }, pixels);

  await expect(async () => {
    await scrollBy(1e6);
    await expect(page.getByText(UNAVAILABLE)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await mend();
  await button(page, 'Try again').click();

  const unseen = new Set(Array.from({ length: ENTRIES - 1997 }, (_, n) => n + 1997));
  await expect(async () => {
    for (const text of await entries.allTextContents()) unseen.delete(Number(text.split(' ')[1]));
    await scrollBy(400);
    expect([...unseen]).toEqual([]);
  }).toPass({ intervals: [100] });
});
