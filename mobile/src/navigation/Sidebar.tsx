import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill } from '../components/content/Pill';
import { Icon, type IconName } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { withUnread } from '../locales/format';
import { StorageMeter } from '../screens/plan/StorageMeter';
import { SidebarWorkspace } from '../screens/workspaces/SidebarWorkspace';
import { makeStyles, radius, size, space } from '../theme';
import { moveTo, type Place } from './places';
import { leavePage } from './unsavedWork';
import { useAppNavigation } from './useAppNavigation';
import { useUnreadByPlace } from './useUnreadByPlace';

export function Sidebar({ current, isOnTabs }: { current: Place; isOnTabs: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const unread = useUnreadByPlace();

  function entry(place: Place, icon: IconName): ReactNode {
    const badge = unread[place] ?? 0;
    const chosen = place === current;
    const color = chosen ? 'accent' : 'text';
    const label = t(`places.${place}`);
    return (
      <Touchable
        role="tab"
        aria-label={withUnread(label, badge)}
        aria-selected={chosen}
        feedback={chosen ? 'dim' : 'tint'}
        onPress={() => leavePage(() => navigation.dispatch(moveTo(place, isOnTabs)))}
        style={[styles.entry, chosen && styles.chosen]}
      >
        <Icon name={icon} size={20} color={color} />
        <Text variant={chosen ? 'rowTitle' : 'row'} color={color} style={styles.label}>
          {label}
        </Text>
        {badge > 0 && <Pill tone="news" label={String(badge)} />}
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Stack row gap="xs" style={styles.workspace}>
        <Logo />
        <Stack grow>
          <SidebarWorkspace />
        </Stack>
      </Stack>
      <ScrollView>
        <Stack
          role="tablist"
          aria-label={t('places.label')}
          aria-orientation="vertical"
          gap="lg"
          style={styles.entries}
        >
          <View>
            {entry('home', 'home-outline')}
            {entry('library', 'folder-outline')}
            {entry('search', 'search-outline')}
          </View>
          <View>
            {entry('clients', 'person-outline')}
            {entry('galleries', 'images-outline')}
            {entry('links', 'link-outline')}
            {entry('requests', 'download-outline')}
            {entry('signatures', 'create-outline')}
          </View>
          <View>
            {entry('team', 'people-outline')}
            {entry('trash', 'trash-outline')}
            {entry('settings', 'settings-outline')}
          </View>
        </Stack>
      </ScrollView>
      <Touchable
        feedback="tint"
        onPress={() => leavePage(() => navigation.navigate('Plan'))}
        style={styles.storage}
      >
        <StorageMeter compact />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sidebar: {
    width: size.sidebar,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  workspace: { minHeight: size.touch, marginTop: space.lg, marginLeft: 22, marginRight: 14 },
  entries: { paddingHorizontal: 14, paddingVertical: space.md },
  entry: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  chosen: { backgroundColor: colors.card },
  label: { flex: 1 },
  storage: { margin: 14, padding: space.md, borderRadius: radius.tile },
}));
