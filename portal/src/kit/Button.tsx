import type { ButtonHTMLAttributes, JSX } from 'preact';
import './Button.css';
import { classes } from './classes';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface Props extends Omit<ButtonHTMLAttributes<HTMLButtonElement>, 'class'> {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  /** Fills its row, as the action of a form or a sheet does. Otherwise it is a pill. */
  wide?: boolean;
  icon?: string;
  /**
   * Shows a spinner and ignores presses, but keeps the keyboard's focus. A button that is given
   * this at all counts a double click as one.
   */
  busy?: boolean;
  class?: string;
}

export function Button(props: Props): JSX.Element {
  const { variant = 'primary', wide, icon, busy, children, onClick, ...rest } = props;

  function click(event: JSX.TargetedMouseEvent<HTMLButtonElement>): void {
    if (busy || (busy === false && event.detail > 1)) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <button
      type="button"
      {...rest}
      class={classes('button', `button-${variant}`, wide && 'button-wide', props.class)}
      aria-disabled={busy || undefined}
      onClick={click}
    >
      {busy ? <Spinner /> : icon && <Icon icon={icon} />}
      {children}
    </button>
  );
}
