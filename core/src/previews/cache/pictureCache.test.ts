import { afterAll, expect, test, vi } from 'vitest';
import { memoryStore } from '../../../../dev/standIns/memoryDevice';
import { signUp } from '../../../../dev/testing/accounts';
import { openWorkspace } from '../../../../dev/testing/library';
import { startTestServer } from '../../../../dev/testing/server';
import { uploadFiles } from '../../../../dev/testing/uploads';
import { openVault } from '../../accounts/vault';
import { bytesToText, textToBytes, type Bytes } from '../../bytes';
import { systemClock } from '../../clock';
import { savePictures } from '../../uploads/sending/storeFile';
import { createPictureCache } from './pictureCache';

const server = await startTestServer();
afterAll(() => server.close());

const show = (cache, file) =>
  new Promise((resolve) => cache.hold(file, () => resolve(cache.peek(file))));

async function setUp() {
  const account = await signUp(server);
  const picture = textToBytes('a private picture');
  const open = await openWorkspace(account);
  const [file] = await uploadFiles(open, [
    { name: 'a.jpg', bytes: picture, thumbnail: picture, preview: picture },
  ]);
  const download = vi.spyOn(account.api, 'download');
  const disk = new Map<string, Bytes>();
  const start = () =>
    createPictureCache('thumbnail', {
      account,
      vault: openVault(account, memoryStore(disk)),
      clock: systemClock,
      toUrl: (bytes) => ({ url: bytesToText(bytes), release() {} }),
    });
  return { open, file, download, disk, start };
}

test('a picture is fetched once, kept encrypted for the next start, and forgotten with its workspace', async () => {
  const { file, download, disk, start } = await setUp();
  const first = start();
  await Promise.all([show(first, file), show(first, file)]);
  await expect.poll(() => disk.size).toBe(1);
  expect(Buffer.concat([...disk.values()]).includes('private')).toBe(false);

  const second = start();
  expect(await show(second, file)).toBe('a private picture');
  expect(download).toHaveBeenCalledTimes(1);

  await second.forget(file!.workspaceId);
  expect([disk.size, second.peek(file!)]).toEqual([0, undefined]);
});

test('a replaced picture takes the old one’s place, in memory and on the device', async () => {
  const { open, file, download, disk, start } = await setUp();
  const cache = start();
  await show(cache, file);
  await savePictures(open, file, { thumbnail: textToBytes('a changed picture') });
  const replaced = (await open.sync()).get(file.id);

  expect(cache.peek(replaced)).toBeUndefined();
  expect(await show(cache, replaced)).toBe('a changed picture');
  await expect.poll(() => [...disk.keys()]).toEqual([expect.stringContaining(`${file.id}.2`)]);
  expect(await show(start(), replaced)).toBe('a changed picture');
  expect(download).toHaveBeenCalledTimes(2);
});
