import { enterPasscode, passcode as passcodeRule } from '@glassine/core/api/contracts/visitors';
import { lockClosedOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { noteGatePassed } from '../activity/watchForOpen';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { useAction } from '../kit/useAction';
import { link } from '#words/link';
import { GatePage } from './GatePage';
import type { Visit } from './visit';

const text = link.passcode;

export function PasscodeGate({ visit }: { visit: Visit }): JSX.Element {
  const [typed, setTyped] = useState('');
  const open = useAction(async () => {
    await visit.api.call(enterPasscode, { body: { passcode: passcodeRule.parse(typed) } });
    noteGatePassed();
    await visit.reopen();
  });

  return (
    <GatePage icon={lockClosedOutline} title={text.title} body={text.body}>
      <Form onSubmit={open.run}>
        <Field
          label={text.label}
          value={typed}
          onValue={setTyped}
          error={open.error}
          autofocus
          autocomplete="off"
          autocapitalize="none"
          spellcheck={false}
          enterkeyhint="go"
        />
        <Button wide type="submit" busy={open.busy}>
          {text.submit}
        </Button>
      </Form>
    </GatePage>
  );
}
