import { patchRequest } from '@glassine/core/api/contracts/requests';
import { ignoreFailure } from '@glassine/core/pacing';
import type { FileRequest } from '@glassine/core/requests/fileRequest';
import { editLink } from '@glassine/core/sharing/editLink';
import { extendedExpiry } from '@glassine/core/sharing/expiry';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { formatDate } from '../../locales/format';
import { useMarkRead } from '../../state/activity/news';
import type { SentLink } from '../../state/sharing/useLinks';
import { useAttempt } from '../../state/useAttempt';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';

/** Asks, naming the new date, and then gives the link more time. */
function useExtend(
  link: SentLink | FileRequest,
  save: (open: OpenWorkspace, change: { expiresAt: number }) => Promise<unknown>,
): () => void {
  const { t } = useTranslation('sharing', { keyPrefix: 'link' });
  const hub = useWorkspaceHub();
  const attempt = useAttempt();
  const markRead = useMarkRead();

  return () =>
    attempt(async () => {
      const expiresAt = extendedExpiry(link.expiresAt ?? 0, Date.now());
      const date = formatDate(expiresAt);
      const isSure = await confirm({
        title: t('extendTitle', { date }),
        message: t('extendMessage'),
        confirmLabel: t('extend'),
      });
      const open = hub.open(link.workspaceId);
      if (!isSure || !open) return;
      await save(open, { expiresAt });
      toast.success(t('extended', { date }));
      await markRead({ subjectId: link.id }).catch(ignoreFailure);
    });
}

export const useExtendLink = (link: SentLink): (() => void) =>
  useExtend(link, (open, change) => editLink(open, link.id, link.firstTargetId, change));

export function useExtendRequest(request: FileRequest): () => void {
  const refresh = useRefreshRows();
  return useExtend(request, ({ account }, body) =>
    account.api.call(patchRequest, { params: { id: request.id }, body }).finally(refresh),
  );
}
