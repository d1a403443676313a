import type { Gallery } from '@glassine/core/galleries/gallery';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonFace, pillTarget } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Menu, MenuButton } from '../../components/controls/Menu';
import { Segments } from '../../components/controls/Segments';
import { Screen } from '../../components/screen/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useGalleryNews } from '../../state/activity/useGalleryNews';
import { useHasEnded } from '../../state/galleries/useGalleries';
import { useGalleryEditor } from '../../state/galleries/useGalleryEditor';
import { size, useIsWide } from '../../theme';
import { GalleryActivity } from '../activity/GalleryActivity';
import { DesignTab } from './design/DesignTab';
import { ArrivalsSheet } from './folder/ArrivalsSheet';
import { KeepInStepSheet } from './folder/KeepInStepSheet';
import { LinksTab } from './LinksTab';
import { GalleryDropZone } from './photos/GalleryDropZone';
import { PhotoPickers } from './photos/PhotoPickers';
import { PhotosBar } from './photos/PhotosBar';
import { PhotosTab } from './photos/PhotosTab';
import { usePhotos } from './photos/usePhotos';
import { ViewMenu } from './photos/ViewMenu';
import { useGalleryCommands } from './useGalleryCommands';

const TABS = ['photos', 'design', 'activity', 'links'] as const;
export type GalleryTab = (typeof TABS)[number];

interface Props {
  open: OpenWorkspace;
  gallery: Gallery;
  tab: GalleryTab | undefined;
  /** The section to start at. */
  sectionId?: string;
}

export function GalleryView({ open, gallery, tab: asked, sectionId }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'common', 'audiences']);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const editor = useGalleryEditor(open, gallery.id);
  const photos = usePhotos(editor, gallery);
  const commands = useGalleryCommands(photos, gallery);
  const hasEnded = useHasEnded(gallery);
  const { unread } = useGalleryNews(gallery.id);

  const tabs = TABS.filter((one) => editor.canEdit || one !== 'design');
  const tab = tabs.find((one) => one === asked) ?? 'photos';
  const options = tabs.map((value) => ({
    value,
    label: t(`tabs.${value}`),
    badge: value === 'activity' ? unread : 0,
  }));
  const isDraft = gallery.publishedAt === null;
  const main = {
    label: t(isDraft ? 'actions.publish' : 'actions.share'),
    onPress: isDraft ? commands.publish : commands.share,
  };
  // An empty gallery's main action is to add photos.
  const isEmpty = photos.isLoaded && photos.files.length === 0 && !photos.isFilling;
  const variant = isEmpty ? 'secondary' : 'primary';
  const asksWhose = commands.previewAs.length > 1 && !commands.isOpeningPreview;
  const more = <MenuButton variant="glass" label={t('common:more')} items={commands.menu} />;
  const isSelecting = tab === 'photos' && photos.selection.isActive;

  return (
    <Screen
      fullWidth
      title={gallery.title}
      actions={
        editor.canEdit ? (
          <>
            {isWide && asksWhose && (
              <Menu label={t('audiences:previewAs')} items={commands.previewAs} style={pillTarget}>
                <ButtonFace small variant="secondary" label={t('audiences:previewAs')} />
              </Menu>
            )}
            {isWide && !asksWhose && (
              <Button
                small
                variant="secondary"
                label={t('actions.preview')}
                busy={commands.isOpeningPreview}
                onPress={commands.previewAs[0]?.onSelect ?? commands.preview}
              />
            )}
            {isWide && !hasEnded && <Button small variant={variant} {...main} />}
            {!isWide && !isDraft && !hasEnded && (
              <IconButton variant="glass" icon="share-outline" {...main} />
            )}
            {more}
          </>
        ) : (
          more
        )
      }
      toolbar={
        <View style={isWide && styles.toolbar}>
          <View style={isWide && styles.tabs}>
            <Segments
              label={t('tabs.label')}
              options={options}
              value={tab}
              onChange={(next) => navigation.setParams({ tab: next })}
            />
          </View>
          {isWide && tab === 'photos' && photos.files.length > 0 && <ViewMenu />}
        </View>
      }
      floating={tab === 'photos' && editor.canEdit && <PhotosBar photos={photos} />}
      footer={
        isDraft &&
        editor.canEdit &&
        !isWide &&
        !isSelecting && <Button variant={variant} {...main} />
      }
    >
      {tab === 'photos' && <PhotosTab photos={photos} hasEnded={hasEnded} sectionId={sectionId} />}
      {tab === 'design' && (
        <DesignTab editor={editor} gallery={gallery} files={photos.files} commands={commands} />
      )}
      {tab === 'activity' && <GalleryActivity gallery={gallery} />}
      {tab === 'links' && (
        <LinksTab
          open={open}
          gallery={gallery}
          onCreate={editor.canEdit && !hasEnded ? commands.share : undefined}
        />
      )}
      <PhotoPickers photos={photos} />
      {photos.openStep?.kind === 'keepInStep' && <KeepInStepSheet photos={photos} />}
      {photos.openStep?.kind === 'arrivals' && <ArrivalsSheet photos={photos} />}
      {editor.canEdit && <GalleryDropZone photos={photos} title={gallery.title} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  tabs: { flex: 1, maxWidth: size.wide / 2 },
});
