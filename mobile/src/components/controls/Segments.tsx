import type { ReactNode } from 'react';
import { View } from 'react-native';
import { withUnread } from '../../locales/format';
import { makeStyles, radius, size, space } from '../../theme';
import { Badge } from '../content/Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ChoiceProps } from './Chips';

/** Switches between the views of one screen. With `dots`, news is marked where no count would fit. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  dots,
}: ChoiceProps<Value> & { dots?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(({ badge = 0, ...option }) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={withUnread(option.label, badge)}
            aria-selected={chosen}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="control"
                color={chosen ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.2}
                style={!chosen && styles.resting}
              >
                {option.label}
              </Text>
              {dots ? badge > 0 && <View style={styles.dot} /> : <Badge count={badge} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  target: {
    flexGrow: 1,
    height: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: shadows.raised },
  // Raised, and taking no room from the labels.
  dot: {
    width: 6,
    height: 6,
    marginTop: -space.md,
    marginLeft: -space.xs,
    marginRight: -6,
    borderRadius: radius.round,
    backgroundColor: colors.heart,
  },
  resting: { fontWeight: '500' },
}));
