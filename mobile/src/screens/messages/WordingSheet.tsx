import { plainLine } from '@glassine/core/api/contracts/fields';
import {
  isSameWording,
  standardWording,
  wording as wordingRules,
  type Wording,
  type WordingName,
} from '@glassine/core/messages/wordings';
import { LANGUAGE_NAMES } from '@glassine/core/rules/languages';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { errorMessage } from '../../components/feedback/errorMessage';
import { FieldNote } from '../../components/form/Field';
import { FormTextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { SettingRow } from '../../components/rows/SettingRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { joinFacts } from '../../locales/format';

const schema = wordingRules.extend({ clientName: plainLine(120), isSaved: z.boolean() });
type Values = z.infer<typeof schema>;

interface Props {
  name: WordingName;
  wording: Wording;
  clientName?: string;
  /** For one message, which is saved as the wording only if the owner asks. */
  onUse?(wording: Wording, choices: Omit<Values, keyof Wording>): void;
  /** Left out for an editor. */
  onSave?(wording: Wording): Promise<void>;
  onClosed(): void;
}

export function WordingSheet({
  name,
  wording,
  clientName = '',
  onUse,
  onSave,
  onClosed,
}: Props): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const closing = useClosing(onClosed);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { subject: wording.subject, body: wording.body, clientName, isSaved: !onUse },
  });
  const typed = watch();
  const standard = standardWording(name);
  const { isDirty } = formState;

  const saving = useSubmit(async ({ subject, body, ...choices }: Values) => {
    if (choices.isSaved) await onSave?.({ subject, body });
    if (isDirty) onUse?.({ subject, body }, choices);
    closing.onClose();
  });

  function restoreStandard(): void {
    setValue('subject', standard.subject, { shouldDirty: true, shouldValidate: true });
    setValue('body', standard.body, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      {...closing}
      title={t('wording.title')}
      subtitle={joinFacts(t(`kinds.${name.kind}`), LANGUAGE_NAMES[name.language])}
      dirty={isDirty && closing.visible}
      footer={
        <>
          {saving.error && <FieldNote error={errorMessage(saving.error)} />}
          <Button
            label={t(onUse ? 'common:done' : 'common:save')}
            busy={saving.isPending}
            onPress={handleSubmit(saving.submit)}
          />
        </>
      }
    >
      {onUse && (
        <FormTextField
          control={control}
          name="clientName"
          label={t('wording.clientName')}
          autoCapitalize="words"
        />
      )}
      <FormTextField control={control} name="subject" label={t('wording.subject')} />
      <FormTextField
        multiline
        numberOfLines={9}
        control={control}
        name="body"
        label={t('wording.body')}
        hint={t('wording.blanks')}
      />
      <Group>
        {onUse && onSave && (
          <SwitchRow
            label={t('wording.keep')}
            value={typed.isSaved}
            onChange={(isSaved) => setValue('isSaved', isSaved, { shouldDirty: true })}
          />
        )}
        {!isSameWording(typed, standard) && (
          <SettingRow
            icon="arrow-undo-outline"
            label={t('wording.standard')}
            trailing={null}
            onPress={restoreStandard}
          />
        )}
      </Group>
    </Sheet>
  );
}
