import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';

interface Props {
  onSubmit: () => void;
  children: ComponentChildren;
}

/** A stack of fields that Enter submits. Errors are ours to word, so the browser checks nothing. */
export function Form({ onSubmit, children }: Props): JSX.Element {
  const form = useRef<HTMLFormElement>(null);
  // Browsers honour `autofocus` only once for each page.
  useEffect(() => form.current?.querySelector<HTMLElement>('[autofocus]')?.focus(), []);

  function submit(event: Event): void {
    event.preventDefault();
    onSubmit();
  }

  return (
    <form ref={form} class="stack" noValidate onSubmit={submit}>
      {children}
    </form>
  );
}
