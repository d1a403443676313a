import type { FileItem } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useSave } from '../../../state/downloads/useSave';
import { KIND_LOOKS } from '../../previews/TypedTile';

interface Props {
  file: FileItem;
  reason: 'noPreview' | 'tooLarge' | 'cannotPlay';
}

export function SaveInstead({ file, reason }: Props): ReactNode {
  const { t } = useTranslation('viewer');
  const way = useSave()([file]).at(-1);
  return (
    <EmptyState
      {...KIND_LOOKS[kindOf(file)]}
      title={t(reason)}
      message={t('saveInstead')}
      action={way && { label: way.label, onPress: way.onSelect }}
    />
  );
}
