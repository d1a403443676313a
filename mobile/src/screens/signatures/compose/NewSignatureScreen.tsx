import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../../components/feedback/Pending';
import { Page } from '../../../components/screen/Page';
import type { ScreenProps } from '../../../navigation/types';
import { useSignatureRequest } from '../../../state/signatures/requests';
import { useLayout, useTemplates } from '../../../state/signatures/templates';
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
  return (
    <RequestForm
      workspaceId={request.data.workspaceId}
      layout={layout.data}
      emails={request.data.emails}
    />
  );
}

function FromTemplate({ id, workspaceId }: { id: string; workspaceId: string }): ReactNode {
  const templates = useTemplates();
  if (!templates.data) return <Loading query={templates} />;
  return (
    <RequestForm
      workspaceId={workspaceId}
      layout={templates.data.find((template) => template.id === id)}
    />
  );
}

export function NewSignatureScreen({
  route,
}: ScreenProps<SignaturesParams['NewSignature']>): ReactNode {
  const { templateId, requestId } = route.params ?? {};
  const { id: workspaceId } = useWorkspace();
  if (requestId) return <FromRequest id={requestId} />;
  if (templateId)
    return <FromTemplate key={workspaceId} id={templateId} workspaceId={workspaceId} />;
  return <RequestForm workspaceId={workspaceId} />;
}
