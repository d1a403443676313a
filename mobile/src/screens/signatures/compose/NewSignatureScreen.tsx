import { addressesOf } from '@glassine/core/clients/client';
import { startFrom } from '@glassine/core/signatures/draft';
import { draftId, type DraftSource } from '@glassine/core/signatures/savedDrafts';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/feedback/Pending';
import { Page } from '../../../components/screen/Page';
import type { ScreenProps } from '../../../navigation/types';
import { useSavedDraft } from '../../../state/signatures/drafts';
import { useSignatureRequest } from '../../../state/signatures/requests';
import { useLayout, useTemplates } from '../../../state/signatures/templates';
import { useRows } from '../../../state/workspaces/useRows';
import { useWorkspace } from '../../../state/workspaces/useWorkspace';
import type { SignaturesParams } from '../routes';
import { RequestForm } from './RequestForm';

function Loading(props: ComponentProps<typeof Pending>): ReactNode {
  const { t } = useTranslation('signatures');
  return (
    <Page title={t('form.title')}>
      <Pending {...props} />
    </Page>
  );
}

function FromRequest({ id }: { id: string }): ReactNode {
  const request = useSignatureRequest(id);
  const layout = useLayout(request.data);
  if (!request.data || !layout.data) return <Loading query={request.data ? layout : request} />;
  const { workspaceId, emails, signers } = request.data;
  const start = startFrom({ ...layout.data, language: signers[0]?.language }, emails);
  return <RequestForm source={{ workspaceId, requestId: id }} start={start} />;
}

function FromTemplateOrClient({ source }: { source: DraftSource }): ReactNode {
  const templates = useTemplates();
  const clients = useRows('clients');
  const client = clients.data?.find(({ id }) => id === source.clientId);
  if (!templates.data) return <Loading query={templates} />;
  if (source.clientId && !client && !clients.isComplete) return <Loading query={clients} />;
  const template = templates.data.find(({ id }) => id === source.templateId);
  return <RequestForm source={source} start={startFrom(template, client && addressesOf(client))} />;
}

function SavedOrNew({ source }: { source: DraftSource }): ReactNode {
  const query = useSavedDraft(source);
  const saved = query.data;
  const [startsAgain, setStartsAgain] = useState(false);
  if (saved === undefined) return <Loading query={query} />;
  if (saved && !startsAgain) {
    return (
      <RequestForm
        key="saved"
        source={saved.source}
        start={saved}
        onStartAgain={() => setStartsAgain(true)}
      />
    );
  }
  if (source.requestId) return <FromRequest id={source.requestId} />;
  if (source.templateId ?? source.clientId) return <FromTemplateOrClient source={source} />;
  return <RequestForm source={source} start={startFrom()} />;
}

export function NewSignatureScreen({
  route,
}: ScreenProps<SignaturesParams['NewSignature']>): ReactNode {
  const { templateId, requestId, clientId } = route.params ?? {};
  const source = { workspaceId: useWorkspace().id, templateId, requestId, clientId };
  return <SavedOrNew key={source.workspaceId + draftId(source)} source={source} />;
}
