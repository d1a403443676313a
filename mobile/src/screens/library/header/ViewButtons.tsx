import { SORT_FIELDS } from '@glassine/core/library/sortItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { MenuButton } from '../../../components/controls/Menu';
import { usualOrder, viewChosen } from '../../../state/library/viewSlice';
import { useAppDispatch, useAppSelector } from '../../../state/store';

const FIELD_ICONS = {
  name: 'text-outline',
  captured: 'camera-outline',
  added: 'calendar-outline',
  size: 'pie-chart-outline',
} as const;

export function ViewButtons(): ReactNode {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const { layout, order } = useAppSelector((state) => state.libraryView);
  const other = layout === 'grid' ? 'list' : 'grid';

  const fields = SORT_FIELDS.map((by) => ({
    label: t(`sort.${by}.label`),
    icon: FIELD_ICONS[by],
    checked: by === order.by,
    onSelect: () => dispatch(viewChosen({ order: usualOrder(by) })),
  }));
  const directions = [false, true].map((descending) => ({
    label: t(`sort.${order.by}.${descending ? 'descending' : 'ascending'}`),
    icon: descending ? ('arrow-down' as const) : ('arrow-up' as const),
    checked: descending === order.descending,
    onSelect: () => dispatch(viewChosen({ order: { ...order, descending } })),
  }));

  return (
    <>
      <IconButton
        icon={`${other}-outline`}
        label={t(`showAs.${other}`)}
        onPress={() => dispatch(viewChosen({ layout: other }))}
      />
      <MenuButton
        icon="swap-vertical-outline"
        label={t('sort.label')}
        items={[...fields, ...directions]}
      />
    </>
  );
}
