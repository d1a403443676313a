import { isOverLimit } from '@glassine/core/uploads/failures';
import { hasFailed, type Upload } from '@glassine/core/uploads/queue/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useProfile } from '../../state/accounts/useProfile';
import { canUpgrade } from '../../state/uploads/questions';
import { useUploads } from '../../state/uploads/useUploads';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';
import type { ColorName } from '../../theme';
import { UploadTile } from './UploadTile';
import { statusOf } from './words';

const STATUS_COLORS: Partial<Record<Upload['status'], ColorName>> = {
  stalled: 'warning',
  blocked: 'danger',
};

interface Props {
  upload: Upload;
  workspaceId: string;
  /** Called before the line leads to another screen. */
  onLeave?(): void;
  children?: ReactNode;
}

/** One file, what is happening to it, and the way on if it is stuck. */
export function UploadLine({ children, ...props }: Props): ReactNode {
  const { source, fileId, status, name, cause } = props.upload;
  return (
    <Stack row role="group" aria-label={name}>
      <UploadTile source={source} fileId={fileId} status={status} workspaceId={props.workspaceId} />
      <Stack grow gap="xxs">
        <Text numberOfLines={3}>{name}</Text>
        <Text variant="detail" color={STATUS_COLORS[status] ?? 'faint'}>
          {statusOf(props.upload)}
        </Text>
      </Stack>
      {hasFailed(props.upload) && cause !== 'lost' && cause !== 'not_allowed' && (
        <WayOn {...props} />
      )}
      {children}
    </Stack>
  );
}

function WayOn({ upload, workspaceId, onLeave }: Props): ReactNode {
  const { t } = useTranslation('uploads');
  const { queue } = useUploads();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const workspace = useWorkspaces().find(({ id }) => id === workspaceId);

  function upgrade(): void {
    onLeave?.();
    navigation.navigate('Plan');
  }

  if (isOverLimit(upload.cause) && workspace && canUpgrade(workspace, profile)) {
    return <Button small label={t('upgrade')} onPress={upgrade} />;
  }
  return (
    <Button
      small
      label={t('retry')}
      aria-label={t('retryFile', { name: upload.name })}
      onPress={() => queue.retry(upload.id)}
    />
  );
}
