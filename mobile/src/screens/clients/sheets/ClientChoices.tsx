import { addressesOf, type Client } from '@glassine/core/clients/client';
import { nameOrder, sortedBy } from '@glassine/core/clients/listing';
import type { ReactNode } from 'react';
import { Row } from '../../../components/rows/Row';
import { Avatar } from '../../accounts/Avatar';
import { FindList } from './FindList';

interface Props {
  clients: readonly Client[];
  emptyTitle: string;
  onChoose(client: Client): void;
}

export function ClientChoices({ clients, emptyTitle, onChoose }: Props): ReactNode {
  return (
    <FindList rows={sortedBy(clients, ({ name }) => nameOrder(name))} emptyTitle={emptyTitle}>
      {(client) => (
        <Row
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={addressesOf(client).join(', ')}
          onPress={() => onChoose(client)}
        />
      )}
    </FindList>
  );
}
