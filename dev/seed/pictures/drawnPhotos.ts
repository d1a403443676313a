import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { repoPath } from '../../run/environment';
import type { TestFile } from '../../testing/uploads';
import type { SHOTS } from './shots';

export type Roll = keyof typeof SHOTS;

const SOURCES = repoPath('dev/seed/pictures');
const MAX_PROCESSES = 8;

async function fingerprint(): Promise<string> {
  const hash = createHash('sha256');
  for (const name of await readdir(SOURCES)) hash.update(await readFile(path.join(SOURCES, name)));
  return hash.digest('hex').slice(0, 12);
}

/** Draws on every core, and keeps the pictures until the drawing code changes. */
async function drawAll(): Promise<string> {
  const folder = repoPath(`.data/pictures/${await fingerprint()}`);
  const finished = path.join(folder, 'finished');
  if (existsSync(finished)) return folder;

  await mkdir(folder, { recursive: true });
  const shares = Math.min(MAX_PROCESSES, availableParallelism());
  const drawShare = (_: unknown, share: number): Promise<unknown> =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'draw.ts', folder, String(share), String(shares)],
      { cwd: SOURCES },
    );
  await Promise.all(Array.from({ length: shares }, drawShare));
  await writeFile(finished, '');
  return folder;
}

let drawing: Promise<string> | undefined;

export async function drawnPhotos(roll: Roll): Promise<TestFile[]> {
  const folder = await (drawing ??= drawAll());
  const names = (await readdir(folder)).filter(
    (name) => name.startsWith(`${roll} `) && name.endsWith('.jpg'),
  );
  return Promise.all(
    names.sort().map(async (name) => ({
      name: name.slice(roll.length + 1),
      bytes: await readFile(path.join(folder, name)),
    })),
  );
}
