import { isApiError } from '@glassine/core/api/errors';
import { storeDocument } from '@glassine/core/signatures/documents';
import {
  layoutFrom,
  startFrom,
  startFromPdf,
  templateForm,
  type FormContents,
  type RequestFormValues,
} from '@glassine/core/signatures/draft';
import { changeTemplate, saveTemplate, type Template } from '@glassine/core/signatures/templates';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Pending } from '../../../components/feedback/Pending';
import { toast } from '../../../components/feedback/toast';
import { FormTextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { Page } from '../../../components/screen/Page';
import type { ScreenProps } from '../../../navigation/types';
import { useUnsavedWork } from '../../../navigation/unsavedWork';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import { useAccount } from '../../../state/accounts/useAccount';
import { useWorkspaceOf } from '../../../state/signatures/requests';
import { useRefreshRows, useScreenRow } from '../../../state/workspaces/useRows';
import { useWorkspace } from '../../../state/workspaces/useWorkspace';
import { useIsWide } from '../../../theme';
import type { SignaturesParams } from '../routes';
import { DocumentChooser } from './DocumentChooser';
import { LayoutBeside, LayoutChoices, LayoutStep } from './LayoutParts';
import { SignerFields } from './SignerFields';
import { useLayoutEditor } from './useLayoutEditor';

interface Props {
  workspaceId: string;
  start: FormContents;
  /** The one that is being edited, as it is now. */
  template?: Template;
}

function TemplateForm({ workspaceId, start, template }: Props): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const account = useAccount();
  const isWide = useIsWide();
  const openTab = useOpenTab();
  const refresh = useRefreshRows();
  const workspaceOf = useWorkspaceOf();
  const [opened] = useState(template);
  // Once they have been told of someone else's change, saving again replaces it.
  const [overrules, setOverrules] = useState(false);
  const editor = useLayoutEditor(workspaceId, start, templateForm);
  const { form, fields, document: chosen } = editor;

  const saving = useSubmit(
    async (values: RequestFormValues, seed) => {
      if (!chosen) return false;
      const workspace = workspaceOf({ workspaceId });
      const document = await storeDocument(account, workspace, chosen, seed);
      const [layout, name] = [layoutFrom({ ...values, document, fields }), values.title];
      const replaced = overrules ? template : opened;
      const stored = replaced
        ? changeTemplate(account, workspace, { ...replaced, ...layout, name }, seed)
        : saveTemplate(account, workspace, layout, name, seed);
      await stored.finally(refresh);
      return true;
    },
    {
      onError(error) {
        if (isApiError(error, 'template_changed')) setOverrules(true);
        toast.error(error);
      },
    },
  );
  const isSaved = saving.data === true;
  useUnsavedWork(editor.isChanged && !isSaved, { onBack: editor.leaveStep });
  // In an effect, so that the form has stopped guarding its work by then.
  useEffect(() => {
    if (isSaved) openTab('Clients', { segment: 'signatures' });
  }, [isSaved, openTab]);

  if (editor.step) return <LayoutStep editor={editor} />;

  const footer = (
    <Button
      label={t('common:save')}
      busy={saving.isPending}
      onPress={() => void form.handleSubmit(saving.submit)()}
    />
  );
  return (
    <Page title={t(template ? 'templates.edit' : 'list.newTemplate')} footer={!isWide && footer}>
      <LayoutBeside editor={editor}>
        <FormTextField control={form.control} name="title" label={t('templates.name')} />
        <SignerFields editor={editor} asks={['role']} />
        <LayoutChoices editor={editor} />
        {isWide && footer}
      </LayoutBeside>
    </Page>
  );
}

function NewTemplate(): ReactNode {
  const { t } = useTranslation('signatures');
  const workspaceId = useWorkspace().id;
  const [begun, begin] = useState<Props>();
  if (begun) return <TemplateForm {...begun} />;
  return (
    <Page title={t('list.newTemplate')}>
      <DocumentChooser
        workspaceId={workspaceId}
        onChoose={(document) => begin({ workspaceId, start: startFromPdf(document) })}
      />
    </Page>
  );
}

function KeptTemplate({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('signatures');
  const query = useScreenRow('templates', id, 'template');
  const template = query.data;
  if (template) {
    const start = startFrom({ ...template, title: template.name });
    return <TemplateForm workspaceId={template.workspaceId} start={start} template={template} />;
  }
  return (
    <Page title={t('templates.edit')}>
      <Pending query={query} />
    </Page>
  );
}

export function EditTemplateScreen({
  route,
}: ScreenProps<SignaturesParams['EditTemplate']>): ReactNode {
  const id = route.params?.id;
  return id ? <KeptTemplate key={id} id={id} /> : <NewTemplate />;
}
