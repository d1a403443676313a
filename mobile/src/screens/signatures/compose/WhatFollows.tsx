import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Row } from '../../../components/rows/Row';
import { Text } from '../../../components/Text';

const STEPS = [
  ['send', 'paper-plane-outline'],
  ['sign', 'create-outline'],
  ['keep', 'shield-checkmark-outline'],
] as const;

export function WhatFollows(): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'follows' });
  return (
    <Group>
      {STEPS.map(([step, icon]) => (
        <Row key={step} icon={icon} tone="muted" title={t(step)}>
          <Text variant="detail" color="faint">
            {t(`${step}Detail`)}
          </Text>
        </Row>
      ))}
    </Group>
  );
}
