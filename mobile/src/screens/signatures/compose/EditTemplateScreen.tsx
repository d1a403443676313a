import { isApiError } from '@glassine/core/api/errors';
import { storeDocument } from '@glassine/core/signatures/documents';
import {
  layoutFrom,
  startFrom,
  templateForm,
  type RequestFormValues,
} from '@glassine/core/signatures/draft';
import { changeTemplate, type Template } from '@glassine/core/signatures/templates';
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
import { useIsWide } from '../../../theme';
import type { SignaturesParams } from '../routes';
import { LayoutBeside, LayoutChoices, LayoutStep } from './LayoutParts';
import { SignerFields } from './SignerFields';
import { useLayoutEditor } from './useLayoutEditor';

function TemplateForm({ template }: { template: Template & { workspaceId: string } }): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const account = useAccount();
  const isWide = useIsWide();
  const openTab = useOpenTab();
  const refresh = useRefreshRows();
  const workspaceOf = useWorkspaceOf();
  const [opened] = useState(template);
  // Once they have been told of someone else's change, saving again replaces it.
  const [overrules, setOverrules] = useState(false);
  const editor = useLayoutEditor(
    template.workspaceId,
    startFrom({ ...opened, title: opened.name }),
    templateForm,
  );
  const { form, fields, document: chosen = opened.document } = editor;

  const saving = useSubmit(
    async (values: RequestFormValues, seed) => {
      const workspace = workspaceOf(template);
      const document = await storeDocument(account, workspace, chosen, seed);
      const changed = {
        ...(overrules ? template : opened),
        ...layoutFrom({ ...values, document, fields }),
        name: values.title,
      };
      await changeTemplate(account, workspace, changed, seed).finally(refresh);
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
    <Page title={t('templates.edit')} footer={!isWide && footer}>
      <LayoutBeside editor={editor}>
        <FormTextField control={form.control} name="title" label={t('templates.name')} />
        <SignerFields editor={editor} asks={['role']} />
        <LayoutChoices editor={editor} />
        {isWide && footer}
      </LayoutBeside>
    </Page>
  );
}

export function EditTemplateScreen({
  route,
}: ScreenProps<SignaturesParams['EditTemplate']>): ReactNode {
  const { t } = useTranslation('signatures');
  const query = useScreenRow('templates', route.params.id, 'template');
  if (query.data) return <TemplateForm key={query.data.id} template={query.data} />;
  return (
    <Page title={t('templates.edit')}>
      <Pending query={query} />
    </Page>
  );
}
