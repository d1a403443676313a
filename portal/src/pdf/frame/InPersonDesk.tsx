import '../../platform/configureZod';
import { ApiError } from '@glassine/core/api/errors';
import { guardDoubleClicks } from '@glassine/core/browser/doubleClicks';
import type { Bytes } from '@glassine/core/bytes';
import type { Filled } from '@glassine/core/signatures/formats/submission';
import type { SigningView } from '@glassine/core/signatures/frameMessages';
import type { JSX } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import base from '../../kit/base.css?inline';
import { Button } from '../../kit/Button';
import { Dialog } from '../../kit/Dialog';
import tokens from '../../kit/tokens.css?inline';
import { signatures } from '#words/signatures';
import { Desk } from '../../signatures/Desk';
import { useFilling, useUnsavedDraft } from '../../signatures/useFilling';
import { listenToHost, tellHost } from './host';

const text = signatures.decline;

// The app's guard does not reach into the frame, where a dialog's button lies over Decline.
guardDoubleClicks(window);

/** The portal's page styles, in the app's colours. The frame's other views must stay see-through. */
function usePageStyles({ scheme, colors }: SigningView): void {
  useLayoutEffect(() => {
    const { head, documentElement: root } = document;
    const sheet = Object.assign(document.createElement('style'), { textContent: tokens + base });
    head.prepend(sheet);
    root.dataset.scheme = scheme;
    for (const [name, color] of Object.entries(colors)) root.style.setProperty(`--${name}`, color);
    return () => sheet.remove();
  }, [scheme, colors]);
}

/** Once the app has kept the answers it ends this turn, so only a refusal comes back. */
const handIn = (turn: number, filled: Filled): Promise<never> =>
  new Promise((_, reject) => {
    const stop = listenToHost((reply) => {
      if (reply.type === 'refused') reject(new ApiError(500, 'not_saved', reply.message));
      const hasEnded = reply.type === 'view' && (reply.view as SigningView).turn !== turn;
      if (reply.type === 'refused' || hasEnded) stop();
    });
    tellHost({ type: 'signed', turn, filled });
  });

/** The signer's page on the sender's device. It stores nothing, so nothing outlives the turn. */
export function InPersonDesk({
  bytes,
  view,
}: {
  bytes: Bytes | undefined;
  view: SigningView;
}): JSX.Element {
  const { turn, title, subtitle, answers } = view;
  const [fields] = useState(view.fields);
  const filling = useFilling(fields, useUnsavedDraft(fields));
  usePageStyles(view);

  const declineDialog = (
    <Dialog
      title={text.title}
      description={text.inPerson}
      onClose={() => filling.open(null)}
      footer={
        <Button wide variant="danger" onClick={() => tellHost({ type: 'declined', turn })}>
          {text.submit}
        </Button>
      }
    />
  );
  const onSign = (filled: Filled): Promise<void> => handIn(turn, filled);
  return (
    <Desk
      title={title}
      subtitle={subtitle}
      bytes={bytes}
      replacing={view.allFields}
      filling={filling}
      occasion={{ fields, answers, isInPerson: true, onSign, declineDialog }}
    />
  );
}
