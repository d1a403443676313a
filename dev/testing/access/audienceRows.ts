import { listGuestFavourites } from '@glassine/core/api/contracts/activity';
import * as audiences from '@glassine/core/api/contracts/audiences';
import { getLetterhead, getPresets, putPresets } from '@glassine/core/api/contracts/presets';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { getFilling, putComingFiles } from '@glassine/core/api/contracts/uploads';
import * as watermarks from '@glassine/core/api/contracts/watermarks';
import { linkFor } from '../audiences';
import { EDITORS, MEMBERS, row, SEALED, UNLOCKED, type Row } from './row';
import type { Studio } from './studio';

const CLIENT = ['gallery visitor'] as const;

export async function audienceRows({
  open,
  apis,
  galleryId,
  linkId,
  photoId,
}: Studio): Promise<Row[]> {
  const [gallery, link, workspace] = [{ id: galleryId }, { id: linkId }, { id: open.workspace.id }];
  await apis.owner.call(changeLink, { params: link, body: { rights: { hiding: true } } });
  const guestLink = { id: (await linkFor(open, galleryId, 'guests')).linkId, secretEnc: SEALED };
  const body = { ids: [photoId], hidden: true };
  return [
    row(audiences.listHidden, MEMBERS, { params: gallery }),
    row(audiences.putHidden, EDITORS, { params: gallery, body }),
    row(putComingFiles, EDITORS, {
      params: { ...gallery, batchId: photoId },
      body: { sections: [] },
    }),
    row(getFilling, MEMBERS, { params: gallery }),
    row(audiences.readHiddenAsClient, CLIENT),
    row(audiences.putHiddenAsClient, CLIENT, { body }),
    row(audiences.putGuestLink, EDITORS, { params: link, body: { guestLink } }),
    row(audiences.readGuestLink, CLIENT),
    row(watermarks.getOwnWatermark, UNLOCKED),
    row(watermarks.putWatermark, UNLOCKED, { body: { settingsEnc: SEALED, usesLogo: true } }),
    row(watermarks.getWatermark, EDITORS, { params: workspace }),
    row(watermarks.listUnmarked, EDITORS, { params: workspace, query: { skip: 0 } }),
    row(watermarks.getMarkingProgress, MEMBERS, { params: gallery }),
    row(getPresets, EDITORS, { params: workspace }),
    row(putPresets, UNLOCKED, { body: { presetsEnc: SEALED, version: 0 } }),
    row(getLetterhead, EDITORS, { params: workspace }),
    row(listGuestFavourites, MEMBERS, { params: link }),
  ];
}
