import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLibrary } from '../../state/library/useLibrary';

export function TrashSettingsRow(): ReactNode {
  const { t } = useTranslation(['trash', 'library']);
  const navigation = useAppNavigation();
  const count = useLibrary().deleted().length;
  return (
    <SettingRow
      icon="trash-outline"
      label={t('title')}
      value={count > 0 ? t('library:items', { count }) : undefined}
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
