import type { Client } from '@glassine/core/clients/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { ClientChoices } from './ClientChoices';

interface Props {
  clients: readonly Client[];
  onChoose(id: string): void;
  onClosed(): void;
}

export function ChooseClientSheet({ clients, onChoose, onClosed }: Props): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'choose' });
  const closing = useClosing(onClosed);

  function choose({ id }: Client): void {
    onChoose(id);
    closing.onClose();
  }

  return (
    <Sheet {...closing} fill title={t('client')}>
      <ClientChoices clients={clients} emptyTitle={t('noClient')} onChoose={choose} />
    </Sheet>
  );
}
