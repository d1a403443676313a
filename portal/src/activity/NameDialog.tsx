import { changePerson } from '@glassine/core/api/contracts/choosing';
import { email as emailRule } from '@glassine/core/api/contracts/miniFields';
import { visitorLabel, type VisitorProfile } from '@glassine/core/api/contracts/visitors';
import { fold } from '@glassine/core/library/nameKeys';
import { may } from '@glassine/core/rules/linkRights';
import { checkmarkCircleOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { Dialog } from '../kit/Dialog';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { addressAwaitingCode, mailCode, stopAwaitingCode } from '../link/awaitedCode';
import { CodeCheck } from '../link/CodeCheck';
import { useLink } from '../link/useLink';
import { identity as copy } from '#words/activityDialogs';
import { knownName, nameQuestion, visitor } from './identity';
import { picks, reloadPicks, unsent } from './picks';
import { keepDraftsApart } from './useDraft';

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

interface SamePersonProps {
  before: string;
  label: string;
  onAnswered: () => Promise<void>;
  onClose: () => void;
}

/** A different name is a correction, or else a second person who must not take over the first's picks. */
function SamePersonDialog({ before, label, onAnswered, onClose }: SamePersonProps): JSX.Element {
  const { api } = useLink();
  const rename = useAction(onAnswered);
  const handOver = useAction(async (): Promise<void> => {
    await reloadPicks();
    if (unsent.value.length > 0) return toast(copy.same.unsent(before));
    keepDraftsApart();
    visitor.value = await api.call(changePerson, { body: { label } });
    await Promise.all([reloadPicks(), onAnswered()]);
  });
  const error = rename.error ?? handOver.error;
  return (
    <Dialog
      guarded
      title={copy.same.title(before)}
      description={copy.same.body(before)}
      onClose={onClose}
    >
      {error && <Notice tone="danger">{error}</Notice>}
      <Button wide busy={handOver.busy} onClick={handOver.run}>
        {copy.same.no}
      </Button>
      <Button wide variant="secondary" busy={rename.busy} onClick={rename.run}>
        {copy.same.yes}
      </Button>
    </Dialog>
  );
}

export function NameDialog(): JSX.Element {
  const { api, rights } = useLink();
  const { title, body } = may(rights, 'sharedComments') ? copy.shared : copy;
  const isTogether = picks.value.lists?.some((list) => list.isTogether);
  const [name, setName] = useState(knownName);
  const [earlierName, setEarlierName] = useState(knownName);
  const [otherName, setOtherName] = useState<string>();
  const [nameError, setNameError] = useState<string>();
  const [typedEmail, setTypedEmail] = useState('');
  const [codeSentTo, setCodeSentTo] = useState(addressAwaitingCode);

  async function finish(label: string): Promise<void> {
    nameQuestion.value?.(label);
    if (!typedEmail.trim()) return close();
    const email = emailRule.parse(typedEmail);
    await mailCode(api, email, save.formId);
    setCodeSentTo(email);
    setEarlierName('');
    setOtherName(undefined);
  }

  const save = useAction(async (): Promise<void> => {
    const label = visitorLabel.safeParse(name);
    setNameError(label.error && describeError(label.error));
    if (!label.success) return;
    if (!earlierName || fold(earlierName) === fold(label.data)) return finish(label.data);
    if (typedEmail.trim()) emailRule.parse(typedEmail);
    setOtherName(label.data);
  });

  if (otherName) {
    return (
      <SamePersonDialog
        before={earlierName}
        label={otherName}
        onAnswered={() => finish(otherName)}
        onClose={() => setOtherName(undefined)}
      />
    );
  }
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
    <Dialog guarded title={title} description={isTogether ? copy.together : body} onClose={close}>
      <Form onSubmit={save.run}>
        <Field
          label={copy.name}
          hint={earlierName && copy.nameHint}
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
