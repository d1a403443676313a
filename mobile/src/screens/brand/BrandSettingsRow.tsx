import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBrand } from '../../state/brand/useBrand';

export function BrandSettingsRow(): ReactNode {
  const { t } = useTranslation('brand');
  const navigation = useAppNavigation();
  return (
    <SettingRow
      icon="ribbon-outline"
      label={t('title')}
      value={useBrand().data?.name}
      onPress={() => navigation.navigate('Brand')}
    />
  );
}
