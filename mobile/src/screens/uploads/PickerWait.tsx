import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Glass } from '../../components/glass/Glass';
import { useSharedList } from '../../components/sheet/sharedList';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useAppSelector } from '../../state/store';
import { comparisons } from '../../state/uploads/useUploads';
import { radius, space } from '../../theme';

/** Before files are queued, minutes can go on a phone's picker copying them, or on comparing them. */
export function PickerWait(): ReactNode {
  const { t } = useTranslation('uploads');
  const { device } = useServices();
  const isPicking = useAppSelector((state) => state.isPicking);
  const [comparing] = useSharedList(comparisons);
  if (comparing) {
    const { done, total, stop } = comparing;
    return (
      <Glass radius={radius.tray} style={styles.tray}>
        <Stack row gap="md">
          <Stack grow gap="xs">
            <Text role="status" variant="rowTitle">
              {t('comparing')}
            </Text>
            <ProgressBar label={t('comparing')} value={total > 1 ? done / total : undefined} />
            <Text variant="detail" color="muted">
              {t('compared', { done, total })}
            </Text>
          </Stack>
          <Button small variant="secondary" label={t('stopComparing')} onPress={stop} />
        </Stack>
      </Glass>
    );
  }
  if (!isPicking || device !== 'phone') return null;
  return (
    <Glass role="status" radius={radius.tray} style={styles.tray}>
      <Text variant="rowTitle">{t('waitingForPicker')}</Text>
      <ProgressBar label={t('waitingForPicker')} />
    </Glass>
  );
}

const styles = StyleSheet.create({ tray: { gap: space.sm, padding: space.lg } });
