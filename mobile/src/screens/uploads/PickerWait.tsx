import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Glass } from '../../components/glass/Glass';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useAppSelector } from '../../state/store';
import { radius, space } from '../../theme';

/** A phone's picker closes at once, and may then spend minutes copying what was chosen. */
export function PickerWait(): ReactNode {
  const { t } = useTranslation('uploads');
  const { device } = useServices();
  const isPicking = useAppSelector((state) => state.isPicking);
  if (!isPicking || device !== 'phone') return null;
  return (
    <Glass role="status" radius={radius.tray} style={styles.tray}>
      <Text variant="rowTitle">{t('waitingForPicker')}</Text>
      <ProgressBar label={t('waitingForPicker')} />
    </Glass>
  );
}

const styles = StyleSheet.create({ tray: { gap: space.sm, padding: space.lg } });
