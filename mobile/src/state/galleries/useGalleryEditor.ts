import { deleteGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import type { Link } from '@glassine/core/api/contracts/sharing';
import type { Arrangement, GalleryOrder, Replacement } from '@glassine/core/galleries/arrangement';
import {
  rearrangeGallery,
  restyleGallery,
  type ChangeCheck,
  type Rearrange,
} from '@glassine/core/galleries/editGallery';
import type { Gallery, GalleryDesign } from '@glassine/core/galleries/gallery';
import {
  makeCurrent,
  replacePhotos,
  replacing,
  undoSwaps,
} from '@glassine/core/galleries/replacePhotos';
import { isAtLeast } from '@glassine/core/rules/roles';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePreviewLink } from '../sharing/usePreviewLink';
import { arrangementKey, refreshArrangement } from './useGalleries';

export interface GalleryEditor {
  open: OpenWorkspace;
  canEdit: boolean;
  restyle(change: Partial<GalleryDesign>): Promise<unknown>;
  /** Resolves with the arrangement as it was before. */
  rearrange(change: Rearrange, check?: ChangeCheck): Promise<Arrangement>;
  replace(pairs: Replacement[]): Promise<Arrangement>;
  undoSwaps(made: Replacement[], earlierOrder?: GalleryOrder): Promise<unknown>;
  makeCurrent(pair: Replacement): Promise<unknown>;
  setPublished(published: boolean): Promise<unknown>;
  remove(): Promise<unknown>;
  /** The address of the real page, once every edit so far is saved. */
  previewUrl(like?: Link): Promise<string>;
}

interface Edit<Result = unknown> {
  save(): Promise<Result>;
  show?(): void;
}

type EditQueue = <Result>(edit: Edit<Result>) => Promise<Result>;

/** Edits show at once, are saved one after another, and are taken back if refused. */
function useEditQueue(galleryId: string): EditQueue {
  const queryClient = useQueryClient();
  const queryKey = arrangementKey(galleryId);
  return useMutation({
    mutationKey: queryKey,
    scope: { id: galleryId },
    mutationFn: (edit: Edit) => edit.save(),
    async onMutate(edit) {
      await queryClient.cancelQueries({ queryKey });
      const before = queryClient.getQueryData(queryKey);
      edit.show?.();
      return before;
    },
    onError: (_error, _edit, before) => queryClient.setQueryData(queryKey, before),
    onSettled: () => void refreshArrangement(queryClient, galleryId, 1),
  }).mutateAsync as EditQueue;
}

export function useGalleryEditor(open: OpenWorkspace, id: string): GalleryEditor {
  const queryClient = useQueryClient();
  const inTurn = useEditQueue(id);
  const previewLink = usePreviewLink(open, id);
  const canEdit = isAtLeast(open.workspace.role, 'editor');

  return useMemo(() => {
    const queue = <Result>(edit: Edit<Result>, fields: Partial<Gallery> = {}): Promise<Result> =>
      open.rows.change({ kind: 'galleries', id, fields }, () => inTurn(edit));
    const showFiles = (change: Rearrange): unknown =>
      queryClient.setQueryData<Arrangement>(
        arrangementKey(id),
        (old) => old && change(old, open.library),
      );
    const { api } = open.account;
    const params = { id };

    return {
      open,
      canEdit,
      restyle: (change) => queue({ save: () => restyleGallery(open, id, change) }, change),
      rearrange: (change, check) =>
        queue({
          show: () => showFiles(change),
          save: () => rearrangeGallery(open, id, change, { check }),
        }),
      replace: (pairs) =>
        queue({
          show: () => showFiles(replacing(pairs)),
          save: () => replacePhotos(open, id, pairs),
        }),
      undoSwaps: (made, order) => queue({ save: () => undoSwaps(open, id, made, order) }),
      makeCurrent: (pair) => queue({ save: () => makeCurrent(open, id, pair) }),
      setPublished: (published) =>
        queue(
          { save: () => api.call(putGalleryPublished, { params, body: { published } }) },
          { publishedAt: published ? open.clock.now() : null, isPaused: !published },
        ),
      remove: () => queue({ save: () => api.call(deleteGallery, { params }) }),
      async previewUrl(like) {
        const link = previewLink(like);
        const [url] = await Promise.all([link, queue({ save: () => link })]);
        return url;
      },
    };
  }, [canEdit, id, open, queryClient, inTurn, previewLink]);
}
