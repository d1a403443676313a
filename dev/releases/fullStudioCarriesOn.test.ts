import { fromBase64 } from '@glassine/core/bytes';
import { addItems } from '@glassine/core/galleries/addItems';
import { rearrangeGallery, restyleGallery } from '@glassine/core/galleries/editGallery';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { cameraNameOf } from '@glassine/core/library/item';
import { renameItem } from '@glassine/core/library/renameItem';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { restoreItems } from '@glassine/core/trash/trashItems';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { openWorkspace, pathsOnServer } from '../testing/library';
import { openDrop } from '../testing/requests';
import { visit } from '../testing/sharing';
import { addFiles, namesSeen } from '../testing/sharingStudio';
import { settleAndRead, signAs } from '../testing/signatures';
import { removeMember } from '../testing/team';
import { outgoingFile, readBack } from '../testing/uploads';
import { expectGenuine, FullStudio, PROOFS } from './fullStudio';
import { keyedBy } from './playback';
import { releasesWith } from './recording';

describe.each(releasesWith('studio.json'))('the studio recorded in %s carries on', (release) => {
  const studio = new FullStudio(release);
  const { recorded, idOf, urlOf, signIn, galleries, comeBack, ownPicks } = studio;

  test('a locked selection stays locked, and a reopened one can be sent and is pushed', async () => {
    const [ana, ben] = [await comeBack('family', 'Ana'), await comeBack('planners', 'Ben')];
    const photos = keyedBy('name', ben.listing.items);
    const chosen = ['IMG_1.jpg', 'The kiss.jpg'].map((name) => photos[name].photoId);
    expect(await ana.select(chosen)).toMatchObject([{ code: 'selection_locked' }]);
    expect(await ben.select(chosen)).toEqual([]);
    await studio.server.jobsDone();
    expect(studio.server.push.sent.at(-1).target).toMatchObject({ entryKind: 'selection' });
  });

  test('a restored photo returns to its section, and another swap takes its hearts along', async () => {
    const { id } = (await galleries())[PROOFS];
    await restoreItems(studio.open, [idOf('Last dance.jpg')]);
    const [final] = await addFiles(studio.open, ['IMG_3-Edit-2.jpg']);
    await replacePhotos(studio.open, id, [
      { oldFileId: idOf('The kiss.jpg'), newFileId: final.id },
    ]);
    await renameItem(studio.open, final.id, 'Final.jpg');
    await restyleGallery(studio.open, id, { note: 'Retouched.' });
    expect(cameraNameOf(studio.open.library.get(final.id))).toBe('IMG_3.jpg');

    const ana = await comeBack('family', 'Ana');
    const newcomer = await visit(
      studio.server,
      (await publishWithLink(studio.open, id, OPEN_TO_ANYONE)).url,
    );
    for (const link of [ana, newcomer]) {
      expect((await namesSeen(link)).slice(3)).toEqual([
        'Final.jpg',
        'The rings.jpg',
        'IMG_4.jpg',
        'Last dance.jpg',
        'IMG_7.jpg',
      ]);
      expect(link.gallery).toMatchObject({
        dateline: 'Midsummer',
        cover: { name: 'Final.jpg' },
        sections: [{ name: '' }, { name: 'Ceremony', count: 3 }, { name: 'Party', count: 3 }],
      });
    }
    const photos = ['Final.jpg', 'IMG_1.jpg', 'Last dance.jpg', 'The rings.jpg'];
    const picks = await ownPicks(ana);
    expect(picks).toMatchObject({ hearts: photos, selections: [{ photos }] });
    expect(picks.comments.map(([name]) => name)).toEqual(['Final.jpg', 'Final.jpg']);
  });

  test('a photo that is put back in the gallery has its heart again', async () => {
    await rearrangeGallery(studio.open, (await galleries())[PROOFS].id, (now, library) =>
      addItems(now, library, [library.get(idOf('IMG_5.jpg'))]),
    );
    expect((await ownPicks(await comeBack('planners', 'Ben'))).hearts).toContain('IMG_5.jpg');
  });

  test('unfinished signature requests end in PDFs that verify', async () => {
    const { halfSigned, viewed, unchecked } = recorded.signatures;
    await signAs(studio.server, halfSigned, 'Sam Okafor', 1);
    await signAs(studio.server, viewed, 'Ana Silva');
    for (const request of [halfSigned, viewed, unchecked])
      await expectGenuine(await settleAndRead(studio.open, request));
  });

  test('a waiting drop is taken in, and the link takes more', async () => {
    const sender = await openDrop(studio.server, urlOf('request'), 'Cleo');
    await sender.send([{ name: 'Later.txt', bytes: Buffer.from('later') }]);
    await adoptArrivals(studio.open);
    expect(
      (await pathsOnServer(studio.open)).filter((path) => path.startsWith('From clients/')),
    ).toEqual([
      'From clients/Adopted 11.jpg',
      'From clients/Flowers',
      'From clients/Flowers/Waiting 12.jpg',
      'From clients/Later.txt',
    ]);
    const waiting = (await studio.open.sync())
      .descendants(null)
      .find(({ name }) => name === 'Waiting 12.jpg');
    const widths = ['original', 'preview', 'thumbnail'].map(
      async (rendition) =>
        (await sharp(await readBack(studio.open, waiting, rendition)).metadata()).width,
    );
    expect(await Promise.all(widths)).toEqual([48, 48, 24]);
  });

  test('a stalled upload finishes without sending anything again', async () => {
    const { id, key } = recorded.uploads['Stalled.jpg'];
    const file = {
      ...outgoingFile('Stalled.jpg', 'original of Stalled.jpg'.length),
      id,
      key: fromBase64(key),
    };
    const target = libraryTarget(studio.open, bufferTransfer);
    expect(await target.start(file)).toMatchObject({ uploadedParts: 1, pictures: ['thumbnail'] });
    await target.complete(file);
    const stored = (await studio.open.sync()).get(id);
    for (const rendition of ['original', 'thumbnail'])
      expect(String(await readBack(studio.open, stored, rendition))).toBe(
        `${rendition} of Stalled.jpg`,
      );
  });

  test('removing the member rotates the key and ends their link', async () => {
    await removeMember(studio.owner, await signIn('jonas@studio.example'));
    const { workspace } = await openWorkspace(studio.owner, recorded.workspaceId);
    expect(workspace.keyring.keyVersion).toBe(3);
    await expect(visit(studio.server, urlOf('venue'))).rejects.toMatchObject({
      code: 'link_revoked',
    });
  });
});
