import type { JSX } from 'preact';
import { IconButton } from '../kit/IconButton';

interface Props {
  icon: string;
  label: string;
  onClick: () => void;
}

/** An icon, with its label beside it where there is room. */
export function ToolButton(props: Props): JSX.Element {
  return (
    <IconButton {...props} class="tool-button">
      <span class="tool-label">{props.label}</span>
    </IconButton>
  );
}
