import { signal } from '@preact/signals';
import type { JSX } from 'preact';
import { useEffect, useId } from 'preact/hooks';
import { currentToast } from './toast';
import './Toasts.css';

// A modal dialog covers and silences the page, so each has a host and the newest one speaks.
const hosts = signal<string[]>([]);

export function Toasts(): JSX.Element {
  const id = useId();
  useEffect(() => {
    hosts.value = [...hosts.value, id];
    return () => (hosts.value = hosts.value.filter((host) => host !== id));
  }, [id]);
  const shown = hosts.value.at(-1) === id ? currentToast.value : null;

  function act(): void {
    currentToast.value = null;
    shown?.action?.run();
  }

  return (
    <div class="toasts" aria-live="polite">
      {shown && (
        <div class="toast" key={shown.message}>
          <p>{shown.message}</p>
          {shown.action && (
            <button type="button" onClick={act}>
              {shown.action.label}
            </button>
          )}
        </div>
      )}
    </div>
  );
}
