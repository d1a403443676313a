import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radius, themes } from '../theme';

interface Props {
  value: string;
  label: string;
  size?: number;
}

// Scanners want dark on light in either theme.
const { card, text } = themes.light.colors;

export function QrCode({ value, label, size = 220 }: Props): ReactNode {
  const { path, modules } = useMemo(() => {
    const { data } = encode(value, { ecc: 'M', border: 4 });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { path: squares.join(''), modules: data.length };
  }, [value]);

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={path} fill={text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.field, backgroundColor: card },
});
