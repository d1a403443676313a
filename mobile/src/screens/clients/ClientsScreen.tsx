import type { ReactNode } from 'react';
import { toSegment } from '../../navigation/segments';
import type { ScreenProps, TabParams } from '../../navigation/types';
import { GalleriesList } from '../galleries/GalleriesList';
import { RequestsList } from '../requests/RequestsList';
import { LinksList } from '../sharing/LinksList';
import { SignaturesList } from '../signatures/SignaturesList';
import { ClientsList } from './ClientsList';

const lists = {
  clients: ClientsList,
  galleries: GalleriesList,
  links: LinksList,
  requests: RequestsList,
  signatures: SignaturesList,
};

export function ClientsScreen({ route }: ScreenProps<TabParams['Clients']>): ReactNode {
  const List = lists[toSegment(route.params?.segment)];
  return <List />;
}
