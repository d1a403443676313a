import type { Api } from '@glassine/core/api/transport/client';
import { email as emailRule } from '@glassine/core/api/contracts/miniFields';
import type { VisitorProfile } from '@glassine/core/api/contracts/visitors';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { useAction } from '../kit/useAction';
import { link } from '#words/link';
import { addressAwaitingCode, mailCode } from './awaitedCode';
import { CodeCheck } from './CodeCheck';

interface Props {
  api: Api;
  onProved: (visitor: VisitorProfile) => Promise<void> | void;
}

/** Asks for an address, mails it a code and takes that code. */
export function EmailCheck(props: Props): JSX.Element {
  const [sentTo, setSentTo] = useState(addressAwaitingCode);
  const [typed, setTyped] = useState(sentTo ?? '');
  const send = useAction(async (): Promise<void> => {
    const email = emailRule.parse(typed);
    await mailCode(props.api, email, send.formId);
    setSentTo(email);
  });

  if (sentTo) return <CodeCheck {...props} email={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <Form onSubmit={send.run}>
      <Field
        label={link.email.label}
        value={typed}
        onValue={setTyped}
        error={send.error}
        autofocus
        inputMode="email"
        autocomplete="email"
        autocapitalize="none"
        spellcheck={false}
      />
      <Button wide type="submit" busy={send.busy}>
        {link.email.submit}
      </Button>
    </Form>
  );
}
