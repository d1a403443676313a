import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { themes } from '../theme';

/** A print slipping into its sleeve. assets/mark.svg is the same drawing. */
export function Logo({ size = 32 }: { size?: number }): ReactNode {
  const { accent, onAccent } = themes.light.colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Rect
        x={19}
        y={13}
        width={26}
        height={29}
        rx={2.5}
        fill={onAccent}
        transform="rotate(8 32 27.5)"
      />
      <Rect
        x={13}
        y={27}
        width={38}
        height={24}
        rx={5}
        fill={themes.dark.colors.accent}
        opacity={0.85}
      />
    </Svg>
  );
}
