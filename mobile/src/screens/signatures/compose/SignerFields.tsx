import { withoutSeat, withSeatsSwapped } from '@glassine/core/signatures/draft';
import { MAX_SIGNERS } from '@glassine/core/rules/signatureLimits';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { TextButton } from '../../../components/controls/TextButton';
import { FieldNote } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import type { LayoutEditor } from './useLayoutEditor';

interface Props {
  editor: LayoutEditor;
  /** A template has roles and no addresses. */
  asks: ('email' | 'role')[];
}

const ADDRESS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

export function SignerFields({ editor, asks }: Props): ReactNode {
  const { t } = useTranslation('signatures', { keyPrefix: 'form' });
  const {
    form: { control },
    values,
    placed,
    setPlaced,
  } = editor;
  const { fields: signers, append, remove, swap } = useFieldArray({ control, name: 'signers' });
  const isAlone = signers.length === 1;

  function removeSigner(seat: number): void {
    remove(seat);
    setPlaced(withoutSeat(placed, seat));
  }

  function moveUp(seat: number): void {
    swap(seat, seat - 1);
    setPlaced(withSeatsSwapped(placed, seat, seat - 1));
  }

  function labelOf(asked: 'email' | 'role', seat: number): string {
    const role = values.signers[seat]?.role?.trim();
    if (asked === 'email' && role && !asks.includes('role')) return t('emailOfRole', { role });
    return isAlone ? t(asked) : t(`${asked}Of`, { number: seat + 1 });
  }

  const controlsOf = (seat: number): ReactNode => (
    <>
      {values.inOrder && seat > 0 && (
        <IconButton
          icon="arrow-up"
          label={t('moveUp', { number: seat + 1 })}
          onPress={() => moveUp(seat)}
        />
      )}
      <IconButton
        icon="close"
        label={t('removeSigner', { number: seat + 1 })}
        onPress={() => removeSigner(seat)}
      />
    </>
  );

  return (
    <Stack>
      {signers.flatMap(({ id }, seat) =>
        asks.map((asked, place) => (
          <FormTextField
            key={id + asked}
            control={control}
            name={`signers.${seat}.${asked}`}
            label={labelOf(asked, seat)}
            placeholder={t(`${asked}Example`)}
            autoComplete="off"
            {...(asked === 'email' && ADDRESS)}
            trailing={!isAlone && place === 0 && controlsOf(seat)}
          />
        )),
      )}
      <Stack row>
        <Stack grow>
          <FieldNote hint={t(asks.includes('email') ? 'emailHint' : 'roleHint')} />
        </Stack>
        {signers.length < MAX_SIGNERS && (
          <TextButton
            small
            label={t('addSigner')}
            onPress={() => append({ email: '', role: '' })}
          />
        )}
      </Stack>
    </Stack>
  );
}
