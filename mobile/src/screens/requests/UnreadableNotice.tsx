import { discardUnreadable, type ReceivedFile } from '@glassine/core/api/contracts/requests';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { useAccount } from '../../state/accounts/useAccount';
import { useScheduler } from '../../state/background/useScheduler';
import { useRequestChange } from '../../state/requests/queries';
import { useAttempt } from '../../state/useAttempt';

interface Props {
  request: FileRequest;
  files: ReceivedFile[];
}

/** For the received files that no device has been able to open. Only its button deletes them. */
export function UnreadableNotice({ request, files }: Props): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const { api } = useAccount();
  const scheduler = useScheduler();
  const attempt = useAttempt();
  const fileIds = files.filter(({ isUnreadable }) => isUnreadable).map(({ id }) => id);
  const count = fileIds.length;

  const retrying = useRequestChange(async () => {
    const isMended = await scheduler.retry('retryDrops', request.workspaceId);
    if (!isMended) toast.error(t('unreadable.still'));
  });
  const deleting = useRequestChange(async () => {
    const title = t('unreadable.deleteTitle', { count });
    const question = { title, message: t('unreadable.deleteMessage'), destructive: true };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete') }))) return;
    await api.call(discardUnreadable, { params: { id: request.id }, body: { fileIds } });
    void scheduler.retry('retryDrops', request.workspaceId);
  });

  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t('unreadable.title', { count })}
      message={t('unreadable.message', { count })}
      action={{
        label: t('common:tryAgain'),
        busy: retrying.isPending,
        onPress: () => attempt(() => retrying.submit()),
      }}
      otherAction={{
        label: t('unreadable.delete', { count }),
        busy: deleting.isPending,
        onPress: () => attempt(() => deleting.submit()),
      }}
    />
  );
}
