import { guardDoubleClicks } from '@glassine/core/browser/doubleClicks';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-opsz-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';
import { pause } from '@glassine/core/cancelling';
import { SECOND, systemClock } from '@glassine/core/clock';

const NEW_SHELL_WAIT_MS = 20 * SECOND;

function addInter(url: string, unicodeRange: string): void {
  document.fonts.add(
    new FontFace('Inter', `url("${url}")`, { weight: '100 900', display: 'swap', unicodeRange }),
  );
}

/** Gives the page what a phone has built in. */
export function preparePage(): void {
  guardDoubleClicks(window);
  addInter(latinExtended, 'U+100-2FF, U+1E00-1EFF, U+20A0-20C0');
  addInter(latin, 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212');
  // Private windows may refuse a service worker. The app then lacks only its offline start.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}

async function installNewShell(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  while (worker?.state === 'installing' || worker?.state === 'installed') {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
}

/** The new shell comes first, since on a slow link the service worker serves the one that it has. */
export async function reloadWithNewRelease(): Promise<void> {
  const installed = installNewShell().catch(() => undefined);
  await Promise.race([installed, pause(systemClock, NEW_SHELL_WAIT_MS)]);
  location.reload();
}
