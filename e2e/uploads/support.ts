import { randomBytes } from 'node:crypto';
import { mkdir, truncate, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import path from 'node:path';
import { PART_PLAIN_BYTES } from '@glassine/core/crypto/contentSizes';
import type { Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing/server';
import { newStudio } from '../../dev/testing/sharingStudio';
import { openApp } from '../support/accounts';
import { test } from '../support/fixtures';
import { button } from '../support/library';
import { chooseWith } from '../support/uploads';

export async function onDisk(name: string, bytes: Uint8Array | string) {
  const file = test.info().outputPath('files', name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, bytes);
  return file;
}

/** A file of any size that takes no room. */
export async function sparseFile(name: string, size: number) {
  const file = await onDisk(name, '');
  await truncate(file, size);
  return file;
}

export async function twoPartFilm(name = 'Ceremony.braw') {
  const bytes = randomBytes(PART_PLAIN_BYTES + PART_PLAIN_BYTES / 4);
  return { name, bytes, file: await onDisk(name, bytes) };
}

export async function openLibrary(page: Page, server: TestServer) {
  const studio = await newStudio(server);
  await openApp(page, studio.account, '/library');
  return studio;
}

export async function chooseAgain(page: Page, file: string) {
  await button(page, 'Choose again').click();
  await chooseWith(page.getByRole('menuitem', { name: 'Choose files' }), file);
}

/**
 * After the first `spared` of them, matching requests get no answer and never reach a route. The
 * returned function cuts their connections and lets later ones through.
 */
export function swallow({ app: { server } }: TestServer, line: RegExp, spared = 0) {
  const listeners = server.listeners('request');
  const swallowed: Socket[] = [];
  server.removeAllListeners('request').on('request', (request, reply) => {
    if (line.test(`${request.method} ${request.url}`) && spared-- <= 0)
      swallowed.push(request.resume().socket);
    else for (const listener of listeners) listener(request, reply);
  });
  return () => {
    spared = Infinity;
    for (const socket of swallowed) socket.destroy();
  };
}

/** Leaves a drop page that has reloaded with `IMG_1.txt` still to send. */
export async function interruptDrop(page: Page, server: TestServer, url: string) {
  await page.goto(url);
  const letThrough = swallow(server, /^PUT \/visit\/drops/);
  const sending = page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().includes('/drops'),
  );
  await chooseWith(button(page, 'Choose files'), await onDisk('IMG_1.txt', 'card one'));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noah');
  await button(page, 'Send 1 file').click();
  await sending;
  page.on('dialog', (leaving) => leaving.accept());
  await page.reload();
  await page.getByText(/reloaded with 1 file still to send/).waitFor();
  letThrough();
}

/** The numbers of the parts that the server acknowledges, as it does. */
export function partsReceived({ app }: TestServer) {
  const parts: number[] = [];
  app.server.on('request', ({ url = '' }, reply) =>
    reply.on('finish', () => {
      const [, part] = url.split('/parts/');
      if (part && reply.statusCode === 200) parts.push(Number(part));
    }),
  );
  return parts;
}

export const fileRows = async ({ pool }: TestServer) =>
  (await pool.query('select status, uploaded_parts as "uploadedParts" from files')).rows;

export const storageUsed = async ({ pool }: TestServer) =>
  Number((await pool.query('select sum(storage_used) from users')).rows[0].sum);

/** Holds a file or folder from the desktop over the window. The returned function lets go of it. */
export async function dragOnto(page: Page, file: string, at = { x: 300, y: 400 }) {
  // A page that has not been drawn yet is given no drop.
  await page.waitForFunction(() => performance.getEntriesByName('first-contentful-paint').length);
  const devtools = await page.context().newCDPSession(page);
  const drag = (type: 'dragEnter' | 'dragOver' | 'drop') =>
    devtools.send('Input.dispatchDragEvent', {
      type,
      ...at,
      data: { items: [], files: [file], dragOperationsMask: 1 },
    });
  await drag('dragEnter');
  await drag('dragOver');
  return () => drag('drop');
}

/** Makes this the folder that `showDirectoryPicker` gives. A test gets a real handle only from a drop. */
export async function offerFolder(page: Page, folder: string) {
  const dropping = await page.evaluateHandle(() => {
    const listening = new AbortController();
    const handle = new Promise((resolve) => {
      function take(event: any) {
        event.preventDefault();
        event.stopImmediatePropagation();
        if (event.type !== 'drop') return;
        listening.abort();
        resolve(event.dataTransfer.items[0].getAsFileSystemHandle());
      }
      for (const type of ['dragenter', 'dragover', 'drop'])
        addEventListener(type, take, { capture: true, signal: listening.signal });
    });
    Object.assign(window, { showDirectoryPicker: () => handle });
    return { handle };
  });
  await (
    await dragOnto(page, folder)
  )();
  await dropping.evaluate(async ({ handle }) => void (await handle));
}
