import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, radius, size, space } from '../../../theme';

interface Props {
  chosen: boolean;
  onChoose(): void;
  /** The card's colour, unless given. */
  ground?: string;
  children: ReactNode;
}

/** One of up to three to a row, ringed when chosen. */
export function Option({ chosen, onChoose, ground, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      haptic="selection"
      onPress={onChoose}
      style={[styles.ring, chosen && styles.chosen]}
    >
      <View style={[styles.face, ground !== undefined && { backgroundColor: ground }]}>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    flexGrow: 1,
    flexBasis: '30%',
    padding: space.xxs,
    borderRadius: radius.field,
    borderWidth: space.xxs,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  face: {
    flexGrow: 1,
    minHeight: size.button,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
