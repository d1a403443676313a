import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** In iOS's app switcher only the root view is blurred, and a sheet may show a link's QR code. */
export function SwitcherVeil(): ReactNode {
  const { colors } = useTheme();
  const [isAway, setAway] = useState(false);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => setAway(state !== 'active'));
    return () => watch.remove();
  }, []);
  return (
    isAway && (
      <View testID="veil" style={[StyleSheet.absoluteFill, { backgroundColor: colors.sheet }]} />
    )
  );
}
