import { closeRequest } from '@glassine/core/api/requests';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { sourceFromBytes } from '@glassine/core/uploads/source';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { drawPhoto, sharpPreviews } from '../testing/pictures';
import { openDrop, requestFiles } from '../testing/requests';
import type { Service } from '../testing/service';
import type { TestFile } from '../testing/uploads';

type Seeded = Record<'waiting' | 'receiving' | 'expired', { id: string; url: string }>;

async function reference(name: string, seed: number): Promise<TestFile> {
  const bytes = await drawPhoto(seed);
  const { facts, pictures } = await sharpPreviews.make(sourceFromBytes(name, '', bytes));
  return { name, bytes, record: facts, ...pictures };
}

async function dropIn(
  service: Service,
  url: string,
  sender: string,
  names: string[],
): Promise<void> {
  const files = await Promise.all(names.map((name) => reference(name, 700 + name.length)));
  await (await openDrop(service, url, sender)).send(files);
}

/** A file request in each status. */
export async function seedRequests(service: Service, open: OpenWorkspace): Promise<Seeded> {
  const { id: folderId } = await createFolder(open, null, 'From clients');

  const expired = await requestFiles(open, 'Location scouting snaps', { folderId });
  await dropIn(service, expired.url, 'Jonas Gruber', ['Boathouse jetty.jpg']);
  await open.account.api.call(closeRequest, { params: { id: expired.id } });

  const waiting = await requestFiles(open, 'Wardrobe references', { folderId });

  const expiresAt = open.clock.now() + 14 * DAY;
  const receiving = await requestFiles(open, 'Logos and moodboard', { folderId, expiresAt });
  await dropIn(service, receiving.url, 'Brand team', ['Last year’s campaign.jpg', 'Palette.jpg']);
  await dropIn(service, receiving.url, 'Maya Lindqvist', [
    'Terrace at dusk.jpg',
    'Morning light on water.jpg',
    'Ridge line.jpg',
    'Cover idea, wide.jpg',
  ]);

  await adoptArrivals(open);
  return { waiting, receiving, expired };
}
