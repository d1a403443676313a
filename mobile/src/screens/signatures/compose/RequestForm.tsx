import { requestForm, type FormContents } from '@glassine/core/signatures/draft';
import { isPrefilled } from '@glassine/core/signatures/prefill';
import { forgetDraft, type DraftSource } from '@glassine/core/signatures/savedDrafts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { FormTextField } from '../../../components/form/TextField';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Page } from '../../../components/screen/Page';
import { confirmDiscard } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { useUnsavedWork } from '../../../navigation/unsavedWork';
import { useVault } from '../../../state/accounts/useAccount';
import { useFileUnder } from '../../../state/clients/useFileUnder';
import { useDraftSaving } from '../../../state/signatures/drafts';
import { useIsWide } from '../../../theme';
import { NameBanner } from '../../accounts/NameBanner';
import { TemplateChoices } from '../TemplateChoices';
import { LanguageRow } from '../../sharing/LanguageRow';
import { DocumentChooser } from './DocumentChooser';
import { LayoutBeside, LayoutChoices, LayoutStep } from './LayoutParts';
import { PrefillFields } from './PrefillFields';
import { SignerFields } from './SignerFields';
import { useLayoutEditor } from './useLayoutEditor';
import { useSend } from './useSend';
import { WhatFollows } from './WhatFollows';

interface Props {
  source: DraftSource;
  start: FormContents;
  /** Given when the form starts from a saved draft. */
  onStartAgain?(): void;
}

export function RequestForm({ source, start, onStartAgain }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const vault = useVault();
  const isWide = useIsWide();
  const editor = useLayoutEditor(source.workspaceId, start, requestForm);
  const { form, values, document, placed, fields } = editor;
  const { sending, isSent, workshop } = useSend(source.workspaceId, start.seed);
  useFileUnder(source.workspaceId, source.clientId, sending.data);

  const { templateName } = values;
  const isUnsent = (editor.isChanged || onStartAgain !== undefined) && !isSent;
  const cannotSave = useDraftSaving(
    source,
    isUnsent && document ? { values, document, fields: placed, seed: sending.seed } : null,
  );
  const forget = (): Promise<unknown> => forgetDraft(vault, source).catch(toast.error);
  useUnsavedWork(isUnsent, {
    onDiscard: forget,
    survivesReload: !cannotSave,
    onBack: editor.leaveStep,
  });

  if (!document) {
    return (
      <Page title={t('form.title')}>
        <DocumentChooser
          workspaceId={source.workspaceId}
          onChoose={(chosen) => void editor.choose(chosen)}
        />
        {source.clientId ? <TemplateChoices /> : null}
        <WhatFollows />
      </Page>
    );
  }
  if (editor.step) return <LayoutStep editor={editor} />;

  const send = (byMail: boolean) => (): void =>
    void form.handleSubmit(
      (details) =>
        isPrefilled(fields, details.prefill) &&
        sending.submit({ ...details, document, fields, byMail }),
    )();
  const footer = [true, false].map((byMail) => (
    <Button
      key={String(byMail)}
      label={t(byMail ? 'form.send' : 'form.otherWays')}
      variant={byMail ? 'primary' : 'plain'}
      disabled={sending.isPending}
      busy={sending.isPending && sending.variables?.byMail === byMail}
      onPress={send(byMail)}
    />
  ));

  return (
    <Page title={t('form.title')} footer={!isWide && footer}>
      {onStartAgain && (
        <Banner
          icon="time-outline"
          message={t('drafts.restored')}
          action={{
            label: t('drafts.startAgain'),
            onPress: async () => (await confirmDiscard()) && forget().then(onStartAgain),
          }}
        />
      )}
      {cannotSave && <Banner tone="warning" icon="warning-outline" message={t('drafts.unsaved')} />}
      <LayoutBeside editor={editor}>
        <NameBanner />
        <FormTextField control={form.control} name="title" label={t('form.name')} />
        <PrefillFields editor={editor} />
        <SignerFields
          editor={editor}
          asks={templateName === null ? ['email'] : ['email', 'role']}
        />
        <LayoutChoices editor={editor}>
          <LanguageRow
            value={values.language}
            onChange={(language) => form.setValue('language', language, { shouldDirty: true })}
          />
          <SwitchRow
            icon="copy-outline"
            label={t('templates.keep')}
            hint={t('templates.keepHint')}
            value={templateName !== null}
            onChange={(on) => form.setValue('templateName', on ? '' : null, { shouldDirty: true })}
          />
        </LayoutChoices>
        {templateName !== null && (
          <FormTextField
            control={form.control}
            name="templateName"
            autoFocus={start.values.templateName === null}
            label={t('templates.name')}
            placeholder={t('templates.nameExample')}
            hint={t('templates.nameHint')}
          />
        )}
        {isWide && <Stack gap="xxs">{footer}</Stack>}
      </LayoutBeside>
      {workshop}
    </Page>
  );
}
