import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/rows/SettingRow';
import { useAppSelector } from '../../state/store';
import { UploadsSheet } from './UploadsSheet';

export function UploadSettingsRow(): ReactNode {
  const { t } = useTranslation('uploads');
  const wifiOnly = useAppSelector((state) => state.uploadPreferences.wifiOnly);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <SettingRow
        icon="cloud-upload-outline"
        label={t('title')}
        value={wifiOnly ? t('wifiOnly.label') : undefined}
        onPress={() => setOpen(true)}
      />
      <UploadsSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
