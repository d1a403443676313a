import { isApiError, isTemporary } from '@glassine/core/api/errors';
import type { AwaitedCode } from '@glassine/core/rules/awaitedCode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { toast } from '../../../components/feedback/toast';
import { CodeInput } from '../../../components/form/CodeInput';
import { useRememberCode, useSendCode, useVerifyCode } from '../../../state/accounts/useSignIn';
import { GateStep } from '../GateStep';

const mayRetry = (error: unknown): boolean =>
  isTemporary(error) && !isApiError(error, 'code_locked');

export function CodeStep({ awaited, onBack }: { awaited: AwaitedCode; onBack(): void }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const [code, setCode] = useState('');
  const rememberCode = useRememberCode();
  const verify = useVerifyCode(awaited);
  const sendCode = useSendCode();

  function check(typed: string): void {
    verify.mutate(typed, { onError: (error) => setCode(mayRetry(error) ? typed : '') });
  }

  function resend(): void {
    verify.reset();
    setCode('');
    sendCode.mutate(awaited.email, {
      onSuccess() {
        rememberCode(awaited);
        toast.success(t('code.resent'));
      },
      onError: (error) => toast.error(error),
    });
  }

  return (
    <GateStep
      title={t('code.title')}
      message={t('code.message', { email: awaited.email })}
      onBack={onBack}
    >
      <CodeInput
        label={t('code.label')}
        value={code}
        onChange={setCode}
        onComplete={check}
        hint={verify.isPending ? t('code.checking') : undefined}
        error={verify.error ? errorMessage(verify.error) : undefined}
      />
      {mayRetry(verify.error) && code === verify.variables && (
        <Button label={t('common:tryAgain')} onPress={() => check(code)} />
      )}
      <Button variant="plain" label={t('code.resend')} busy={sendCode.isPending} onPress={resend} />
    </GateStep>
  );
}
