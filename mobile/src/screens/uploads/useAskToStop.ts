import { countPicked } from '@glassine/core/api/contracts/uploads';
import { pause } from '@glassine/core/cancelling';
import { SECOND, systemClock } from '@glassine/core/clock';
import { isShowing, type Upload } from '@glassine/core/uploads/queue/upload';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/sheet/ask';
import { useAccount } from '../../state/accounts/useAccount';

/** People stop a batch because the link is poor, so the question does not wait long for its count. */
const LONGEST_WAIT_MS = 4 * SECOND;

interface Stopping {
  isCounting: boolean;
  /** Says how many photos would leave their gallery, and how many of those were picked. */
  isSure(what: 'batch' | 'file', uploads: readonly Upload[]): Promise<boolean>;
}

export function useAskToStop(workspaceId: string): Stopping {
  const { t } = useTranslation('uploads', { keyPrefix: 'stop' });
  const { api } = useAccount();
  const counting = useMutation({
    networkMode: 'always',
    async mutationFn(showing: Upload[]): Promise<string> {
      const body = { fileIds: showing.map(({ fileId, supersededId }) => supersededId ?? fileId) };
      const timer = new AbortController();
      const reply = await Promise.race([
        api.call(countPicked, { params: { id: workspaceId }, body }).catch(() => null),
        pause(systemClock, LONGEST_WAIT_MS, timer.signal).then(() => null),
      ]).finally(() => timer.abort());
      // Another device may have sent some of them.
      if (reply?.awaited === 0) return '';
      const leaving = t('leaving', { count: reply?.awaited ?? showing.length });
      if (!reply) return `${leaving} ${t('picksUnknown')}`;
      return `${leaving} ${reply.picked > 0 ? t('picked', { count: reply.picked }) : t('nonePicked')}`;
    },
  });

  return {
    isCounting: counting.isPending,
    async isSure(what, uploads) {
      const showing = uploads.filter(isShowing);
      const losses = showing.length > 0 && (await counting.mutateAsync(showing));
      return confirm({
        title: t(what === 'batch' ? 'title' : 'fileTitle'),
        message: [losses, what === 'batch' && t('message')].filter(Boolean).join(' '),
        confirmLabel: t('confirm'),
        cancelLabel: t('cancel'),
        destructive: true,
      });
    },
  };
}
