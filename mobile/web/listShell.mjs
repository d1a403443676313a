// After an export, tells the service worker which files make up the app's shell.
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { buildServiceWorker } from './workers.mjs';

const EXPORT = 'dist/web';
/** What the app needs offline although the page does not name it: scripts, Inter, icons. */
const LOADED_LATER = /^\/(_expo|workers)\/.+\.js$|\.woff2$|\/Ionicons\.\w+\.ttf$/;

const page = await readFile(path.join(EXPORT, 'index.html'), 'utf8');
const exported = await readdir(EXPORT, { recursive: true });
const urls = exported.map((file) => `/${file.replaceAll(path.sep, '/')}`);
const files = ['/', ...urls.filter((url) => page.includes(`"${url}"`) || LOADED_LATER.test(url))];
const version = createHash('sha256').update(page).update(files.join()).digest('hex').slice(0, 16);

await buildServiceWorker(EXPORT, { version, files });
