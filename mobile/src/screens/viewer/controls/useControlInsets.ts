import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../../theme';

/** How much of the stage the viewer's controls cover. */
export function useControlInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const bar = size.touch + 2 * space.md;
  return { top: top + bar + space.sm, bottom: bottom + bar + space.sm };
}
