import type { AwaitedCode } from '@glassine/core/rules/awaitedCode';
import { useState, type ReactNode } from 'react';
import { useEarlierCode, useRememberCode } from '../../../state/accounts/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WelcomeStep } from './WelcomeStep';

function Steps({ earlier }: { earlier: AwaitedCode | null }): ReactNode {
  const rememberCode = useRememberCode();
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>(earlier ? 'code' : 'welcome');
  const [awaited, setAwaited] = useState<AwaitedCode>(earlier ?? { email: '' });

  function awaitCode(next: AwaitedCode): void {
    rememberCode(next);
    setAwaited(next);
    setStep('code');
  }

  function leaveCode(): void {
    rememberCode(null);
    setStep(awaited.linkToken ? 'welcome' : 'email');
  }

  switch (step) {
    case 'welcome':
      return <WelcomeStep onEmail={() => setStep('email')} onCodeNeeded={awaitCode} />;
    case 'email':
      return (
        <EmailStep
          initialEmail={awaited.email}
          onSent={awaitCode}
          onBack={() => setStep('welcome')}
        />
      );
    case 'code':
      return <CodeStep awaited={awaited} onBack={leaveCode} />;
  }
}

export function SignInSteps(): ReactNode {
  const earlier = useEarlierCode();
  return earlier !== undefined && <Steps earlier={earlier} />;
}
