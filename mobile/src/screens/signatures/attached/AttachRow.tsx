import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../../components/controls/Menu';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { Row } from '../../../components/rows/Row';
import { SettingRow } from '../../../components/rows/SettingRow';
import { Sheet } from '../../../components/sheet/Sheet';
import type { MenuItem } from '../../../services/types/views';
import { useGalleries } from '../../../state/galleries/useGalleries';
import { useLibrary } from '../../../state/library/useLibrary';
import { FolderPickerSheet } from '../../library/FolderPickerSheet';

interface Props {
  workspaceId: string;
  /** A folder's or a gallery's id. */
  value: string | null;
  onChange(id: string | null): void;
}

/** Chooses the folder or gallery that will list who has signed. */
export function AttachRow({ workspaceId, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'attached' });
  const [picking, setPicking] = useState<'folder' | 'gallery'>();
  const library = useLibrary(workspaceId);
  const galleries = (useGalleries().data ?? []).filter(
    (gallery) => gallery.workspaceId === workspaceId,
  );
  const name =
    (value && (galleries.find(({ id }) => id === value)?.title ?? library.get(value)?.name)) ||
    t('none');
  const close = (): void => setPicking(undefined);

  function pick(id: string | null): void {
    close();
    onChange(id);
  }

  const items: MenuItem[] = [
    { label: t('folder'), icon: 'folder-outline', onSelect: () => setPicking('folder') },
    {
      label: t('gallery'),
      icon: 'images-outline',
      disabled: galleries.length === 0,
      onSelect: () => setPicking('gallery'),
    },
  ];
  if (value) items.push({ label: t('detach'), icon: 'close', onSelect: () => pick(null) });

  return (
    <>
      <Menu label={`${t('label')}, ${name}`} items={items}>
        <SettingRow
          icon="attach-outline"
          label={t('label')}
          value={name}
          trailing={<Icon name="chevron-expand" size={16} color="faint" />}
        />
      </Menu>
      <FolderPickerSheet
        visible={picking === 'folder'}
        onClose={close}
        workspaceId={workspaceId}
        title={t('folder')}
        actionLabel={(folder) => t('action', { name: folder })}
        refusalFor={(id) => (id === null ? t('needsFolder') : undefined)}
        onPick={pick}
      />
      <Sheet fill visible={picking === 'gallery'} onClose={close} title={t('gallery')}>
        <List
          data={galleries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <Row icon="images-outline" title={item.title} onPress={() => pick(item.id)} />
          )}
        />
      </Sheet>
    </>
  );
}
