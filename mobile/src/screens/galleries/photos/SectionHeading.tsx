import {
  NO_SECTION,
  removeFiles,
  renameSection,
  sectionName,
  shiftSection,
} from '@glassine/core/galleries/arrangement';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/content/Pill';
import { MenuButton } from '../../../components/controls/Menu';
import { useScreenLayout } from '../../../components/screen/screenLayout';
import { prompt } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { MenuItem } from '../../../services/types/views';
import { useUploads } from '../../../state/uploads/useUploads';
import { size, space } from '../../../theme';
import { countAndName } from '../../library/shortened';
import { PICKERS } from '../../uploads/useUploadMenu';
import type { Photos, ShownSection } from './usePhotos';

export function SectionHeading({
  photos: { editor, sections, hiding, change, save, upload },
  section: { id: sectionId, name, files },
}: {
  photos: Photos;
  section: ShownSection;
}): ReactNode {
  const { t } = useTranslation(['galleries', 'common', 'uploads', 'audiences']);
  const { side } = useScreenLayout();
  const { choose } = useUploads();
  const names = sections.map((section) => section.name).filter(Boolean);

  // By its id, since a try whose reply was lost has renamed it already.
  const rename = (to: string): Promise<void> =>
    save((now) =>
      renameSection(now, now.sections.find(({ id }) => id === sectionId)?.name ?? name, to),
    );
  const shift = (step: -1 | 1): void => change((now) => shiftSection(now, name, step));
  const askName = {
    title: t('sections.rename'),
    label: t('sections.name'),
    initialValue: name,
    schema: sectionName,
    confirmLabel: t('common:save'),
  };
  const menu: MenuItem[] = [
    ...PICKERS.map(({ kind, icon }) => ({
      label: t(`uploads:pick.${kind}`),
      icon,
      onSelect: () =>
        upload(
          choose(kind).then((picked) => picked.files),
          name,
        ),
    })),
    {
      label: t('sections.rename'),
      icon: 'pencil-outline',
      onSelect: () => void prompt({ ...askName, onSubmit: rename }),
    },
    ...(sectionId ? [hiding.toggle([{ id: sectionId, name }])] : []),
    {
      label: t('sections.up'),
      icon: 'arrow-up-outline',
      disabled: names[0] === name,
      onSelect: () => shift(-1),
    },
    {
      label: t('sections.down'),
      icon: 'arrow-down-outline',
      disabled: names.at(-1) === name,
      onSelect: () => shift(1),
    },
    {
      label: t('sections.dissolve'),
      icon: 'text-outline',
      onSelect: () =>
        change((now) => renameSection(now, name, NO_SECTION), t('sections.dissolved')),
    },
    {
      label: t('sections.remove'),
      icon: 'remove-circle-outline',
      destructive: true,
      onSelect: () =>
        change(
          (now) =>
            removeFiles(
              now,
              files.map(({ id }) => id),
            ),
          t('photos.removed', countAndName(files)),
        ),
    },
  ];

  return (
    <Stack
      row
      gap="sm"
      style={[styles.heading, { paddingLeft: side, paddingRight: side - space.sm }]}
    >
      <Stack row wrap grow gap="sm" style={styles.words}>
        <Text role="heading" aria-level={2} variant="section" style={styles.name}>
          {name}
        </Text>
        <Text color="faint">{t('photoCount', { count: files.length })}</Text>
        {hiding.by.has(sectionId) && <Pill tone="muted" label={t('audiences:hidden.title')} />}
      </Stack>
      {editor.canEdit && (
        <MenuButton color="muted" label={t('sections.actions', { name })} items={menu} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.row, paddingTop: space.sm },
  words: { alignItems: 'baseline', rowGap: 0, paddingVertical: space.sm },
  name: { flexShrink: 1 },
});
