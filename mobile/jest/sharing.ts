import { getRowChanges } from '@glassine/core/api/contracts/sync';
import type { Api } from '@glassine/core/api/transport/client';
import type { Endpoint } from '@glassine/core/api/contracts/endpoint';
import { offline } from '@glassine/core/api/errors';
import * as brands from '@glassine/core/api/contracts/brand';
import * as galleries from '@glassine/core/api/contracts/galleries';
import { getChanges } from '@glassine/core/api/contracts/library';
import { getPresets } from '@glassine/core/api/contracts/presets';
import * as sharing from '@glassine/core/api/contracts/sharing';
import { givenRights, STANDARD_RIGHTS } from '@glassine/core/rules/linkRights';
import { act, fireEvent, screen } from '@testing-library/react-native';

const NO_CHANGES = { folders: [], files: [], purgedIds: [], cursor: 'saved', changeNumber: 1 };
const UNUSED = {
  isEnded: false,
  isPaused: false,
  keptName: null,
  guestLinkId: null,
  exposedAt: null,
  revokedAt: null,
  replacedById: null,
  lastOpenedAt: null,
  lastOpenedBy: null,
  downloadCount: 0,
};
const NEW_GALLERY = {
  version: 1,
  firstPictureId: null,
  createdAt: 1,
  updatedAt: 1,
  publishedAt: null,
};

/** A page of the change feed with these rows, each kind's newest first. */
export function rowChanges(byKind: Record<string, { id: string }[]>) {
  const rows = Object.entries(byKind).flatMap(([kind, list]) =>
    list.map((row, index) => ({ kind, id: row.id, at: list.length - index, row })),
  );
  return { rows, removed: [], leftOutUpTo: {}, cursor: 'saved', hasMore: false };
}

/** Keeps one brand, gallery and link as the device sent them, and is offline for anything else. */
export function sharingServer() {
  const held: Record<string, any> = { brand: null };

  function saveGallery({ design, contents, ...row }: any) {
    held.gallery = { ...held.gallery, ...row, ...design, ...contents };
    return Object.assign(held.gallery, {
      itemCount: held.gallery.sections.flatMap(({ fileIds }: any) => fileIds).length,
    });
  }

  function saveLink({ passcode, ...link }: any) {
    const { targetType, targetIds } = held.share;
    const target = { targetType, firstTargetId: targetIds[0], targetCount: targetIds.length };
    const rights = { ...STANDARD_RIGHTS, ...givenRights(link) };
    held.link = {
      ...UNUSED,
      ...link,
      ...target,
      rights,
      allowDownload: rights.downloads === 'originals',
      hasPasscode: passcode !== null,
      createdAt: 1,
    };
  }

  const routes = new Map<Endpoint, (input: any) => unknown>([
    [getChanges, () => NO_CHANGES],
    [
      getRowChanges,
      () => rowChanges({ links: [held.link ?? []].flat(), galleries: [held.gallery ?? []].flat() }),
    ],
    [brands.getBrand, () => ({ brand: held.brand })],
    [brands.putBrand, ({ body }) => (held.brand = body)],
    [getPresets, () => ({ presetsEnc: null, version: 0 })],
    [sharing.createShare, ({ body }) => (held.share = body)],
    [sharing.fillShare, ({ body }) => (held.grants = body.items)],
    [sharing.createLink, ({ body }) => saveLink(body)],
    [sharing.takeLinkSecret, () => ({ ...held.link, keyVersion: held.share.keyVersion })],
    [sharing.revokeLink, () => (held.link.revokedAt = Date.now())],
    [galleries.getGallery, () => held.gallery],
    [galleries.getGalleryContents, () => ({ ...held.gallery, shares: [] })],
    [galleries.patchGallery, ({ body }) => saveGallery(body)],
    [
      galleries.postGallery,
      ({ params, body }) => saveGallery({ ...NEW_GALLERY, ...body, workspaceId: params.id }),
    ],
    [
      galleries.putGalleryPublished,
      ({ body }) => saveGallery({ publishedAt: body.published ? Date.now() : null }),
    ],
  ]);
  const call = jest.fn(async (endpoint: Endpoint, input: unknown) => {
    const route = routes.get(endpoint);
    if (!route) throw offline();
    return route(input);
  });
  const api = { baseUrl: 'https://glassine.test', call } as unknown as Api;
  const everythingSent = () => JSON.stringify(call.mock.calls.map(([, input]) => input));
  return { api, held, routes, everythingSent };
}

/** Presses the last control of that name, which is the one in the topmost sheet or dialog. */
export async function press(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function type(label: string, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1)!, text));
}
