import { alertCircleOutline, informationCircleOutline } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { Icon } from './Icon';
import './Notice.css';
import { toneStyle, type Tone } from './tone';

interface Props {
  tone?: Tone;
  icon?: string;
  children: ComponentChildren;
}

export function Notice({ tone = 'accent', icon, children }: Props): JSX.Element {
  const isError = tone === 'danger';
  return (
    <div class="notice tinted" style={toneStyle(tone)} role={isError ? 'alert' : undefined}>
      <Icon icon={icon ?? (isError ? alertCircleOutline : informationCircleOutline)} />
      <div>{children}</div>
    </div>
  );
}
