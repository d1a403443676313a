import { addressesOf, type Client } from '@glassine/core/clients/client';
import { nameOrder, sortedBy } from '@glassine/core/clients/listing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/rows/Row';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { Avatar } from '../accounts/Avatar';
import { FindList } from '../clients/sheets/FindList';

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
      <FindList rows={sortedBy(clients, ({ name }) => nameOrder(name))} emptyTitle={t('noClient')}>
        {(client) => (
          <Row
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={addressesOf(client).join(', ')}
            onPress={() => choose(client)}
          />
        )}
      </FindList>
    </Sheet>
  );
}
