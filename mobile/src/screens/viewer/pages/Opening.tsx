import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Loading } from '../../../state/downloads/useFileContent';

/** A file's progress while it is fetched and decrypted, or why it could not be. */
export function Opening({
  progress,
  error,
  retry,
  onCancel,
}: Loading<unknown> & { onCancel?(): void }): ReactNode {
  const { t } = useTranslation(['viewer', 'common']);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return (
    <Stack grow center gap="lg">
      <Text color="muted">{t('opening')}</Text>
      <View style={styles.bar}>
        <ProgressBar label={t('opening')} value={progress} />
      </View>
      {onCancel && (
        <Button small variant="secondary" label={t('common:cancel')} onPress={onCancel} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { width: 200 } });
