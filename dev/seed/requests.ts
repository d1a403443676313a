import { closeRequest } from '@glassine/core/api/contracts/requests';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { sharpPreviews } from '../testing/pictures';
import { openDrop, requestFiles } from '../testing/requests';
import type { Service } from '../testing/service';
import type { TestFile } from '../testing/uploads';
import { drawnPhotos, type Roll } from './pictures/drawnPhotos';

type Seeded = Record<'waiting' | 'receiving' | 'expired', { id: string; url: string }>;

async function reference({ name, bytes }: TestFile): Promise<TestFile> {
  const { facts, pictures } = await sharpPreviews.make(
    sourceFromBytes(name, '', new Uint8Array(bytes)),
  );
  return { name, bytes, record: facts, ...pictures };
}

async function dropIn(
  service: Service,
  url: string,
  sender: string,
  roll: Roll,
  names: string[],
): Promise<void> {
  const photos = (await drawnPhotos(roll)).slice(-names.length);
  const files = await Promise.all(
    photos.map((photo, index) => reference({ ...photo, name: names[index] ?? photo.name })),
  );
  await (await openDrop(service, url, sender)).send(files);
}

/** A file request in each status. */
export async function seedRequests(service: Service, open: OpenWorkspace): Promise<Seeded> {
  const { id: folderId } = await createFolder(open, null, 'From clients');

  const expired = await requestFiles(open, 'Location scouting snaps', { folderId });
  await dropIn(service, expired.url, 'Jonas Gruber', 'hotel', ['Boathouse jetty.jpg']);
  await open.account.api.call(closeRequest, { params: { id: expired.id } });

  const waiting = await requestFiles(open, 'Wardrobe references', { folderId });

  const expiresAt = open.clock.now() + 14 * DAY;
  const receiving = await requestFiles(open, 'Logos and moodboard', {
    folderId,
    expiresAt,
    instructions:
      'Logos as SVG or PDF, in colour and in white.\nFor the moodboard, anything you like the look of. Screenshots are fine.',
  });
  await dropIn(service, receiving.url, 'Brand team', 'desert', [
    'Last year’s campaign.jpg',
    'Palette.jpg',
  ]);
  await dropIn(service, receiving.url, 'Maya Lindqvist', 'coast', [
    'Terrace at dusk.jpg',
    'Morning light on water.jpg',
    'Ridge line.jpg',
    'Cover idea, wide.jpg',
  ]);

  await adoptArrivals(open);
  return { waiting, receiving, expired };
}
