import type { JSX } from 'preact';
import './Icon.css';

interface Props {
  /** One of the constants in `ionicons/icons`, which are SVG data addresses. */
  icon: string;
  size?: number;
}

export function Icon({ icon, size = 20 }: Props): JSX.Element {
  return (
    <span
      class="icon"
      aria-hidden="true"
      style={{ width: size, height: size }}
      dangerouslySetInnerHTML={{ __html: icon.slice(icon.indexOf('<svg')) }}
    />
  );
}
