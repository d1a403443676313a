import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/content/Pill';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useProfile } from '../../../state/accounts/useProfile';
import { useBrand } from '../../../state/brand/useBrand';

interface Props {
  isOwner: boolean;
  value: boolean;
  onChange(showBrand: boolean): void;
}

/** For an owner with no brand to show yet, it leads to what is missing instead. */
export function BrandSwitch({ isOwner, ...choice }: Props): ReactNode {
  const { t } = useTranslation('galleries', { keyPrefix: 'design' });
  const navigation = useAppNavigation();
  const { plan } = useProfile();
  const { data: brand } = useBrand();
  const row = { icon: 'ribbon-outline', label: t('brand') } as const;

  if (!isOwner) return <SwitchRow {...row} {...choice} hint={t('brandOwnerHint')} />;
  if (plan !== 'pro') {
    return (
      <SettingRow
        {...row}
        trailing={<Pill tone="accent" label={t('pro')} />}
        onPress={() => navigation.navigate('Plan')}
      />
    );
  }
  if (choice.value && brand && !brand.name && !brand.logo) {
    return (
      <SettingRow {...row} label={t('brandSetUp')} onPress={() => navigation.navigate('Brand')} />
    );
  }
  return <SwitchRow {...row} {...choice} />;
}
