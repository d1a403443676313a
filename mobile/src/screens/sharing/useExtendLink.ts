import { ignoreFailure } from '@glassine/core/pacing';
import { editLink } from '@glassine/core/sharing/editLink';
import { extendedExpiry } from '@glassine/core/sharing/expiry';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm } from '../../components/sheet/ask';
import { formatDate } from '../../locales/format';
import { useMarkRead } from '../../state/activity/news';
import type { SentLink } from '../../state/sharing/useLinks';
import { useAttempt } from '../../state/useAttempt';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';

/** Asks, naming the new date, and then gives the link more time. */
export function useExtendLink(link: SentLink): () => void {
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
      await editLink(open, link.id, link.firstTargetId, { expiresAt });
      toast.success(t('extended', { date }));
      await markRead({ subjectId: link.id }).catch(ignoreFailure);
    });
}
