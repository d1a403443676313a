import { existsSync } from 'node:fs';
import which from 'which';
import '../run/environment';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  const found =
    setting || COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found && existsSync(found)) return found;
  throw new Error(
    'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}

// Chromium heeds one such list, so this one also names what Playwright's would have turned off.
const UNWANTED_FEATURES = [
  // Each new window would spend most of a second drawing an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These call other hosts.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These upset automation.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
];

export const chromiumOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--enable-blink-features=CacheStorageCodeCacheHint',
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
};

/** Chromium without its windows and profiles, which opens a page for less. A setting comes first. */
export const headlessShell = process.env.CHROMIUM_PATH
  ? null
  : which.sync('chromium-headless-shell', { nothrow: true });
