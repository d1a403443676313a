import { email as emailRule } from '@glassine/core/api/contracts/fields';
import { visitorLabel, type VisitorProfile } from '@glassine/core/api/contracts/visitors';
import { may } from '@glassine/core/rules/linkRights';
import { checkmarkCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { addressAwaitingCode, mailCode, stopAwaitingCode } from '../link/awaitedCode';
import { CodeCheck } from '../link/CodeCheck';
import { useLink } from '../link/useLink';
import { identity as copy } from '../locales/en/activityDialogs';
import { knownName, nameQuestion, visitor } from './identity';
import { reloadPicks } from './picks';

function close(): void {
  stopAwaitingCode();
  nameQuestion.value?.('');
  nameQuestion.value = null;
}

async function becomeVisitor(proved: VisitorProfile): Promise<void> {
  visitor.value = proved;
  await reloadPicks();
  close();
  toast(copy.confirmed(proved.email ?? ''));
}

export function NameDialog(): JSX.Element {
  const { api, rights } = useLink();
  const { title, body } = may(rights, 'sharedComments') ? copy.shared : copy;
  const [name, setName] = useState(knownName);
  const [nameError, setNameError] = useState<string>();
  const [typedEmail, setTypedEmail] = useState('');
  const [codeSentTo, setCodeSentTo] = useState(addressAwaitingCode);

  const save = useAction(async (): Promise<void> => {
    const label = visitorLabel.safeParse(name);
    setNameError(label.error?.issues[0]?.message);
    if (!label.success) return;
    nameQuestion.value?.(label.data);
    if (!typedEmail.trim()) return close();
    const email = emailRule.parse(typedEmail);
    await mailCode(api, email, save.formId);
    setCodeSentTo(email);
  });

  if (codeSentTo) {
    return (
      <Dialog guarded title={copy.codeTitle} onClose={close}>
        <CodeCheck
          api={api}
          email={codeSentTo}
          onProved={becomeVisitor}
          onBack={() => setCodeSentTo(null)}
        />
      </Dialog>
    );
  }
  return (
    <Dialog guarded title={title} description={body} onClose={close}>
      <Form onSubmit={save.run}>
        <Field
          label={copy.name}
          value={name}
          onValue={setName}
          error={nameError}
          autofocus
          autocomplete="name"
        />
        {visitor.value.email ? (
          <Notice tone="success" icon={checkmarkCircleOutline}>
            {copy.confirmed(visitor.value.email)}
          </Notice>
        ) : (
          <Field
            label={copy.email}
            hint={copy.emailHint}
            value={typedEmail}
            onValue={setTypedEmail}
            error={save.error}
            inputMode="email"
            autocomplete="email"
            autocapitalize="none"
          />
        )}
        <Button wide type="submit" busy={save.busy}>
          {copy.submit}
        </Button>
      </Form>
    </Dialog>
  );
}
