import type { JSX } from 'preact';
import { classes } from '../kit/classes';
import { IconButton } from '../kit/IconButton';

interface Props {
  icon: string;
  label: string;
  class?: string;
  onClick: () => void;
}

/** An icon, with its label beside it where there is room. */
export function ToolButton(props: Props): JSX.Element {
  return (
    <IconButton {...props} class={classes('tool-button', props.class)}>
      <span class="tool-label">{props.label}</span>
    </IconButton>
  );
}
