import { hideAs, linkFor } from '../../dev/testing/audiences';
import { addList, arriveToChoose } from '../../dev/testing/choosing';
import { draftWedding } from '../support/audiences';
import { expect, test } from '../support/fixtures';
import { button, tile } from '../support/portal';

/** Gives a tile a size, names its buttons that can be tapped, and says whether any overlap. */
function targetsAt(tile: HTMLElement, [width, height]: number[]) {
  Object.assign(tile.style, { width: `${width}px`, height: `${height}px` });
  const targets = [...tile.querySelectorAll('.tile-actions button')].filter(
    (target) => getComputedStyle(target).pointerEvents !== 'none',
  );
  const overlap = (a: DOMRect, b: DOMRect) =>
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const boxes = targets.map((target) => target.getBoundingClientRect());
  return {
    names: targets.map((target) => target.ariaLabel),
    overlaps: boxes.some((a) => boxes.some((b) => a !== b && overlap(a, b))),
  };
}

test('no two targets of a hidden photo overlap, however narrow its tile', async ({
  server,
  page,
}) => {
  const { open, id, gallery, photos } = await draftWedding(server);
  const { url } = await linkFor(open, id, 'client');
  const album = await addList(open.account, gallery, 'Album', { isTogether: true });
  const ana = await arriveToChoose(server, url, 'Ana Moreau');
  await hideAs(ana, photos.robe.id);
  await ana.pick(album, photos.robe.id);
  await page.goto(url);
  const robe = tile(page, 'robe.jpg');
  const [eye, tick, heart] = [
    'Hide from guests',
    expect.stringMatching(/^Pick for Album/),
    'Favourite',
  ];
  for (const name of [eye, /^Pick for Album/])
    await expect(button(robe, name)).toHaveAttribute('aria-pressed', 'true');

  for (const size of [
    [120, 180],
    [92, 138],
    [70, 136],
  ])
    expect(await robe.evaluate(targetsAt, size)).toEqual({
      names: [eye, tick, heart],
      overlaps: false,
    });
  expect(await robe.evaluate(targetsAt, [72, 108])).toEqual({
    names: [tick, heart],
    overlaps: false,
  });
});
