import { notFound } from '@glassine/core/api/errors';
import type { PickKind } from '@glassine/core/uploads/browser/pickers';
import type { Allowance } from '@glassine/core/uploads/picking/limits';
import { unreservedBytes } from '@glassine/core/uploads/queue/snapshot';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { useMemo } from 'react';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../locales/i18n';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../store';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import type { DeviceQueue } from './deviceQueue';
import { photosDeniedQuestion, type Ask } from './questions';
import { pickingSet } from './slices';
import { takeIn } from './takeIn';
import { useAllowance } from './useAllowance';
import type { Uploads } from './useUploads';

export function useUploadActions({ queue, thumbnailOf }: DeviceQueue, ask: Ask): Uploads {
  const services = useServices();
  const hub = useWorkspaceHub();
  const allowanceOf = useAllowance();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    async function choose(kind: PickKind): Promise<SourceFile[]> {
      dispatch(pickingSet(true));
      const picked = await services.uploader.pick(kind).finally(() => dispatch(pickingSet(false)));
      if (picked !== 'denied') return picked;
      const answer = await ask(photosDeniedQuestion());
      if (answer === 'settings') await services.openSettings?.();
      return answer === 'files' ? choose('files') : [];
    }

    async function roomAfterQueue(workspace: Workspace): Promise<Allowance | undefined> {
      const allowance = await allowanceOf(workspace);
      const sameOwner = hub.workspaces.filter(({ ownerId }) => ownerId === workspace.ownerId);
      const queued = unreservedBytes(queue.snapshot(), sameOwner);
      return allowance && { ...allowance, storageUsed: allowance.storageUsed + queued };
    }

    const upload: Uploads['upload'] = async ({ workspaceId, folderId }, picking) => {
      try {
        const picked = await picking;
        if (picked.length === 0) return [];
        const open = hub.open(workspaceId);
        if (!open) throw notFound('workspace');
        const allowance = roomAfterQueue(open.workspace);
        const batchId = await takeIn({ services, queue, open, folderId, allowance, ask }, picked);
        if (!batchId) return [];
        const fileIds = await queue.ended(batchId);
        await Promise.allSettled([open.sync()]);
        return fileIds;
      } catch (error) {
        toast.error(error);
        return [];
      }
    };

    const pick: Uploads['pick'] = async (kind, destination) => {
      let picked: SourceFile[] = [];
      const fileIds = await upload(
        destination,
        choose(kind).then((files) => (picked = files)),
      );
      return { picked: picked.length, fileIds };
    };

    async function findAgain(kind: PickKind): Promise<void> {
      const picked = await choose(kind);
      const unused = queue.resumeWith(picked);
      unused.forEach(services.uploader.sources.release);
      if (picked.length > 0 && unused.length === picked.length)
        toast.info(i18n.t('uploads:noMatch'));
    }

    return {
      queue,
      thumbnailOf,
      upload,
      pick,
      findAgain: (kind) => findAgain(kind).catch((error: unknown) => toast.error(error)),
    };
  }, [allowanceOf, ask, dispatch, hub, queue, services, thumbnailOf]);
}
