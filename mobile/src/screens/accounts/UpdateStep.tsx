import { unfinishedCount } from '@glassine/core/uploads/queue/snapshot';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Row } from '../../components/rows/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/useServices';
import { useSessionState } from '../../state/accounts/useSession';
import { useAppSelector, type RootState } from '../../state/store';
import { GateFrame } from './GateFrame';

const selectUnfinished = ({ uploadQueue }: RootState): number => unfinishedCount(uploadQueue);

function UpdateStep({ unasked, onLater }: { unasked: boolean; onLater?(): void }): ReactNode {
  const { t } = useTranslation('accounts', { keyPrefix: 'update' });
  const { device, updater } = useServices();
  const count = useAppSelector(selectUnfinished);
  const { mutate: update, isPending, isError } = useMutation({ mutationFn: updater.update });
  useEffect(() => (unasked ? update() : undefined), [unasked, update]);

  return (
    <GateFrame withArt>
      <Stack gap="sm">
        <Text role="heading" aria-level={1} variant="title" align="center">
          {t('title')}
        </Text>
        <Text color="muted" align="center">
          {t(`${device}.message`)}
        </Text>
      </Stack>
      {count > 0 && (
        <Group>
          <Row
            icon="cloud-upload-outline"
            title={t('kept', { count })}
            subtitle={t(`${device}.kept`)}
          />
        </Group>
      )}
      {isError && <Banner tone="warning" message={t('noStore')} />}
      <Stack gap="sm">
        <Button label={t(`${device}.action`)} busy={isPending} onPress={() => update()} />
        {onLater && (
          <Button variant="plain" label={t('later')} disabled={isPending} onPress={onLater} />
        )}
      </Stack>
    </GateFrame>
  );
}

/** The screen to show once the server has refused this release, or null. */
export function useUpdateStep(): ReactNode {
  const { updater } = useServices();
  const { appTooOld, running } = useSessionState();
  const [way, setWay] = useState<'unasked' | 'asked' | 'later' | null>(null);
  // Decided before the screen covers the app, whose open forms are what it looks for.
  if (appTooOld && !way) setWay(updater.claimUnasked() ? 'unasked' : 'asked');

  if (!way || (way === 'later' && running)) return null;
  // What is on the device can still be read, and what was typed can be copied.
  const onLater = running ? () => setWay('later') : undefined;
  return <UpdateStep unasked={way === 'unasked'} onLater={onLater} />;
}
