import type { Client } from '@glassine/core/clients/client';
import { mergeClients } from '@glassine/core/clients/mergeClients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/feedback/toast';
import { confirm } from '../../../components/sheet/ask';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { useAttempt } from '../../../state/useAttempt';
import { useRows } from '../../../state/workspaces/useRows';
import type { ClientSheetProps } from '../page/shownClient';
import { ClientChoices } from './ClientChoices';

export function MergeSheet({ open, client, onClosed }: ClientSheetProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'merge' });
  const attempt = useAttempt();
  const closing = useClosing(onClosed);
  const others = (useRows('clients').data ?? []).filter(
    ({ id, workspaceId }) => workspaceId === client.workspaceId && id !== client.id,
  );

  async function merge(other: Client): Promise<void> {
    const title = t('title', { other: other.name, name: client.name });
    if (!(await confirm({ title, message: t('message'), confirmLabel: t('confirm') }))) return;
    await mergeClients(open, client.id, other.id);
    closing.onClose();
    toast.success(t('done'));
  }

  return (
    <Sheet {...closing} fill title={t('action')} subtitle={client.name}>
      <ClientChoices
        clients={others}
        emptyTitle={t('none')}
        onChoose={(other) => attempt(() => merge(other))}
      />
    </Sheet>
  );
}
