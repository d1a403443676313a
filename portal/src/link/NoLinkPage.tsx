import { formatLinkAddress, parseLinkAddress } from '@glassine/core/sharing/linkAddress';
import { linkOutline, lockOpenOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Form } from '../kit/Form';
import { MessagePage } from '../kit/MessagePage';
import { link } from '#words/link';

const text = link.incomplete;

function IncompleteLink(): JSX.Element {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);

  function open(): void {
    // A link that was cut at the end of a line comes back with that break in it.
    const address = parseLinkAddress(typed) ?? parseLinkAddress(typed.replace(/\s/g, ''));
    if (!address) return setError(text.stillIncomplete);
    location.replace(formatLinkAddress(location.origin, address));
  }

  return (
    <MessagePage icon={linkOutline} title={text.title} body={text.body}>
      <Form onSubmit={open}>
        <Field
          label={text.label}
          value={typed}
          onValue={setTyped}
          error={error}
          inputMode="url"
          autocomplete="off"
          autocapitalize="none"
          spellcheck={false}
        />
        <Button wide type="submit">
          {text.submit}
        </Button>
      </Form>
    </MessagePage>
  );
}

/** For an address that cannot be opened whatever the server says. */
export function NoLinkPage(): JSX.Element {
  if (isSecureContext) return <IncompleteLink />;
  return <MessagePage icon={lockOpenOutline} tone="warning" {...link.insecure} />;
}
