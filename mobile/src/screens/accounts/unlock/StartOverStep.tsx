import { getProfile } from '@glassine/core/api/contracts/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Checkbox } from '../../../components/controls/Checkbox';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { Row } from '../../../components/rows/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../locales/format';
import { useSession } from '../../../state/accounts/useSession';
import { GateStep } from '../GateStep';

function StartOverOffer(): ReactNode {
  const { t } = useTranslation('accounts');
  const session = useSession();
  const [understood, setUnderstood] = useState(false);
  const known = useQuery({
    queryKey: ['lockedProfile'],
    queryFn: () => session.api().call(getProfile),
  });
  const request = useMutation({
    mutationFn: () => session.startOver(),
    onError: toast.errorOnLock,
  });
  const due = (request.data ?? known.data)?.startOverAt;

  if (due) {
    const title = t('startOver.pendingTitle', { date: formatDate(due) });
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title={title}
        message={t('startOver.pendingMessage')}
      />
    );
  }
  if (known.data?.kitConfirmedAt === null) {
    return (
      <Banner
        message={t('startOver.unused')}
        action={{ label: t('startOver.newKit'), onPress: request.mutate }}
      />
    );
  }
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="headline">{t('startOver.otherwise')}</Text>
        <Text color="muted">{t('startOver.consequence')}</Text>
      </Stack>
      <Checkbox label={t('startOver.understood')} value={understood} onChange={setUnderstood} />
      <Button
        variant="danger"
        label={t('startOver.action')}
        disabled={!understood}
        busy={request.isPending}
        onPress={request.mutate}
      />
    </Card>
  );
}

export function StartOverStep({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <GateStep title={t('startOver.title')} message={t('startOver.message')} onBack={onBack}>
      <Group>
        <Row
          icon="phone-portrait-outline"
          title={t('startOver.otherDevice')}
          subtitle={t('startOver.otherDeviceHint')}
        />
        <Row
          icon="search-outline"
          title={t('startOver.search')}
          subtitle={t('startOver.searchHint')}
        />
      </Group>
      <StartOverOffer />
    </GateStep>
  );
}
