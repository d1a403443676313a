import { drawQrCode } from '@glassine/core/sharing/qrCode';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, themes } from '../theme';

interface Props {
  value: string;
  label: string;
  size?: number;
}

// Scanners want dark on light in either theme.
const { card, text } = themes.light.colors;

export function QrCode({ value, label, size = 220 }: Props): ReactNode {
  const { path, viewBox } = useMemo(() => drawQrCode(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.field, backgroundColor: card },
});
