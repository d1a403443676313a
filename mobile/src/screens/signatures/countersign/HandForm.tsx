import { makeHand, signerName } from '@glassine/core/signatures/handwriting/hand';
import type { Point } from '@glassine/core/signatures/handwriting/ink';
import { inkFromStrokes } from '@glassine/core/signatures/handwriting/strokes';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../../components/controls/Button';
import { Segments } from '../../../components/controls/Segments';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { FieldNote } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { useProfile } from '../../../state/accounts/useProfile';
import { useSaveHand } from '../../../state/signatures/savedHand';
import { useLetterer } from '../pdf/useLetterer';
import { SignaturePad } from './SignaturePad';

const METHODS = ['draw', 'type'] as const;
const resolver = zodResolver(z.object({ name: signerName }));

interface Props {
  name: string | undefined;
  strokes: Point[][];
  onStrokes: Dispatch<SetStateAction<Point[][]>>;
  onSaved(): void;
}

/** Makes the signature that this person countersigns with, and saves it. */
export function HandForm({ name, strokes, onStrokes, onSaved }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'countersign' });
  const { displayName } = useProfile();
  const saveHand = useSaveHand();
  const { letter, workshop } = useLetterer();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver,
    defaultValues: { name: name ?? displayName },
  });
  const [method, setMethod] = useState<(typeof METHODS)[number]>('draw');

  const save = handleSubmit(async (typed) => {
    const drawn = method === 'draw' ? inkFromStrokes(strokes) : undefined;
    if (drawn === null) return setError('root', { message: t('nothingDrawn') });
    await makeHand(letter, { ...typed, drawn })
      .then(saveHand)
      .then(onSaved, (error: unknown) => setError('root', { message: errorMessage(error) }));
  });

  return (
    <>
      <FormTextField control={control} name="name" label={t('name')} autoComplete="name" />
      <Segments
        label={t('method')}
        options={METHODS.map((value) => ({ value, label: t(value) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'draw' && <SignaturePad strokes={strokes} onChange={onStrokes} />}
      <FieldNote
        hint={t(method === 'draw' ? 'saveHint' : 'typed')}
        error={formState.errors.root?.message}
      />
      <Button label={t('save')} busy={formState.isSubmitting} onPress={() => void save()} />
      {workshop}
    </>
  );
}
