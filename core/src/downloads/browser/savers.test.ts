import { expect, test, vi } from 'vitest';
import { serveFile } from '../../../../dev/testing/downloads';
import { notFound } from '../../api/errors';
import { fileDownload } from '../download';
import { saveToHandle } from './savers';

async function save(failingRequest: number) {
  const writable = { write: vi.fn(), close: vi.fn(), abort: vi.fn() };
  const { file } = await serveFile(new Uint8Array(3e6), (answer, number) =>
    number === failingRequest ? Promise.reject(notFound('file')) : answer,
  );
  const handle: any = { createWritable: async () => writable };
  const [{ status }] = await Promise.allSettled([
    saveToHandle(handle, fileDownload({ name: 'a.bin' }, file), {}),
  ]);
  return [status, ...Object.values(writable).map(({ mock }) => mock.calls.length)];
}

test('a picked file is put in place only when all of it has arrived', async () => {
  expect(await save(0)).toEqual(['fulfilled', 2, 1, 0]);
  expect(await save(2)).toEqual(['rejected', 1, 0, 1]);
});
