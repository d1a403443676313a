import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { makeStyles, radius, size, wash } from '../../theme';

function initialsOf(name: string): string {
  const words = name.replace(/@.*/, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');
}

/** A person's initials, from their name or their address. */
export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      <Text variant={large ? 'section' : 'rowTitle'} color="accent" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  circle: {
    width: size.tile,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: wash(colors.accent),
  },
  large: { width: size.addButton },
}));
