import type { Api } from '@glassine/core/api/transport/client';
import { verifyVisitorCode, type VisitorProfile } from '@glassine/core/api/contracts/visitors';
import { CODE_LENGTH } from '@glassine/core/rules/codeLength';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { noteGatePassed } from '../activity/watchForOpen';
import { Button } from '../kit/Button';
import { CodeInput } from '../kit/CodeInput';
import { Form } from '../kit/Form';
import { toast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { common } from '#words/common';
import { link } from '#words/link';
import { mailCode, stopAwaitingCode } from './awaitedCode';

const text = link.code;

interface Props {
  api: Api;
  /** A code has just been mailed to this address. */
  email: string;
  onProved: (visitor: VisitorProfile) => Promise<void> | void;
  onBack: () => void;
}

export function CodeCheck({ api, email, onProved, onBack }: Props): JSX.Element {
  const [typed, setTyped] = useState('');
  const verify = useAction(async (code: string): Promise<void> => {
    resend.clearError();
    const visitor = await api.call(verifyVisitorCode, {
      body: { email, code, formId: verify.formId },
    });
    stopAwaitingCode();
    noteGatePassed();
    await onProved(visitor);
  });
  const resend = useAction(async (): Promise<void> => {
    verify.clearError();
    await mailCode(api, email, resend.formId);
    setTyped('');
    toast(text.resent);
  });

  function changeAddress(): void {
    stopAwaitingCode();
    onBack();
  }

  return (
    <Form onSubmit={() => verify.run(typed)}>
      <CodeInput
        label={text.label}
        hint={text.sentTo(email)}
        value={typed}
        onValue={setTyped}
        onComplete={verify.run}
        error={verify.error ?? resend.error}
        autofocus
      />
      <Button wide type="submit" busy={verify.busy} disabled={typed.length < CODE_LENGTH}>
        {common.continue}
      </Button>
      <div class="cluster">
        <Button variant="plain" busy={resend.busy} onClick={() => resend.run()}>
          {text.resend}
        </Button>
        <Button variant="plain" onClick={changeAddress}>
          {text.changeAddress}
        </Button>
      </div>
    </Form>
  );
}
