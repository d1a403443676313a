import type { ComponentChildren, JSX } from 'preact';
import './Choice.css';

interface Props {
  /** Radio buttons that share a name are one group. Without one it is a checkbox. */
  name?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  detail?: string;
  disabled?: boolean;
  children: ComponentChildren;
}

export function Choice({ onChange, detail, children, ...input }: Props): JSX.Element {
  return (
    <label class="choice">
      <input
        {...input}
        type={input.name ? 'radio' : 'checkbox'}
        onChange={(event) => onChange(event.currentTarget.checked)}
      />
      <span class="choice-text">
        <span>{children}</span>
        {detail && <span class="detail">{detail}</span>}
      </span>
    </label>
  );
}
