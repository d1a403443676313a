import { VERSION } from '@glassine/core/version';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Field } from '../../components/form/Field';
import { SettingRow } from '../../components/rows/SettingRow';
import { Page } from '../../components/screen/Page';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCopyDiagnostics } from '../../state/background/useCopyDiagnostics';
import { ProfileCard } from '../accounts/ProfileCard';
import { SecuritySettings } from '../accounts/SecuritySettings';
import { SignOutSettings } from '../accounts/SignOutSettings';
import { SmallPrint } from '../accounts/SmallPrint';
import { StartOverAlert } from '../accounts/StartOverAlert';
import { BrandSettingsRow } from '../brand/BrandSettingsRow';
import { ExportSettingsRow } from '../exporting/ExportSettingsRow';
import { KeptSettingsRow } from '../kept/KeptSettingsRow';
import { NotificationsSettingsRow } from '../notifications/NotificationsSettingsRow';
import { PlanSummary } from '../plan/PlanSummary';
import { PresetsSettingsRows } from '../presets/PresetsSettingsRows';
import { TeamSettingsRow } from '../team/TeamSettingsRow';
import { TrashSettingsRow } from '../trash/TrashSettingsRow';
import { UploadSettingsRow } from '../uploads/UploadSettingsRow';
import { AppearanceRow } from './AppearanceRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'background']);
  const navigation = useAppNavigation();
  const copyDiagnostics = useCopyDiagnostics();
  return (
    <Page large title={t('title')}>
      <StartOverAlert />
      <ProfileCard />
      <PlanSummary onPress={() => navigation.navigate('Plan')} />
      <Field label={t('studio')}>
        <Group>
          <BrandSettingsRow />
          <PresetsSettingsRows />
          <TeamSettingsRow />
          <TrashSettingsRow />
          <ExportSettingsRow />
        </Group>
      </Field>
      <Field label={t('preferences')}>
        <Group>
          <NotificationsSettingsRow />
          <AppearanceRow />
          <UploadSettingsRow />
          <KeptSettingsRow />
        </Group>
      </Field>
      <Field label={t('security')}>
        <Group>
          <SecuritySettings />
        </Group>
      </Field>
      <Field label={t('help')}>
        <Group>
          <SettingRow
            icon="pulse-outline"
            label={t('background:diagnostics.copy')}
            hint={t('background:diagnostics.hint')}
            trailing={null}
            onPress={copyDiagnostics}
          />
        </Group>
      </Field>
      <Group>
        <SignOutSettings />
      </Group>
      <SmallPrint />
      <Text variant="detail" color="faint" align="center">
        {t('version', { version: VERSION })}
      </Text>
    </Page>
  );
}
