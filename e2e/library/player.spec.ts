import type { Page } from '@playwright/test';
import { synthesiseTune } from '../../dev/testing/media';
import { expect, test } from '../support/fixtures';
import { button } from '../support/library';
import { expectNoLeak } from '../support/leaks';
import { boxOf, openLibraryOf, player } from '../support/viewer';

/** The player's element is not in the document, so it is caught as it starts to play. */
async function overhear(page: Page) {
  const heard = await page.evaluateHandle(() => {
    const elements = new Set<HTMLMediaElement>();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      elements.add(this);
      return play.call(this);
    };
    return elements;
  });
  const playingAt = () =>
    heard.evaluate((elements) => [...elements].find(({ paused }) => !paused)?.currentTime ?? -1);
  return {
    expectPast: (seconds: number) => expect.poll(playingAt).toBeGreaterThan(seconds),
    expectSilence: () => expect.poll(playingAt).toBe(-1),
    playingAt,
  };
}

test('acceptance 12: the floating bar persists across tabs, and closing it stops playback', async ({
  page,
  server,
}) => {
  await openLibraryOf(page, server, [{ name: 'Slideshow theme.wav', bytes: synthesiseTune(90) }]);
  const audio = await overhear(page);
  await button(page, 'Slideshow theme.wav').click();
  await audio.expectPast(0);

  for (const name of ['Home', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(player(page)).toContainText('Slideshow theme.wav');
    await audio.expectPast(await audio.playingAt());
  }

  await player(page).getByRole('button', { name: 'Close player' }).click();
  await expect(player(page)).toBeHidden();
  await audio.expectSilence();
  await expectNoLeak(server, ['Slideshow theme']);
});

test('the player pauses, seeks, and plays a finished track again', async ({ page, server }) => {
  await openLibraryOf(page, server, [{ name: 'Tune.wav', bytes: synthesiseTune(60) }]);
  const audio = await overhear(page);
  const play = player(page).getByRole('button', { name: 'Play', exact: true });
  await button(page, 'Tune.wav').click();
  await audio.expectPast(0);
  await player(page).getByRole('button', { name: 'Pause' }).click();
  await audio.expectSilence();

  const slider = player(page).getByRole('slider', { name: 'Position' });
  await slider.click({ position: { x: (await boxOf(slider)).width * 0.84, y: 22 } });
  await expect(player(page)).toContainText(/0:5[0-4]/);
  await slider.press('ArrowRight');
  await expect(player(page)).toContainText(/0:5[5-9]/);
  await play.click();
  await expect(player(page)).toContainText('0:00');
  await play.click();
  await audio.expectPast(0);
  expect(await audio.playingAt()).toBeLessThan(50);
});
