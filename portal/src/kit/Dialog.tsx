import { closeOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useId, useLayoutEffect, useRef } from 'preact/hooks';
import { closeOnBack } from '../link/place';
import { common } from '#words/common';
import { classes } from './classes';
import './Dialog.css';
import { IconButton } from './IconButton';
import { Toasts } from './Toasts';
import { useModal } from './useModal';

interface Props {
  title: string;
  description?: string;
  onClose: () => void;
  /** Room for a grid of pictures or a drawing. */
  large?: boolean;
  /** A stray tap beside it does not close it, as when it holds typed text or a running task. */
  guarded?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ComponentChildren;
  children?: ComponentChildren;
}

/** A bottom sheet on a phone and a centred dialog elsewhere. It is open while it is mounted. */
export function Dialog(props: Props): JSX.Element {
  const { title, description, onClose, large, guarded, footer, children } = props;
  const ref = useModal();
  const titleId = useId();
  const latest = useRef(onClose);
  latest.current = onClose;
  useLayoutEffect(() => closeOnBack(() => latest.current()), []);

  function dismiss(event: Event): void {
    if (event.target !== ref.current) return;
    event.preventDefault();
    onClose();
  }

  return (
    <dialog
      ref={ref}
      class="dialog"
      aria-labelledby={titleId}
      onCancel={dismiss}
      onMouseDown={guarded ? undefined : dismiss}
    >
      <div class={classes('dialog-panel', large && 'dialog-large')}>
        <div class="dialog-header">
          <h2 id={titleId} class="heading" tabIndex={-1}>
            {title}
          </h2>
          <IconButton icon={closeOutline} label={common.close} onClick={onClose} />
        </div>
        <div class="dialog-body stack">
          {description && <p class="muted">{description}</p>}
          {children}
        </div>
        {footer && <div class="dialog-footer">{footer}</div>}
      </div>
      <Toasts />
    </dialog>
  );
}
