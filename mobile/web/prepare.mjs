// Fills the workspace's `public` folder, which Expo serves in development and copies into an export.
import { cp, rm } from 'node:fs/promises';
import { buildServiceWorker, buildWorkers } from './workers.mjs';

await rm('public', { recursive: true, force: true });
await cp(new URL('static', import.meta.url), 'public', { recursive: true });
await cp(new URL('../assets/mark.svg', import.meta.url), 'public/icons/mark.svg');
await buildWorkers('public');
await buildServiceWorker('public', { version: 'unbuilt', files: [] });
