import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, Group } from '../../components/content/Card';
import { SettingRow } from '../../components/rows/SettingRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../state/accounts/useProfile';
import { useLibrary } from '../../state/library/useLibrary';
import { useWorkspace, useWorkspaceHub, useWorkspaces } from '../../state/workspaces/useWorkspace';
import { space } from '../../theme';
import { StorageMeter } from './StorageMeter';

/** What Recently Deleted holds across the workspaces that count against this account's storage. */
function useDeletedBytes(): number {
  const hub = useWorkspaceHub();
  const currentId = useWorkspace().id;
  const current = useLibrary();
  return useWorkspaces()
    .filter(({ role }) => role === 'owner')
    .flatMap(({ id }) => (id === currentId ? current : hub.open(id)?.library)?.deleted() ?? [])
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function PlanSummary({ onPress }: { onPress?(): void }): ReactNode {
  const { t } = useTranslation(['plan', 'clients']);
  const navigation = useAppNavigation();
  const { plan, storageUsed } = useProfile();
  const deletedBytes = useDeletedBytes();
  return (
    <Group>
      <SettingRow
        icon="sparkles-outline"
        label={t('title')}
        value={t(`names.${plan}`)}
        onPress={onPress}
      />
      <Divider />
      <Stack gap="sm" style={styles.storage}>
        <StorageMeter />
        {deletedBytes > 0 && (
          <Text variant="detail" color="faint">
            {t('storage.deleted', { size: formatBytes(deletedBytes) })}
          </Text>
        )}
      </Stack>
      {storageUsed > 0 && (
        <SettingRow
          icon="pie-chart-outline"
          label={t('clients:storage.row')}
          onPress={() => navigation.navigate('Storage')}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ storage: { padding: space.lg, paddingTop: space.md } });
