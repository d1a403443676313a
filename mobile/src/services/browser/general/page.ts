import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-opsz-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2';

function addInter(url: string, unicodeRange: string): void {
  document.fonts.add(
    new FontFace('Inter', `url("${url}")`, { weight: '100 900', display: 'swap', unicodeRange }),
  );
}

/** Gives the page what a phone has built in. */
export function preparePage(): void {
  addInter(latinExtended, 'U+100-2FF, U+1E00-1EFF, U+20A0-20C0');
  addInter(latin, 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212');
  // Private windows may refuse a service worker. The app then lacks only its offline start.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
