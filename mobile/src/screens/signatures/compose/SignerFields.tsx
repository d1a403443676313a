import type { RequestFormValues } from '@glassine/core/signatures/draft';
import { MAX_SIGNERS } from '@glassine/core/rules/signatureLimits';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { TextButton } from '../../../components/controls/TextButton';
import { FieldNote } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';

interface Props {
  control: Control<RequestFormValues>;
  onRemove(seat: number): void;
}

export function SignerFields({ control, onRemove }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'form' });
  const { fields: signers, append, remove } = useFieldArray({ control, name: 'signers' });
  const isAlone = signers.length === 1;

  function removeSigner(seat: number): void {
    remove(seat);
    onRemove(seat);
  }

  return (
    <Stack>
      <Stack>
        {signers.map(({ id }, seat) => (
          <FormTextField
            key={id}
            control={control}
            name={`signers.${seat}.email`}
            label={isAlone ? t('email') : t('emailOf', { number: seat + 1 })}
            placeholder={t('emailExample')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            trailing={
              !isAlone && (
                <IconButton
                  icon="close"
                  label={t('removeSigner', { number: seat + 1 })}
                  onPress={() => removeSigner(seat)}
                />
              )
            }
          />
        ))}
      </Stack>
      <Stack row>
        <Stack grow>
          <FieldNote hint={t('emailHint')} />
        </Stack>
        {signers.length < MAX_SIGNERS && (
          <TextButton small label={t('addSigner')} onPress={() => append({ email: '' })} />
        )}
      </Stack>
    </Stack>
  );
}
