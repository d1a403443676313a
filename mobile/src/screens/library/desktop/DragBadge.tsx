import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { makeStyles, radius, size, space } from '../../../theme';
import { ItemPicture } from '../ItemPicture';
import type { Drag } from './useItemDrag';

/** Follows the pointer with what is being dragged. */
export function DragBadge({ drag: { items, pointer } }: { drag: Drag }): ReactNode {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const place = useAnimatedStyle(() => ({ left: pointer.get().x, top: pointer.get().y }));
  const [first] = items;
  return (
    <Animated.View aria-hidden style={[styles.badge, place]}>
      {first && <ItemPicture item={first} />}
      <Text variant="rowTitle" numberOfLines={1} style={styles.label}>
        {items.length === 1 ? first?.name : t('items', { count: items.length })}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  badge: {
    position: 'fixed',
    zIndex: 2,
    maxWidth: size.sidebar,
    flexDirection: 'row',
    alignItems: 'center',
    margin: space.md,
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, paddingHorizontal: space.md },
}));
