/** Order matters, since each browser also claims to be the ones after it. */
const BROWSERS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Mac: /Macintosh/,
  Windows: /Windows/,
  Linux: /Linux/,
};

/** "Safari · Mac" */
export function nameBrowser(userAgent: string): string {
  return [BROWSERS, SYSTEMS]
    .flatMap((signs) => Object.entries(signs).find(([, sign]) => sign.test(userAgent))?.[0] ?? [])
    .join(' · ');
}
