import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonFace, pillTarget } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Menu, MenuButton } from '../../../components/controls/Menu';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { size, space, useIsWide } from '../../../theme';
import { Breadcrumbs } from '../Breadcrumbs';
import { lineTarget } from '../lineTarget';
import type { ShownFolder } from '../shownFolder';
import { LibraryTotals } from './LibraryTotals';
import { useFolderMenus } from './useFolderMenus';
import { ViewButtons } from './ViewButtons';

interface Props {
  folder: ShownFolder;
}

/** Beside the title. A phone has the rest in `FolderTrail` and `AddButton`. */
export function FolderButtons({ folder }: Props): ReactNode {
  const { t } = useTranslation('library');
  const { uploads, newFolder, select, more } = useFolderMenus(folder);
  const [share] = folder.actions.offered(['share'], folder.path.slice(-1));

  if (!useIsWide()) {
    return (
      <>
        <IconButton
          icon="checkmark-circle-outline"
          label={select.label}
          disabled={select.disabled}
          onPress={select.onSelect}
        />
        <ViewButtons />
      </>
    );
  }
  return (
    <>
      <Stack row gap="xxs">
        <ViewButtons />
        <MenuButton label={t('more')} items={[select, ...more]} />
      </Stack>
      {folder.canAdd && (
        <Stack row>
          <Button small variant="secondary" label={newFolder.label} onPress={newFolder.onSelect} />
          {share && (
            <Button small variant="secondary" label={share.label} onPress={share.onSelect} />
          )}
          <Menu label={t('upload')} items={uploads} style={pillTarget}>
            <ButtonFace small label={t('upload')} />
          </Menu>
        </Stack>
      )}
    </>
  );
}

export function AddButton({ folder }: Props): ReactNode {
  const { t } = useTranslation('library');
  const { uploads, newFolder } = useFolderMenus(folder);
  return <MenuButton variant="add" icon="add" label={t('add')} items={[...uploads, newFolder]} />;
}

/** Under a phone's title: the way back up, or at the root what the Library holds. */
export function FolderTrail({ folder, litId }: Props & { litId?: string | null }): ReactNode {
  const { t } = useTranslation('library');
  const { more } = useFolderMenus(folder);
  return (
    <Stack row style={styles.trail}>
      {folder.id === null ? (
        <LibraryTotals />
      ) : (
        <Breadcrumbs path={folder.path} litId={litId} onOpen={folder.goTo} />
      )}
      <Menu label={t('more')} items={more} style={[lineTarget, styles.more]}>
        <Icon name="ellipsis-horizontal" size={space.lg + space.xs} />
      </Menu>
    </Stack>
  );
}

const styles = StyleSheet.create({
  trail: { justifyContent: 'space-between', paddingLeft: space.xxs },
  more: { width: size.touch, alignItems: 'center' },
});
