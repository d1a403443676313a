import { expect, it } from 'vitest';
import { browserAddress, isInAppBrowser } from './inAppBrowser';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15';
const ANDROID = 'Mozilla/5.0 (Linux; Android 15; Pixel 9) Chrome/131.0.0.0 Mobile Safari/537.36';

it.each([
  [`${IPHONE} Version/18.1 Mobile/15E148 Safari/604.1`, false],
  [`${IPHONE} Mobile/15E148 Instagram 356.0.0`, true],
  [`${IPHONE} Mobile/15E148 [FBAN/FBIOS;FBAV/490.0]`, true],
  [ANDROID, false],
  [ANDROID.replace('Pixel 9', 'Pixel 9; wv'), true],
])('%s is inside an app: %s', (userAgent, expected) => {
  expect(isInAppBrowser(userAgent)).toBe(expected);
});

it('hands the whole link to the phone’s browser', () => {
  const link = 'https://studio.example/s/1#Key';
  expect(browserAddress(link, IPHONE)).toBe('x-safari-https://studio.example/s/1#Key');
  expect(browserAddress(link, ANDROID)).toBe(
    'intent://studio.example/s/1#Key#Intent;scheme=https;end',
  );
});
