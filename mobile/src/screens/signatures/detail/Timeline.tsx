import type { Step, StepKind } from '@glassine/core/signatures/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../locales/format';
import { size, space, type ColorName } from '../../../theme';

interface Mark {
  name: IconName;
  color: ColorName;
}

const DONE: Mark = { name: 'checkmark-circle', color: 'success' };
const TO_COME: Mark = { name: 'ellipse-outline', color: 'faint' };

const MARKS: Partial<Record<StepKind, Mark>> = {
  reminded: { name: 'notifications-circle', color: 'accent' },
  declined: { name: 'close-circle', color: 'danger' },
  invalid: { name: 'alert-circle', color: 'danger' },
  expired: { name: 'time', color: 'faint' },
  moreTimeAsked: { name: 'hourglass', color: 'warning' },
  cancelled: { name: 'remove-circle', color: 'faint' },
};

export function Timeline({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'steps' });
  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ kind, at }) => (
        <Stack key={kind} row role="listitem" style={styles.step}>
          <Icon {...(at === null ? TO_COME : (MARKS[kind] ?? DONE))} size={22} />
          <Text color={at === null ? 'faint' : 'text'} style={styles.label}>
            {t(kind)}
          </Text>
          <Text variant="detail" color="faint">
            {at === null ? t('notYet') : formatDateTime(at)}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { marginVertical: -space.xs },
  step: { minHeight: size.chip },
  label: { flex: 1 },
});
