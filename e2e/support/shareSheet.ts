import { sha256 } from './portal';

const ANDROID = {
  userAgent:
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Mobile Safari/537.36',
  isMobile: true,
  hasTouch: true,
};

/** As in Chromium's source: `canShare` checks no limit, and `share` needs a tap and refuses too much. */
function installSheet() {
  navigator.canShare = () => true;
  navigator.share = async ({ files }) => {
    const size = files.reduce((sum, file) => sum + file.size, 0);
    const isAllowed = files.every(({ type }) =>
      /^(image\/(jpeg|png)|video\/(mp4|webm))$/.test(type),
    );
    if (
      !navigator.userActivation.isActive ||
      !isAllowed ||
      files.length > 10 ||
      size > 50 * 2 ** 20
    )
      throw new DOMException('Permission denied', 'NotAllowedError');
    const read = async (file) => [file.name, new Uint8Array(await file.arrayBuffer()).join()];
    if (!(await window.onShared(await Promise.all(files.map(read)))))
      throw new DOMException('Share canceled', 'AbortError');
  };
}

/** Chrome on Android, with a stand-in for the share sheet that Chromium on a desktop lacks. */
export async function phoneWithSheet(anotherBrowser, options = {}) {
  const page = await anotherBrowser({ ...ANDROID, ...options });
  const sheet = { taken: [] as { name: string; hash: string }[][], dismissals: 0 };
  await page.exposeFunction('onShared', (files: [string, string][]) => {
    if (sheet.dismissals > 0) {
      sheet.dismissals--;
      return false;
    }
    const hashOf = (bytes: string) => sha256(Uint8Array.from(bytes.split(','), Number));
    sheet.taken.push(files.map(([name, bytes]) => ({ name, hash: hashOf(bytes) })));
    return true;
  });
  await page.addInitScript(installSheet);
  return { page, sheet };
}
