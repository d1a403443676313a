import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import {
  titleWith,
  withoutSeat,
  type DraftDocument,
  type FormContents,
  type PickedDocument,
  type RequestFormValues,
} from '@glassine/core/signatures/draft';
import type { Field } from '@glassine/core/signatures/formats/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { toast } from '../../../components/feedback/toast';
import { confirm } from '../../../components/sheet/ask';

type Step = 'replacing' | 'placing' | null;

export interface LayoutEditor {
  workspaceId: string;
  form: UseFormReturn<RequestFormValues>;
  values: RequestFormValues;
  document: DraftDocument | undefined;
  /** With the sender's own, even while they are not signing. */
  placed: Field[];
  setPlaced(fields: Field[]): void;
  /** Those that count now. */
  fields: Field[];
  isChanged: boolean;
  /** What is shown in place of the form. */
  step: Step;
  setStep(step: Step): void;
  /** Undefined while the form itself is shown. */
  leaveStep: (() => void) | undefined;
  choose(document: PickedDocument): Promise<void>;
}

/** A document with its signers and fields, as a request, a template and signing in person edit it. */
export function useLayoutEditor(
  workspaceId: string,
  contents: FormContents,
  schema: ZodType<RequestFormValues, RequestFormValues>,
): LayoutEditor {
  const { t } = useTranslation('signatures', { keyPrefix: 'form' });
  const [start] = useState(contents);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: start.values });
  const [document, setDocument] = useState(start.document);
  const [placed, setPlaced] = useState(start.fields);
  const [step, setStep] = useState<Step>(null);
  const values = form.watch();

  async function choose(chosen: PickedDocument): Promise<void> {
    // What the old PDF's boxes held may be another client's details.
    const kept = placed
      .filter(({ page }) => page < chosen.pageCount)
      .map((field) => ({ ...field, initial: undefined }));
    const count = placed.length - kept.length;
    const agrees =
      count === 0 ||
      (await confirm({
        title: t('dropFields', { count }),
        message: t('dropFieldsDetail', { count: chosen.pageCount }),
        confirmLabel: t('replace'),
        destructive: true,
      }));
    setStep(null);
    if (!agrees) return;
    form.setValue('title', titleWith(chosen, form.getValues('title'), document));
    setDocument(chosen);
    setPlaced(kept);
    if (kept.length > 0) toast.info(t('fieldsKept'));
  }

  return {
    workspaceId,
    form,
    values,
    document,
    placed,
    setPlaced,
    fields: values.countersign ? placed : withoutSeat(placed, SENDER_SEAT),
    isChanged: form.formState.isDirty || document !== start.document || placed !== start.fields,
    step,
    setStep,
    leaveStep: step ? () => setStep(null) : undefined,
    choose,
  };
}
