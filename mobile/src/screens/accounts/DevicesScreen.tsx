import type { Device } from '@glassine/core/api/contracts/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Pill } from '../../components/content/Pill';
import { Button } from '../../components/controls/Button';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { FieldNote } from '../../components/form/Field';
import { Row } from '../../components/rows/Row';
import { Page } from '../../components/screen/Page';
import { confirm } from '../../components/sheet/ask';
import { formatAgo, formatDate, joinFacts } from '../../locales/format';
import { useDevices, useSignOutDevice } from '../../state/accounts/useDevices';

const ICONS = { phone: 'phone-portrait-outline', browser: 'laptop-outline' } as const;

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation('accounts');
  const signOut = useSignOutDevice();
  const name = device.name || t(`devices.${device.kind}`);
  const since = t('devices.since', { date: formatDate(device.createdAt) });
  const shared = { icon: ICONS[device.kind], title: name };

  async function askToSignOut(): Promise<void> {
    const agreed = await confirm({
      title: t('devices.confirmTitle', { name }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (agreed) signOut.mutate(device.id, { onError: (error) => toast.error(error) });
  }

  if (device.current) {
    return (
      <Row
        {...shared}
        subtitle={since}
        trailing={<Pill tone="success" label={t('devices.current')} />}
      />
    );
  }
  return (
    <Row
      {...shared}
      subtitle={joinFacts(since, t('devices.active', { ago: formatAgo(device.lastSeenAt) }))}
      action={
        <Button
          small
          variant="secondary"
          label={t('signOut.action')}
          aria-label={t('devices.signOutNamed', { name })}
          busy={signOut.isPending}
          onPress={askToSignOut}
        />
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation('accounts');
  const devices = useDevices();
  return (
    <Page title={t('devices.title')} onRefresh={devices.refetch}>
      {devices.data ? (
        <>
          <Group>
            {devices.data.map((device) => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </Group>
          <FieldNote hint={t('devices.hint')} />
        </>
      ) : (
        <Pending query={devices} />
      )}
    </Page>
  );
}
