import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/rows/Row';
import { Sheet } from '../../../components/sheet/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/useServices';

interface Props {
  fileHash: string;
  isInPerson: boolean;
  visible: boolean;
  onClose(): void;
}

export function CheckSheet({ fileHash, isInPerson, visible, onClose }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'check' });
  const { openUrl, serverUrl } = useServices();
  const checks = ['document', 'answers', isInPerson ? 'inPerson' : 'addresses'] as const;
  const footer = (
    <>
      <Text variant="detail" color="faint" align="center">
        {t('verifyHint')}
      </Text>
      <Button
        variant="secondary"
        label={t('verify')}
        onPress={() => void openUrl(`${serverUrl}/verify`).catch(toast.error)}
      />
    </>
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={t('sheet')} footer={footer}>
      <Group>
        {checks.map((check) => (
          <Row key={check} icon="checkmark" tone="success" title={t(check)}>
            <Text variant="detail" color="faint">
              {t(`${check}Detail`)}
            </Text>
          </Row>
        ))}
      </Group>
      <Card>
        <Stack gap="xs">
          <Text variant="label" color="faint">
            {t('fingerprint')}
          </Text>
          <Text selectable variant="mono">
            {fileHash.replace(/.{8}(?!$)/g, '$& ')}
          </Text>
        </Stack>
      </Card>
    </Sheet>
  );
}
