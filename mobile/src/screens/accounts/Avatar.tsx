import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radius, size, useTheme } from '../../theme';

const TONES = ['accent', 'success', 'warning', 'heart'] as const;

function toneOf(name: string): (typeof TONES)[number] {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'accent';
}

function initialsOf(name: string): string {
  const words = name.replace(/@.*/, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');
}

/** A person's initials, from their name or their address, in a colour that stays theirs. */
export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const backgroundColor = useTheme().colors[toneOf(name)];
  return (
    <View aria-hidden style={[styles.circle, large && styles.large, { backgroundColor }]}>
      <Text variant={large ? 'section' : 'rowTitle'} color="onAccent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.tile,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  large: { width: size.addButton },
});
