import {
  draftDetails,
  titleFrom,
  withoutSeat,
  type DraftDetails,
  type DraftDocument,
} from '@glassine/core/signatures/draft';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import type { Layout } from '@glassine/core/signatures/formats/sealed';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { FormTextField } from '../../../components/form/TextField';
import { SettingRow } from '../../../components/rows/SettingRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Page } from '../../../components/screen/Page';
import { confirmDiscard } from '../../../components/sheet/ask';
import { Stack } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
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
  workspaceId: string;
  layout?: Layout;
  emails?: string[];
}

const detailsFrom = ({ layout, emails }: Props): DraftDetails => ({
  title: layout?.title ?? '',
  countersign: layout?.countersign ?? false,
  signers: Array.from({ length: layout?.signerCount ?? 1 }, (_, seat) => ({
    email: emails?.[seat] ?? '',
  })),
});

export function RequestForm(props: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const { layout, workspaceId } = props;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const form = useForm({ resolver: zodResolver(draftDetails), defaultValues: detailsFrom(props) });
  const [document, setDocument] = useState<DraftDocument | undefined>(layout?.document);
  const [placed, setPlaced] = useState(layout?.fields ?? []);
  const [asTemplate, setAsTemplate] = useState(false);
  const [isPlacing, setPlacing] = useState(false);
  const { sending, workshop } = useSend(workspaceId);

  const countersign = form.watch('countersign');
  const fields = countersign ? placed : withoutSeat(placed, SENDER_SEAT);
  const isChanged =
    form.formState.isDirty ||
    document !== layout?.document ||
    (layout !== undefined && placed !== layout.fields);

  usePreventRemove(isPlacing || (isChanged && !sending.isSuccess), ({ data }) => {
    if (isPlacing) setPlacing(false);
    else void confirmDiscard().then((discards) => discards && navigation.dispatch(data.action));
  });

  function choose(chosen: DraftDocument): void {
    setDocument(chosen);
    setPlaced(placed.filter(({ page }) => page < chosen.pageCount));
    if (!form.getFieldState('title').isTouched) form.setValue('title', titleFrom(chosen.name));
  }

  if (!document) {
    return (
      <Page title={t('form.title')}>
        <DocumentChooser workspaceId={workspaceId} onChoose={choose} />
        <WhatFollows />
      </Page>
    );
  }
  if (isPlacing) {
    return (
      <FieldEditor
        document={document}
        details={form.getValues()}
        fields={fields}
        onChange={setPlaced}
        onDone={() => setPlacing(false)}
      />
    );
  }

  const send = (byMail: boolean) => (): void =>
    void form.handleSubmit((details) =>
      sending.mutate({ ...details, document, fields, asTemplate, byMail }),
    )();
  const footer = [true, false].map((byMail) => (
    <Button
      key={String(byMail)}
      label={t(byMail ? 'form.send' : 'form.otherWays')}
      variant={byMail ? 'primary' : 'plain'}
      disabled={sending.isPending}
      busy={sending.isPending && sending.variables.byMail === byMail}
      onPress={send(byMail)}
    />
  ));

  return (
    <Page title={t('form.title')} footer={!isWide && footer}>
      <BesideDocument
        document={<ChosenDocument document={document} onReplace={() => setDocument(undefined)} />}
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
            onPress={() => setPlacing(true)}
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
            value={asTemplate}
            onChange={setAsTemplate}
          />
        </Group>
        {isWide && <Stack gap="xxs">{footer}</Stack>}
      </BesideDocument>
      {workshop}
    </Page>
  );
}
