import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, wash, type Tone } from '../../theme';
import { Text } from '../Text';

interface Props {
  label: string;
  /** `news` is solid, so that it can lie on a photograph. */
  tone?: Tone | 'news';
}

export function Pill({ label, tone = 'muted' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tone === 'news' ? colors.badge : wash(colors[tone]) }]}>
      <Text variant="pill" color={tone === 'news' ? 'onPhoto' : tone} maxFontSizeMultiplier={1.4}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.round },
});
