import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Account } from '@glassine/core/accounts/account';
import { createFolder } from '@glassine/core/library/createFolder';
import { studioOf, type FileItem, type FolderItem } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { newWorkspace } from '../testing/library';
import { synthesiseTune, withPreviews } from '../testing/media';
import { uploadFiles, type TestFile } from '../testing/uploads';
import { drawnPhotos, type Roll } from './pictures/drawnPhotos';

const ROLLS: Roll[] = [
  'hotel',
  'ceramics',
  'desert',
  'mountainsDayOne',
  'mountainsDayTwo',
  'coast',
];
const MIN_PHOTOS_A_ROLL = 8;
const MAX_OWN_PHOTOS = 240;

export const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 240">
  <circle cx="120" cy="96" r="72" fill="#b4552f"/>
  <path d="M109 52h22c-6 16-4 24 8 34 20 18 14 42-4 56h-30c-18-14-24-38-4-56 12-10 14-18 8-34z" fill="#f6eee2"/>
  <text x="123" y="208" text-anchor="middle" font-family="Georgia, serif" font-size="22" letter-spacing="6" fill="#35302b">KILN &amp; CO</text>
</svg>`;

export interface Shoot {
  open: OpenWorkspace;
  folder: FolderItem;
  /** The best cover first. */
  photos: FileItem[];
}

export interface SeededLibrary {
  commercial: OpenWorkspace;
  editorial: OpenWorkspace;
  shoots: Record<'dolomites' | 'ceramics' | 'hotel' | 'desert' | 'coast', Shoot>;
}

/** An even share of a folder's photos, in order of name. A small folder's are used again. */
async function ownPhotos(folder: string, roll: Roll): Promise<TestFile[]> {
  const isStill = (name: string): boolean =>
    !name.startsWith('.') && ['photo', 'raw'].includes(kindOf({ name }));
  const names = (await readdir(folder)).filter(isStill).sort().slice(0, MAX_OWN_PHOTOS);
  if (names.length === 0) throw new Error(`SEED_PHOTOS is ${folder}, which holds no photos.`);

  const each = names.length / ROLLS.length;
  const start = Math.floor(ROLLS.indexOf(roll) * each);
  const count = Math.max(MIN_PHOTOS_A_ROLL, Math.ceil(each));
  const share = Array.from({ length: count }, (_, index) =>
    String(names[(start + index) % names.length]),
  );
  return Promise.all(
    share.map(async (name) => ({ name, bytes: await readFile(path.join(folder, name)) })),
  );
}

/** As a first pass in a catalogue would leave them. */
function withMarks(file: TestFile, index: number): TestFile {
  const stars = 5 - (index % 4);
  const label = index % 5 === 1 ? 'green' : undefined;
  const marks = { stars, label, keywords: stars === 5 ? ['Portfolio'] : undefined };
  return { ...file, studio: { marks, ...file.studio } };
}

/** Every third frame is a second shooter's, so that there are cameras to line up. */
function withSecondCamera(file: TestFile, index: number): TestFile {
  if (index % 3 < 2) return file;
  const camera = {
    ...studioOf({ record: { ...file.record, name: file.name } }).camera,
    model: 'Canon EOS R6',
  };
  return { ...file, studio: { ...file.studio, camera } };
}

/** Makes the studio's two workspaces, and fills them with shoots. */
export async function seedMedia(
  account: Account,
  photosFolder = process.env.SEED_PHOTOS,
): Promise<SeededLibrary> {
  const commercial = await newWorkspace(account, 'Commercial');
  const editorial = await newWorkspace(account, 'Editorial');

  async function shoot(
    open: OpenWorkspace,
    parent: FolderItem | null,
    name: string,
    roll: Roll,
  ): Promise<Shoot> {
    const files = await (photosFolder ? ownPhotos(photosFolder, roll) : drawnPhotos(roll));
    const folder = await createFolder(open, parent?.id ?? null, name);
    const pictured = await Promise.all(files.map(withPreviews));
    const shot = photosFolder ? pictured : pictured.map(withSecondCamera);
    const photos = await uploadFiles(open, shot.map(withMarks), folder.id);
    return { open, folder, photos };
  }

  const desert = await shoot(editorial, null, 'Desert light', 'desert');
  const coast = await shoot(editorial, null, 'North coast', 'coast');
  const campaign = await createFolder(commercial, null, 'Dolomites campaign');
  const dayOne = await shoot(commercial, campaign, 'Day 1', 'mountainsDayOne');
  const hotel = await shoot(commercial, null, 'Casa Almagre', 'hotel');
  const ceramics = await shoot(commercial, null, 'Autumn ceramics', 'ceramics');
  const dayTwo = await shoot(commercial, campaign, 'Day 2', 'mountainsDayTwo');

  await uploadFiles(
    commercial,
    [{ name: 'Slideshow theme.wav', bytes: synthesiseTune(26) }],
    campaign.id,
  );
  await uploadFiles(
    commercial,
    [{ name: 'Kiln & Co logo.svg', bytes: Buffer.from(LOGO) }],
    ceramics.folder.id,
  );

  const dolomites = {
    open: commercial,
    folder: campaign,
    photos: [...dayOne.photos, ...dayTwo.photos],
  };
  return { commercial, editorial, shoots: { dolomites, ceramics, hotel, desert, coast } };
}
