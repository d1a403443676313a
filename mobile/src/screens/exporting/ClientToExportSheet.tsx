import type { Client } from '@glassine/core/clients/client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { ClientChoices } from '../clients/sheets/ClientChoices';

interface Props {
  clients: readonly Client[];
  onChoose(id: string): void;
  onClosed(): void;
}

export function ClientToExportSheet({ clients, onChoose, onClosed }: Props): ReactNode {
  const { t } = useTranslation('exporting');
  const closing = useClosing(onClosed);

  function choose({ id }: Client): void {
    onChoose(id);
    closing.onClose();
  }

  return (
    <Sheet {...closing} fill title={t('chooseClient')}>
      <ClientChoices clients={clients} emptyTitle={t('noClient')} onChoose={choose} />
    </Sheet>
  );
}
