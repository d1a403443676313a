import type { Item } from '@glassine/core/library/item';
import type { PickKind } from '@glassine/core/uploads/browser/pickers';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Stack } from '../../../components/Stack';
import type { UploadToGallery } from '../../../state/galleries/useGalleryUpload';
import { useUploads } from '../../../state/uploads/useUploads';
import { space } from '../../../theme';
import { ItemPickerSheet } from '../../library/ItemPickerSheet';
import { PICKERS } from '../../uploads/useUploadMenu';

interface Props {
  visible: boolean;
  workspaceId?: string;
  /** They are new versions, which may be in a retoucher's workspace. */
  retouched?: boolean;
  onClose(): void;
  onClosed?(): void;
  onPick(items: Item[], skippedIds?: string[]): void;
  onUpload: UploadToGallery;
}

/** Offers a gallery this device's photos, and the Library's. */
export function AddPhotosSheet({ onUpload, retouched, ...sheet }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'uploads']);
  const { choose } = useUploads();
  const asked = useRef<PickKind | null>(null);

  function openPicker(): void {
    if (asked.current) onUpload(choose(asked.current).then(({ files }) => files));
    asked.current = null;
  }

  // Safari opens a picker only within the press, and an iOS app none over a sheet that is closing.
  function askFor(kind: PickKind): void {
    asked.current = kind;
    if (Platform.OS === 'web') openPicker();
    sheet.onClose();
  }

  return (
    <ItemPickerSheet
      {...sheet}
      multiple
      allowFolders
      filtersByMarks={!retouched}
      anyWorkspace={retouched}
      title={t(retouched ? 'retouched.pick' : 'create.pick')}
      onClosed={() => {
        openPicker();
        sheet.onClosed?.();
      }}
    >
      <Stack row wrap gap="sm" style={styles.pickers}>
        {PICKERS.map(({ kind, icon }) => (
          <Button
            key={kind}
            small
            variant="secondary"
            icon={icon}
            label={t(`uploads:pick.${kind}`)}
            style={styles.picker}
            onPress={() => askFor(kind)}
          />
        ))}
      </Stack>
    </ItemPickerSheet>
  );
}

const styles = StyleSheet.create({
  pickers: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  picker: { flexGrow: 1 },
});
