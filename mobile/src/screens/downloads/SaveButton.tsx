import type { FileItem } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { MenuButton } from '../../components/controls/Menu';
import { useSave } from '../../state/downloads/useSave';

/** Saves at once where there is one place to save to, and offers a menu otherwise. */
export function SaveButton({ file }: { file: FileItem }): ReactNode {
  const { t } = useTranslation();
  const ways = useSave()([file]);
  const [only] = ways;
  return only && ways.length === 1 ? (
    <IconButton icon="download-outline" label={only.label} onPress={only.onSelect} />
  ) : (
    <MenuButton icon="download-outline" label={t('save')} items={ways} />
  );
}
