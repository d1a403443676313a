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

export const chromiumOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};
