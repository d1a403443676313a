import { isPrompt } from '@glassine/core/accounts/keyStore';
import { useState, type ReactNode } from 'react';
import { useSessionState } from '../../../state/accounts/useSession';
import { RecoveryStep } from './RecoveryStep';
import { StartOverStep } from './StartOverStep';
import { UnlockStep } from './UnlockStep';

export function LockedSteps(): ReactNode {
  const { guard } = useSessionState();
  const [step, setStep] = useState<'prompt' | 'phrase' | 'lost'>('prompt');
  const [phrase, setPhrase] = useState('');

  if (step === 'lost') return <StartOverStep onBack={() => setStep('phrase')} />;
  if (step === 'prompt' && isPrompt(guard)) {
    return <UnlockStep prompt={guard} onUsePhrase={() => setStep('phrase')} />;
  }
  return (
    <RecoveryStep
      phrase={phrase}
      onChange={setPhrase}
      onLost={() => setStep('lost')}
      onBack={isPrompt(guard) ? () => setStep('prompt') : undefined}
    />
  );
}
