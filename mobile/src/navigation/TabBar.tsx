import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../components/content/Badge';
import { useBottomMargin } from '../components/dock/dockSpace';
import { Glass } from '../components/glass/Glass';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { withUnread } from '../locales/format';
import { useUnreadTotal } from '../state/activity/useUnreadTotal';
import { makeStyles, radius, size, space } from '../theme';
import type { TabParams } from './types';

const tabs = [
  { name: 'Home', place: 'home', icon: 'home' },
  { name: 'Library', place: 'library', icon: 'folder' },
  { name: 'Clients', place: 'clients', icon: 'people' },
  { name: 'Settings', place: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomMargin();
  const unread = useUnreadTotal();
  const current = state.routes[state.index]?.name;

  function open(name: keyof TabParams): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // On the tab that is already open, this event takes its stack back to the top.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (name !== current) navigation.navigate(name, route?.params);
  }

  return (
    <View role="tablist" aria-label={t('places.label')} style={[styles.bar, { bottom }]}>
      <Glass style={styles.capsule}>
        {tabs.map(({ name, place, icon }) => {
          const chosen = name === current;
          const color = chosen ? 'accent' : 'text';
          const badge = name === 'Clients' ? unread : 0;
          const label = t(`places.${place}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={withUnread(label, badge)}
              aria-selected={chosen}
              haptic="light"
              onPress={() => open(name)}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Icon name={chosen ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="tab" color={color} allowFontScaling={false}>
                {label}
              </Text>
              <Badge count={badge} style={styles.badge} />
            </Touchable>
          );
        })}
      </Glass>
      <Glass style={styles.circle}>
        <Touchable
          role="tab"
          aria-label={t('places.search')}
          aria-selected={current === 'Search'}
          haptic="light"
          onPress={() => open('Search')}
          style={[styles.tab, current === 'Search' && styles.chosen]}
        >
          <Icon name="search-outline" size={24} color={current === 'Search' ? 'accent' : 'text'} />
        </Touchable>
      </Glass>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: size.tabBar,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  capsule: { flex: 1, maxWidth: 400, flexDirection: 'row', padding: space.xs },
  circle: { width: size.tabBar, padding: space.xs },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.fill },
  badge: { position: 'absolute', top: space.xxs, left: '56%' },
}));
