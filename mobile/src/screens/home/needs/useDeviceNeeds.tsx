import type { FileItem } from '@glassine/core/library/item';
import { groupBy } from '@glassine/core/lists';
import { isAtLeast } from '@glassine/core/rules/roles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNetwork } from '../../../services/useNetwork';
import { useGalleries } from '../../../state/galleries/useGalleries';
import { useLibrary } from '../../../state/library/useLibrary';
import { useWaitingReleaseIds } from '../../../state/signatures/inPerson';
import { useTiedFolders } from '../../../state/uploads/useTiedFolders';
import { useOpenWorkspace, useWorkspace } from '../../../state/workspaces/useWorkspace';
import { describeTie } from '../../galleries/folder/FolderNotice';
import { useFinishOriginals, useHeldElsewhere } from '../../uploads/AwaitedNotice';
import { holderOf } from '../../uploads/words';
import type { Need } from './need';
import { NeedRow } from './NeedRow';

function OriginalsRow({ device = '', files }: { device?: string; files: FileItem[] }): ReactNode {
  const { t } = useTranslation(['home', 'uploads']);
  return (
    <NeedRow
      tone="warning"
      icon="cloud-upload-outline"
      title={t('needs.originals', { device, count: files.length })}
      action={{
        label: t('uploads:awaited.finish'),
        onPress: useFinishOriginals(useOpenWorkspace()),
      }}
    />
  );
}

function useOriginalsNeeds(): Need[] {
  const { id, role } = useWorkspace();
  const elsewhere = useHeldElsewhere(useLibrary().awaitingOriginals());
  if (!isAtLeast(role, 'editor')) return [];
  return [...groupBy(elsewhere, holderOf)].map(([device, files]) => {
    const times = files.map(({ createdAt }) => createdAt).sort((a, b) => a - b);
    const row = <OriginalsRow device={device} files={files} />;
    const key = `originals ${id} ${device}`;
    return { key, workspaceId: id, since: times[0], latest: times.at(-1), row };
  });
}

function useReleaseNeeds(): Need[] {
  const { t } = useTranslation(['inPerson', 'home']);
  const { navigate } = useAppNavigation();
  const { online } = useNetwork();
  const ids = useWaitingReleaseIds();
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
  return [{ key: `releases ${ids.join()}`, row }];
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
    return { key: `folder ${tied.id} ${fault} ${tied.files} ${waiting.length}`, row };
  });
}

/** What is still on a device, and nowhere else. */
export function useDeviceNeeds(): Need[] {
  return [useOriginalsNeeds(), useReleaseNeeds(), useFolderNeeds()].flat();
}
