import { afterEach, expect, test, vi } from 'vitest';
import { mimeTypeOf } from '../../previews/kinds';
import { pickInBrowser } from './pickers';

const WEBKIT = 'AppleWebKit/605.1.15 (KHTML, like Gecko)';
const WRITTEN_BY_A_MAC = /^image\/(jpeg|png|gif|tiff|bmp|jp2|avif|hei[cf])$/;

function acceptedIn(userAgent: string) {
  vi.stubGlobal('navigator', { userAgent });
  const input: any = { addEventListener() {}, click() {} };
  void pickInBrowser({ append() {} }, input, 'photos');
  return input.accept.split(',');
}
afterEach(() => vi.unstubAllGlobals());

test.each([
  `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${WEBKIT} Version/18.1 Safari/605.1.15`,
  `Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) ${WEBKIT} CriOS/131.0 Safari/604.1`,
])('WebKit is named no type that it would convert photos to: %s', (userAgent) => {
  const types = acceptedIn(userAgent).map((entry) =>
    entry.startsWith('.') ? mimeTypeOf({ name: `photo${entry}` }) : entry,
  );
  expect(types).toEqual(expect.arrayContaining(['image/*', 'video/*']));
  expect(types.filter((type) => WRITTEN_BY_A_MAC.test(type))).toEqual([]);
});

test.each([
  'Mozilla/5.0 (Windows NT 10.0) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0 Safari/537.36',
  'Mozilla/5.0 (Windows NT 10.0; rv:133.0) Gecko/20100101 Firefox/133.0',
])('other browsers still offer HEIC and RAW files: %s', (userAgent) => {
  expect(acceptedIn(userAgent)).toEqual(expect.arrayContaining(['image/*', '.heic', '.cr3']));
});
