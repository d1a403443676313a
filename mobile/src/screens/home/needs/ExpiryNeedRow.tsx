import { extendedExpiry, type ExpiryWarning } from '@glassine/core/sharing/expiry';
import { editLink } from '@glassine/core/sharing/editLink';
import { ignoreFailure } from '@glassine/core/pacing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { confirm } from '../../../components/sheet/ask';
import { formatDate, joinFacts } from '../../../locales/format';
import { useMarkRead } from '../../../state/activity/news';
import type { SentLink } from '../../../state/sharing/useLinks';
import { useLinkTarget } from '../../../state/sharing/useLinkTarget';
import { useAttempt } from '../../../state/useAttempt';
import { useWorkspaceHub } from '../../../state/workspaces/useWorkspace';
import { linkLabel } from '../../sharing/describeRights';
import { NeedRow } from './NeedRow';

interface Props {
  link: SentLink;
  warning: ExpiryWarning;
}

export function ExpiryNeedRow({ link, warning: { reason, expiresAt } }: Props): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'needs.expiry' });
  const hub = useWorkspaceHub();
  const attempt = useAttempt();
  const markRead = useMarkRead();
  const { title } = useLinkTarget(link);
  const isAsked = reason === 'moreTimeAsked';
  const date = formatDate(expiresAt);

  async function extend(): Promise<void> {
    const change = { expiresAt: extendedExpiry(expiresAt, Date.now()) };
    const words = { title, date: formatDate(change.expiresAt) };
    const isSure = await confirm({
      title: t('question', words),
      message: t('effect', words),
      confirmLabel: t('extend'),
    });
    const open = hub.open(link.workspaceId);
    if (!isSure || !open) return;
    await editLink(open, link.id, link.firstTargetId, change);
    toast.success(t('extended', words));
    await markRead({ subjectId: link.id }).catch(ignoreFailure);
  }

  return (
    <NeedRow
      isDated
      tone="warning"
      icon={isAsked ? 'hourglass-outline' : 'time-outline'}
      title={t(reason, { title, date })}
      detail={joinFacts(
        isAsked ? t('expired', { date }) : link.rights.downloads !== 'none' && t('unused'),
        linkLabel(link),
      )}
      action={{ label: t('extend'), onPress: () => attempt(extend) }}
    />
  );
}
