import { coverOf } from '@glassine/core/galleries/cover';
import {
  galleryDateline,
  galleryNote,
  type Gallery,
  type GalleryDesign,
} from '@glassine/core/galleries/gallery';
import type { FileItem } from '@glassine/core/library/item';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Field } from '../../../components/form/Field';
import { SettingRow } from '../../../components/rows/SettingRow';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { prompt } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { useProfile } from '../../../state/accounts/useProfile';
import { useBrand } from '../../../state/brand/useBrand';
import type { GalleryEditor } from '../../../state/galleries/useGalleryEditor';
import { useLibrary } from '../../../state/library/useLibrary';
import { useAttempt } from '../../../state/useAttempt';
import { size, useIsWide } from '../../../theme';
import { ListSettings } from '../../choosing/ListSettings';
import type { GalleryCommands } from '../useGalleryCommands';
import { BrandSwitch } from './BrandSwitch';
import { CoverSheet } from './CoverSheet';
import { LookPickers } from './LookPickers';
import { Miniature } from './miniature/Miniature';

const WORDS = {
  dateline: { schema: galleryDateline },
  note: { schema: galleryNote, input: { multiline: true } },
};

interface Props {
  editor: GalleryEditor;
  gallery: Gallery;
  files: readonly FileItem[];
  commands: GalleryCommands;
}

export function DesignTab({ editor, gallery, files, commands }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const isWide = useIsWide();
  const attempt = useAttempt();
  const [choosingCover, setChoosingCover] = useState(false);
  const cover = coverOf(gallery, useLibrary(gallery.workspaceId));
  const isOwner = editor.open.workspace.role === 'owner';
  const showsBrand = useProfile().plan === 'pro' && isOwner && gallery.showBrand;
  const { data: brand } = useBrand();

  const restyle = (change: Partial<GalleryDesign>): void => attempt(() => editor.restyle(change));
  const editWords = (field: keyof typeof WORDS): unknown =>
    prompt({
      ...WORDS[field],
      title: t(`design.${field}`),
      message: t(`design.${field}Message`),
      label: t(`design.${field}`),
      initialValue: gallery[field],
      confirmLabel: t('common:save'),
      onSubmit: (text) => editor.restyle({ [field]: text }),
    });

  const pageSettings = (
    <Field label={t('design.page')}>
      <Group>
        {cover && (
          <SettingRow
            icon="image-outline"
            label={t('design.cover')}
            value={cover.name}
            onPress={() => setChoosingCover(true)}
          />
        )}
        <SettingRow
          icon="text-outline"
          label={t('design.title')}
          value={gallery.title}
          onPress={commands.rename}
        />
        <SettingRow
          icon="calendar-outline"
          label={t('design.dateline')}
          value={gallery.dateline || t('design.none')}
          onPress={() => editWords('dateline')}
        />
        <SettingRow
          icon="chatbox-outline"
          label={t('design.note')}
          value={t(gallery.note ? 'design.written' : 'design.none')}
          onPress={() => editWords('note')}
        />
        <BrandSwitch
          isOwner={isOwner}
          value={gallery.showBrand}
          onChange={(showBrand) => restyle({ showBrand })}
        />
      </Group>
    </Field>
  );

  return (
    <ScreenScroll>
      <Stack gap={isWide ? 'xxl' : 'lg'} style={isWide && styles.columns}>
        <Stack gap="lg" style={isWide && styles.main}>
          <Miniature
            gallery={gallery}
            cover={cover}
            files={files}
            brand={showsBrand ? brand : undefined}
          />
          {isWide && pageSettings}
        </Stack>
        <Stack gap="lg" style={isWide && styles.side}>
          <LookPickers gallery={gallery} cover={cover} onChange={restyle} />
          {!isWide && pageSettings}
          <ListSettings editor={editor} gallery={gallery} />
          {!isWide && (
            <Button
              variant="secondary"
              icon="eye-outline"
              label={t('design.preview')}
              busy={commands.isOpeningPreview}
              onPress={commands.preview}
            />
          )}
        </Stack>
      </Stack>
      {choosingCover && cover && (
        <CoverSheet
          files={files}
          cover={cover}
          focalPoint={gallery.focalPoint}
          onSave={editor.restyle}
          onClosed={() => setChoosingCover(false)}
        />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', maxWidth: size.wide + size.sidebar },
  main: { flex: 3 },
  side: { flex: 2, minWidth: size.wide / 3 },
});
