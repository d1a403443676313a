import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { selectionOf } from '../selection';
import type { ShownFolder } from '../shownFolder';

export function SelectionButtons({ folder }: { folder: ShownFolder }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { items = [], selection } = folder;
  const hasAll = selection.items.length === items.length;
  return (
    <>
      <Button
        small
        variant="plain"
        label={t(hasAll ? 'selection.none' : 'selection.all')}
        onPress={() => selection.set(selectionOf(hasAll ? [] : items))}
      />
      <Button small label={t('common:done')} onPress={() => selection.set(null)} />
    </>
  );
}
