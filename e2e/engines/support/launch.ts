// Debian's WebKitGTK and Firefox, each behind its own WebDriver server, with a throwaway home.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { expect } from '@playwright/test';
import { Builder } from 'selenium-webdriver';
import browsingContext from 'selenium-webdriver/bidi/browsingContext.js';
import { freePort } from '../../../dev/run/ports';

export type Engine = keyof typeof ENGINES;
export type Size = { width: number; height: number };

/** A listener that hangs up on every caller. */
async function listenOnFreePort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

/** One browser's folder and processes. */
class Home {
  readonly #endings: (() => unknown)[] = [];
  readonly folder: string;
  readonly downloads: string;

  constructor(folder: string) {
    this.folder = folder;
    this.downloads = `${folder}/Downloads`;
    this.onClose(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  }

  onClose(ending: () => unknown) {
    this.#endings.unshift(ending);
  }

  async close() {
    for (const ending of this.#endings) await Promise.allSettled([(async () => ending())()]);
  }

  /** It leads a process group, so that the browser which a driver starts ends with it. */
  async start(command: string, args: string[], env = {}) {
    const child = spawn(command, args, {
      env: {
        PATH: process.env.PATH,
        HOME: this.folder,
        TMPDIR: this.folder,
        LANG: 'C.UTF-8',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'ignore'],
      detached: true,
    });
    await once(child, 'spawn').catch((cause) => {
      throw new Error(`${command} did not start. .ci/run lists the packages to install.`, {
        cause,
      });
    });
    // Xvfb has a lock file to remove.
    this.onClose(() => process.kill(-child.pid!, command === 'Xvfb' ? 'SIGTERM' : 'SIGKILL'));
    return child;
  }
}

async function connect(port: number, capabilities: object) {
  const url = `http://127.0.0.1:${port}`;
  await expect(() => fetch(`${url}/status`)).toPass({ intervals: [50], timeout: 30_000 });
  return new Builder()
    .disableEnvironmentOverrides()
    .usingServer(url)
    .withCapabilities(capabilities)
    .build();
}

async function webkit(home: Home, size: Size) {
  const config = `${home.folder}/.config`;
  await mkdir(`${config}/gtk-3.0`, { recursive: true });
  // The toolbar would keep the window wider than a phone.
  await writeFile(`${config}/gtk-3.0/gtk.css`, '* { min-width: 0; padding: 0; margin: 0; }');
  await writeFile(`${config}/user-dirs.dirs`, `XDG_DOWNLOAD_DIR="${home.downloads}"\n`);

  const screen = await home.start('Xvfb', ['-displayfd', '1', '-screen', '0', '1400x1000x24']);
  const DISPLAY = `:${String(await once(screen.stdout, 'data')).trim()}`;
  const env = {
    DISPLAY,
    // Or GTK would start a message bus that outlives the test.
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    // With no graphics card, OpenGL is far slower than drawing directly.
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  };
  const port = await freePort();
  (await home.start('WebKitWebDriver', [`--port=${port}`], env)).stdout.resume();

  const installed = String(execFileSync('dpkg', ['-L', 'libwebkit2gtk-4.1-0'])).split('\n');
  const binary = installed.find((file) => file.endsWith('/MiniBrowser'));
  const driver = await connect(port, {
    browserName: 'MiniBrowser',
    'webkitgtk:browserOptions': { binary, args: ['--automation'] },
  });
  await driver.manage().window().setRect(size);
  return driver;
}

async function firefox(home: Home, { width, height }: Size) {
  // Firefox's own calls to other hosts end here. Those to localhost pass by any proxy.
  const proxy = await listenOnFreePort();
  home.onClose(() => proxy.server.close());
  const proxyAddress = `127.0.0.1:${proxy.port}`;

  const [port, socketPort] = [await freePort(), await freePort()];
  const args = [`--port=${port}`, `--websocket-port=${socketPort}`];
  (await home.start('geckodriver', args)).stdout.resume();
  const driver = await connect(port, {
    browserName: 'firefox',
    webSocketUrl: true,
    proxy: { proxyType: 'manual', httpProxy: proxyAddress, sslProxy: proxyAddress },
    'moz:firefoxOptions': {
      args: ['-headless'],
      prefs: {
        'browser.download.folderList': 2,
        'browser.download.dir': home.downloads,
        'browser.download.alwaysOpenPanel': false,
        'network.proxy.allow_bypass': false,
        'network.proxy.failover_direct': false,
        // Or a downloaded PDF would open in a tab that covers the page.
        'pdfjs.disabled': true,
        // Its viewer would take /health, where tests fill the site's storage, out of the site.
        'devtools.jsonview.enabled': false,
      },
    },
  });
  const browsingContextId = await driver.getWindowHandle();
  await (await browsingContext(driver, { browsingContextId })).setViewport(width, height);
  await (await driver.getBidi()).close();
  return driver;
}

const ENGINES = { webkit, firefox };

export async function launch(engine: Engine, size: Size) {
  const home = new Home(await mkdtemp(`${tmpdir()}/glassine-${engine}-`));
  try {
    await mkdir(home.downloads);
    const driver = await ENGINES[engine](home, size);
    return { driver, downloads: home.downloads, close: () => home.close() };
  } catch (error) {
    await home.close();
    throw error;
  }
}
