import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../../components/controls/Menu';
import { PHOTO_SIZES, viewChosen } from '../../../state/library/viewSlice';
import { useAppDispatch, useAppSelector } from '../../../state/store';

export function ViewMenu(): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'view' });
  const dispatch = useAppDispatch();
  const view = useAppSelector((state) => state.libraryView);
  const sizes = PHOTO_SIZES.map((photoSize) => ({
    label: t(photoSize),
    checked: photoSize === view.photoSize,
    onSelect: () => dispatch(viewChosen({ photoSize })),
  }));
  const names = {
    label: t('names'),
    checked: view.showsNames,
    onSelect: () => dispatch(viewChosen({ showsNames: !view.showsNames })),
  };
  return <MenuButton icon="options-outline" label={t('label')} items={[...sizes, names]} />;
}
