import {
  requestForm,
  titleWith,
  withoutSeat,
  type FormContents,
  type PickedDocument,
} from '@glassine/core/signatures/draft';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { forgetDraft, type DraftSource } from '@glassine/core/signatures/savedDrafts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { toast } from '../../../components/feedback/toast';
import { FormTextField } from '../../../components/form/TextField';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Page } from '../../../components/screen/Page';
import { confirm, confirmDiscard } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { useUnsavedWork } from '../../../navigation/unsavedWork';
import { useCover } from '../../../navigation/useCover';
import { useVault } from '../../../state/accounts/useAccount';
import { useDraftSaving } from '../../../state/signatures/drafts';
import { useIsWide } from '../../../theme';
import { NameBanner } from '../../accounts/NameBanner';
import { BesideDocument } from '../BesideDocument';
import { ChosenDocument } from './ChosenDocument';
import { DocumentChooser } from './DocumentChooser';
import { FieldEditor } from './FieldEditor';
import { SignerFields } from './SignerFields';
import { useSend } from './useSend';
import { WhatFollows } from './WhatFollows';

interface Props {
  source: DraftSource;
  start: FormContents;
  /** Given when the form starts from a saved draft. */
  onStartAgain?(): void;
}

/** Shown in place of the form, with an entry of its own in a browser's history. */
function Step({ onLeave, children }: PropsWithChildren<{ onLeave(): void }>): ReactNode {
  useCover({ onBack: onLeave, onLeft: onLeave });
  return children;
}

export function RequestForm({ source, onStartAgain, ...props }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const vault = useVault();
  const isWide = useIsWide();
  const [start] = useState(props.start);
  const form = useForm({ resolver: zodResolver(requestForm), defaultValues: start.values });
  const [document, setDocument] = useState(start.document);
  const [placed, setPlaced] = useState(start.fields);
  const [step, setStep] = useState<'replacing' | 'placing' | null>(null);
  const { sending, isSent, workshop } = useSend(source.workspaceId, start.seed);

  const values = form.watch();
  const { countersign, templateName } = values;
  const fields = countersign ? placed : withoutSeat(placed, SENDER_SEAT);
  const isChanged =
    form.formState.isDirty || document !== start.document || placed !== start.fields;
  const isUnsent = (isChanged || onStartAgain !== undefined) && !isSent;
  const cannotSave = useDraftSaving(
    source,
    isUnsent && document ? { values, document, fields: placed, seed: sending.seed } : null,
  );
  const showForm = (): void => setStep(null);
  const forget = (): Promise<unknown> => forgetDraft(vault, source).catch(toast.error);
  useUnsavedWork(isUnsent, {
    onDiscard: forget,
    survivesReload: !cannotSave,
    onBack: step ? showForm : undefined,
  });

  async function choose(chosen: PickedDocument): Promise<void> {
    const kept = placed.filter(({ page }) => page < chosen.pageCount);
    const count = placed.length - kept.length;
    const agrees =
      count === 0 ||
      (await confirm({
        title: t('form.dropFields', { count }),
        message: t('form.dropFieldsDetail', { count: chosen.pageCount }),
        confirmLabel: t('form.replace'),
        destructive: true,
      }));
    showForm();
    if (!agrees) return;
    form.setValue('title', titleWith(chosen, form.getValues('title'), document));
    setDocument(chosen);
    setPlaced(kept);
    if (kept.length > 0) toast.info(t('form.fieldsKept'));
  }

  const chooser = (
    <DocumentChooser workspaceId={source.workspaceId} onChoose={(chosen) => void choose(chosen)} />
  );
  if (!document) {
    return (
      <Page title={t('form.title')}>
        {chooser}
        <WhatFollows />
      </Page>
    );
  }
  if (step === 'replacing') {
    return (
      <Step onLeave={showForm}>
        <Page title={t('form.replaceTitle')} onBack={showForm}>
          {chooser}
        </Page>
      </Step>
    );
  }
  if (step === 'placing') {
    const hidden = placed.filter((field) => !fields.includes(field));
    return (
      <Step onLeave={showForm}>
        <FieldEditor
          document={document}
          details={values}
          fields={fields}
          onChange={(shown) => setPlaced([...shown, ...hidden])}
          onDone={showForm}
        />
      </Step>
    );
  }

  const send = (byMail: boolean) => (): void =>
    void form.handleSubmit((details) => sending.submit({ ...details, document, fields, byMail }))();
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
      <BesideDocument
        document={<ChosenDocument document={document} onReplace={() => setStep('replacing')} />}
      >
        <NameBanner />
        <FormTextField control={form.control} name="title" label={t('form.name')} />
        <SignerFields
          control={form.control}
          onRemove={(seat) => setPlaced(withoutSeat(placed, seat))}
        />
        <Group>
          <SettingRow
            icon="scan-outline"
            label={t('form.place')}
            hint={fields.length === 0 ? t('form.placeHint') : undefined}
            value={fields.length > 0 ? t('fields.count', { count: fields.length }) : undefined}
            onPress={() => setStep('placing')}
          />
          <SwitchRow
            icon="create-outline"
            label={t('form.countersign')}
            value={countersign}
            onChange={(on) => form.setValue('countersign', on, { shouldDirty: true })}
          />
          <SwitchRow
            icon="copy-outline"
            label={t('templates.keep')}
            hint={t('templates.keepHint')}
            value={templateName !== null}
            onChange={(on) => form.setValue('templateName', on ? '' : null, { shouldDirty: true })}
          />
        </Group>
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
      </BesideDocument>
      {workshop}
    </Page>
  );
}
