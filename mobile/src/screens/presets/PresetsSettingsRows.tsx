import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PresetsSettingsRows(): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  return (
    <>
      <SettingRow
        icon="images-outline"
        label={t('defaults.title')}
        onPress={() => navigation.navigate('GalleryDefaults')}
      />
      <SettingRow
        icon="mail-open-outline"
        label={t('wordings.title')}
        onPress={() => navigation.navigate('Wordings')}
      />
    </>
  );
}
