import { startEmailSignIn } from '@glassine/core/api/contracts/accounts';
import type { AwaitedCode } from '@glassine/core/rules/awaitedCode';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { FormTextField } from '../../../components/form/TextField';
import { useSubmit } from '../../../components/form/useSubmit';
import { useSendCode } from '../../../state/accounts/useSignIn';
import { emailInput } from '../emailInput';
import { GateStep } from '../GateStep';

interface Props {
  initialEmail: string;
  onSent(awaited: AwaitedCode): void;
  onBack(): void;
}

export function EmailStep({ initialEmail, onSent, onBack }: Props): ReactNode {
  const { t } = useTranslation('accounts');
  const sendCode = useSubmit(useSendCode(), { onSuccess: (_, email) => onSent({ email }) });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(startEmailSignIn.body),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => sendCode.submit(email));

  return (
    <GateStep title={t('email.title')} message={t('email.message')} onBack={onBack}>
      <FormTextField
        {...emailInput}
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        error={sendCode.error ? errorMessage(sendCode.error) : undefined}
        autoFocus
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('email.send')} busy={sendCode.isPending} onPress={submit} />
    </GateStep>
  );
}
