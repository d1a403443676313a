import type { SignatureRequest } from '@glassine/core/signatures/requests';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/feedback/Pending';
import { Page } from '../../../components/screen/Page';
import { useSignatureRequest } from '../../../state/signatures/requests';

interface Props {
  id: string;
  screen: ComponentType<{ request: SignatureRequest }>;
}

/** Shows the screen once its request has loaded, and no longer once it has been deleted. */
export function WithRequest({ id, screen: Loaded }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const query = useSignatureRequest(id);
  if (query.data) return <Loaded key={id} request={query.data} />;
  return (
    <Page title={t('detail.title')}>
      <Pending query={query} />
    </Page>
  );
}
