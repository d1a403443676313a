import { isApiError, isTemporary } from '@glassine/core/api/errors';
import type { AwaitedCode } from '@glassine/core/rules/awaitedCode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { errorMessage } from '../../../components/feedback/errorMessage';
import { toast } from '../../../components/feedback/toast';
import { CodeInput } from '../../../components/form/CodeInput';
import { useSubmit } from '../../../components/form/useSubmit';
import { useRememberCode, useSendCode, useVerifyCode } from '../../../state/accounts/useSignIn';
import { GateStep } from '../GateStep';

const mayRetry = (error: unknown): boolean =>
  isTemporary(error) && !isApiError(error, 'code_locked');

export function CodeStep({ awaited, onBack }: { awaited: AwaitedCode; onBack(): void }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const [code, setCode] = useState('');
  const rememberCode = useRememberCode();
  const verify = useSubmit(useVerifyCode(awaited), {
    onError: (error) => mayRetry(error) || setCode(''),
  });
  const sendCode = useSubmit(useSendCode(), {
    resetOnSuccess: true,
    onSuccess() {
      rememberCode(awaited);
      toast.success(t('code.resent'));
    },
    onError: toast.error,
  });

  function resend(): void {
    verify.reset();
    setCode('');
    void sendCode.submit(awaited.email);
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
        onComplete={verify.submit}
        hint={verify.isPending ? t('code.checking') : undefined}
        error={verify.error ? errorMessage(verify.error) : undefined}
      />
      {mayRetry(verify.error) && code === verify.variables && (
        <Button label={t('common:tryAgain')} onPress={() => verify.submit(code)} />
      )}
      <Button variant="plain" label={t('code.resend')} busy={sendCode.isPending} onPress={resend} />
    </GateStep>
  );
}
