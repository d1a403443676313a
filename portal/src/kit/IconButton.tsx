import type { ButtonHTMLAttributes, JSX } from 'preact';
import './Button.css';
import { classes } from './classes';
import { Icon } from './Icon';

interface Props extends Omit<ButtonHTMLAttributes<HTMLButtonElement>, 'class'> {
  icon: string;
  label: string;
  class?: string;
}

export function IconButton({ icon, label, children, ...rest }: Props): JSX.Element {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      {...rest}
      class={classes('icon-button', rest.class)}
    >
      <Icon icon={icon} size={22} />
      {children}
    </button>
  );
}
