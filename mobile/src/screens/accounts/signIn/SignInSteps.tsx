import { useState, type ReactNode } from 'react';
import type { AwaitedCode } from '../../../state/accounts/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WelcomeStep } from './WelcomeStep';

export function SignInSteps(): ReactNode {
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>('welcome');
  const [awaited, setAwaited] = useState<AwaitedCode>({ email: '' });

  function awaitCode(next: AwaitedCode): void {
    setAwaited(next);
    setStep('code');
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
      return (
        <CodeStep
          awaited={awaited}
          onBack={() => setStep(awaited.linkToken ? 'welcome' : 'email')}
        />
      );
  }
}
