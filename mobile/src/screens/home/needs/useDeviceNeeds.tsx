import { countUnfinished } from '@glassine/core/api/contracts/uploads';
import { MINUTE } from '@glassine/core/clock';
import { groupBy } from '@glassine/core/lists';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useQueries } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNetwork } from '../../../services/useNetwork';
import { useAccount } from '../../../state/accounts/useAccount';
import { useGalleries } from '../../../state/galleries/useGalleries';
import { useLibraries } from '../../../state/library/useLibrary';
import { useSigningTimes, useWaitingReleaseIds } from '../../../state/signatures/inPerson';
import { useTiedFolders } from '../../../state/uploads/useTiedFolders';
import {
  useEditableWorkspaces,
  useOtherWorkspaceName,
  useWorkspace,
  useWorkspaceHub,
} from '../../../state/workspaces/useWorkspace';
import { describeTie } from '../../galleries/folder/FolderNotice';
import { useFinishOriginals, useHeldElsewhere } from '../../uploads/AwaitedNotice';
import { holderOf } from '../../uploads/words';
import { earliest, type Need } from './need';
import { NeedRow } from './NeedRow';

interface HeldOriginals {
  open: OpenWorkspace;
  device?: string;
  count: number;
}

function OriginalsRow({ open, device = '', count }: HeldOriginals): ReactNode {
  const { t } = useTranslation(['home', 'uploads']);
  return (
    <NeedRow
      tone="warning"
      icon="cloud-upload-outline"
      title={t('needs.originals', { device, count })}
      detail={useOtherWorkspaceName(open.workspace.id)}
      action={{ label: t('uploads:awaited.finish'), onPress: useFinishOriginals(open) }}
    />
  );
}

/** The server is asked first, so that Home loads no other workspace's files without cause. */
function useWorkspacesToLookIn(): string[] {
  const { api } = useAccount();
  const currentId = useWorkspace().id;
  const ids = useEditableWorkspaces().map(({ id }) => id);
  const counts = useQueries({
    queries: ids.map((id) => ({
      queryKey: ['unfinished', id],
      queryFn: () => api.call(countUnfinished, { params: { id } }),
      enabled: id !== currentId,
      refetchInterval: MINUTE,
    })),
  });
  return ids.filter((id, at) => id === currentId || counts[at]?.data?.originals);
}

function useOriginalsNeeds(): Need[] {
  const hub = useWorkspaceHub();
  const ids = useWorkspacesToLookIn();
  const elsewhere = useHeldElsewhere(useLibraries(ids).flatMap((one) => one.awaitingOriginals()));
  return [...groupBy(elsewhere, (file) => file.workspaceId)].flatMap(([workspaceId, awaited]) => {
    const open = hub.open(workspaceId);
    if (!open) return [];
    return [...groupBy(awaited, holderOf)].map(([device, files]) => {
      const times = files.map(({ createdAt }) => createdAt).sort((a, b) => a - b);
      const row = <OriginalsRow open={open} device={device} count={files.length} />;
      const key = `originals ${workspaceId} ${device}`;
      return { key, workspaceId, since: times[0], latest: times.at(-1), row };
    });
  });
}

function useReleaseNeeds(): Need[] {
  const { t } = useTranslation(['inPerson', 'home']);
  const { navigate } = useAppNavigation();
  const { online } = useNetwork();
  const ids = useWaitingReleaseIds();
  const since = earliest(useSigningTimes(ids));
  if (ids.length === 0) return [];
  const row = (
    <NeedRow
      tone="warning"
      icon="cloud-upload-outline"
      title={t('waiting.count', { count: ids.length })}
      detail={t(online ? 'waiting.online' : 'waiting.offline')}
      action={{ label: t('home:needs.view'), onPress: () => navigate('InPerson') }}
    />
  );
  return [{ key: `releases ${ids.join()}`, since, row }];
}

/** The tied folders that can go no further by themselves. */
function useFolderNeeds(): Need[] {
  const { t } = useTranslation('home');
  const { navigate } = useAppNavigation();
  const galleries = useGalleries().data;
  return useTiedFolders().flatMap((tied) => {
    const { galleryId: id, fault, waiting } = tied;
    const gallery = galleries?.find((one) => one.id === id);
    if (!gallery || (fault !== 'notAllowed' && waiting.length === 0)) return [];
    const row = (
      <NeedRow
        icon="sync-outline"
        tone={fault ? 'warning' : 'accent'}
        title={describeTie(tied)}
        detail={gallery.title}
        action={{ label: t('needs.view'), onPress: () => navigate('Gallery', { id }) }}
      />
    );
    const since = fault ? tied.lookedAt : earliest(waiting.map(({ file }) => file.modifiedAt));
    return { key: `folder ${tied.id} ${fault} ${tied.files} ${waiting.length}`, since, row };
  });
}

/** What is still on a device, and nowhere else. */
export function useDeviceNeeds(): Need[] {
  return [useOriginalsNeeds(), useReleaseNeeds(), useFolderNeeds()].flat();
}
