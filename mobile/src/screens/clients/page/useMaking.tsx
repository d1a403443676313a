import { fileUnder } from '@glassine/core/clients/editClients';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import type { IconName } from '../../../components/Icon';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { MenuItem } from '../../../services/types/views';
import { clientIndexOf } from '../../../state/clients/useClientIndex';
import { useUploadNewGallery } from '../../../state/galleries/useGalleryUpload';
import { useNewGallery } from '../../../state/galleries/useNewGallery';
import { useShare } from '../../../state/sharing/useShare';
import { useAttempt } from '../../../state/useAttempt';
import { useSwitchWorkspace, useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import { AddPhotosSheet } from '../../galleries/photos/AddPhotosSheet';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';
import { NewRequestSheet } from '../../requests/NewRequestSheet';
import { addGalleryTo } from '../ClientOffer';
import type { ShownClient } from './shownClient';

type Kind = 'gallery' | 'link' | 'request' | 'signature';

/** The usual ways to make each kind of thing, with what comes of them filed under the client. */
export function useMaking({ open, client, show }: ShownClient): {
  menu: MenuItem[];
  sheets: ReactNode;
} {
  const { t } = useTranslation(['clients', 'sharing']);
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const switchTo = useSwitchWorkspace();
  const share = useShare();
  const hub = useWorkspaceHub();
  // Undefined until the first, so that opening the page costs no picker.
  const [making, setMaking] = useState<Kind | null>();
  const keepGallery = (id: string): Promise<void> =>
    addGalleryTo(open, client.id, id).catch(toast.error);
  const newGallery = useNewGallery(keepGallery);
  // A folder that is picked again may lead to another client's gallery, which stays theirs.
  const upload = useUploadNewGallery(async (id) => {
    if (!clientIndexOf(hub).clientOf(id)) await keepGallery(id);
  });

  const item = (kind: Kind, icon: IconName, begin = () => setMaking(kind)): MenuItem => ({
    label: t(`make.${kind}`),
    icon,
    onSelect: () =>
      attempt(() => {
        switchTo(client.workspaceId);
        begin();
      }),
  });
  const menu = [
    item('gallery', 'images-outline'),
    item('link', 'link-outline'),
    item('request', 'download-outline'),
    item('signature', 'create-outline', () =>
      navigation.navigate('NewSignature', { clientId: client.id }),
    ),
    {
      label: t('make.existing'),
      icon: 'albums-outline' as const,
      onSelect: () => show('belongings'),
    },
  ];

  const sheetFor = (kind: Kind): { visible: boolean; onClose(): void } => ({
    visible: making === kind,
    onClose: () => setMaking(null),
  });
  const sheets = making !== undefined && (
    <>
      <AddPhotosSheet
        {...sheetFor('gallery')}
        onPick={(items, skippedIds) => newGallery(items, undefined, skippedIds)}
        onUpload={upload}
      />
      <ItemPickerSheet
        {...sheetFor('link')}
        multiple
        allowFolders
        title={t('sharing:list.pick')}
        onPick={(items) => share(items, undefined, client)}
      />
      <NewRequestSheet
        {...sheetFor('request')}
        onCreated={(id, ownFolderIds) => {
          fileUnder(open, client.id, [id, ...ownFolderIds]).catch(toast.error);
          navigation.navigate('FileRequest', { id });
        }}
      />
    </>
  );
  return { menu, sheets };
}
