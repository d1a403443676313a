import { notFound } from '@glassine/core/api/errors';
import { ensureFolders } from '@glassine/core/library/createFolder';
import type { PickKind } from '@glassine/core/uploads/browser/pickers';
import type { GalleryPicking } from '@glassine/core/uploads/galleries/queueForGallery';
import { replaceWith, resumeInterrupted } from '@glassine/core/uploads/picking/pickedAgain';
import { labelOf, queuePicked, type Picking } from '@glassine/core/uploads/picking/queuePicked';
import type { Picked } from '@glassine/core/uploads/picking/source';
import { withQueued } from '@glassine/core/uploads/queue/resumeBlocked';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo } from 'react';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../store';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import type { DeviceQueue } from './deviceQueue';
import { unlessDropped } from './droppedPicks';
import {
  looseQuestion,
  namesakesQuestion,
  overLimitQuestion,
  photosDeniedQuestion,
  sameShootQuestion,
  tooDeepQuestion,
  twinsQuestion,
  versionsQuestion,
  type Ask,
} from './questions';
import { pickingSet } from './slices';
import { useAllowance } from './useAllowance';
import { comparisons, type Destination, type Uploads } from './useUploads';

function showComparing(): Picking['onComparing'] {
  let remove: (() => void) | undefined;
  return (progress) => {
    remove?.();
    remove = progress ? comparisons.add(progress) : undefined;
  };
}

export function useUploadActions({ queue, thumbnailOf }: DeviceQueue, ask: Ask): Uploads {
  const services = useServices();
  const hub = useWorkspaceHub();
  const allowanceOf = useAllowance();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    async function choose(kind: PickKind): Promise<Picked> {
      dispatch(pickingSet(true));
      const picked = await services.uploader.pick(kind).finally(() => dispatch(pickingSet(false)));
      if (picked !== 'denied' && picked.files.length === 0) return picked;
      if (picked !== 'denied') return (await unlessDropped(queue, () => picked)) ?? { files: [] };
      const answer = await ask(photosDeniedQuestion());
      if (answer === 'settings') await services.openSettings?.();
      return answer === 'files' ? choose('files') : { files: [] };
    }

    function pickingFor(open: OpenWorkspace, destinationName: string): GalleryPicking {
      const { workspace } = open;
      return {
        queue,
        open,
        previews: services.previews,
        onComparing: showComparing(),
        async allowance() {
          const allowance = await allowanceOf(workspace);
          return allowance && withQueued({ queue, hub }, workspace, allowance);
        },
        ask: {
          namesakes: (pairs) => ask(namesakesQuestion(pairs, 'keepBoth')),
          tooDeep: (files, others) => ask(tooDeepQuestion(files, others)),
          twins: (how, fileIds) =>
            ask(twinsQuestion(how, { workspaceId: workspace.id, fileIds }, destinationName)),
          overLimit: (allowance, files) =>
            ask(overLimitQuestion({ hub, workspace, allowance, files })),
          async versions(found) {
            const answer = await ask(versionsQuestion(found, workspace.id));
            return answer && (answer === 'versions' ? found : []);
          },
          loose: (files) => ask(looseQuestion(files)),
          sameShoot: (gallery) => ask(sameShootQuestion(gallery)),
        },
      };
    }

    async function uploadPicked(
      { workspaceId, folderId }: Destination,
      picked: Picked,
    ): Promise<string[]> {
      if (picked.files.length === 0 && !picked.emptyFolders?.length) return [];
      const open = hub.open(workspaceId);
      if (!open) throw notFound('workspace');
      const picking = { ...pickingFor(open, labelOf({ open, folderId })), folderId };
      const outcome = await unlessDropped(queue, () => queuePicked(picking, picked));
      if (outcome === 'nothingThere') toast.info(i18n.t('uploads:nothingToUpload'));
      if (outcome === 'nothingThere' || outcome === null) return [];
      if ('folders' in outcome) {
        if (outcome.folders.length > 0) await ensureFolders(open, folderId, outcome.folders);
        return [];
      }
      const fileIds = await queue.ended(outcome.batchId);
      await Promise.allSettled([open.sync()]);
      return fileIds;
    }

    const upload: Uploads['upload'] = async (destination, files, emptyFolders) => {
      try {
        return await uploadPicked(destination, {
          files: await files,
          emptyFolders: await emptyFolders,
        });
      } catch (error) {
        toast.error(error);
        return [];
      }
    };

    const pick: Uploads['pick'] = async (kind, destination) => {
      const picked = await choose(kind).catch(toast.error);
      const { files = [], emptyFolders } = picked ?? {};
      return { picked: files.length, fileIds: await upload(destination, files, emptyFolders) };
    };

    async function findAgain(kind: PickKind): Promise<void> {
      const { files } = await choose(kind);
      const { resumed, namesakes } = resumeInterrupted(queue, files);
      const answer = namesakes.length > 0 && (await ask(namesakesQuestion(namesakes, 'skip')));
      if (answer === 'replace') replaceWith(queue, namesakes);
      queue.releaseUnheld(files);
      if (files.length > 0 && resumed.length + namesakes.length === 0) {
        toast.info(i18n.t('uploads:noMatch'));
      }
    }

    return {
      queue,
      thumbnailOf,
      ask,
      choose,
      pickingFor,
      upload,
      pick,
      findAgain: (kind) => findAgain(kind).catch((error: unknown) => toast.error(error)),
    };
  }, [allowanceOf, ask, dispatch, hub, queue, services, thumbnailOf]);
}
