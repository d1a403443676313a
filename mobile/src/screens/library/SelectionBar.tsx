import type { Item } from '@glassine/core/library/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { MenuButton } from '../../components/controls/Menu';
import { Glass } from '../../components/glass/Glass';
import { Text } from '../../components/Text';
import { size, space, useIsWide } from '../../theme';
import type { ItemActions } from './actions/useItemActions';

interface Props {
  items: readonly Item[];
  actions: ItemActions;
}

export function SelectionBar({ items, actions }: Props): ReactNode {
  const { t } = useTranslation('library');
  const isWide = useIsWide();
  const quick = actions.offered(['share', 'move', 'delete'], items);
  return (
    <Glass role="toolbar" aria-label={t('selection.actions')} style={styles.bar}>
      <Text variant="rowTitle" aria-live="polite" numberOfLines={1} style={styles.count}>
        {t('selection.count', { count: items.length })}
      </Text>
      {quick.map(({ label, icon, destructive, onSelect }) => {
        const face = { label, icon, onPress: onSelect };
        return isWide ? (
          <Button key={label} small variant={destructive ? 'dangerPlain' : 'plain'} {...face} />
        ) : (
          <IconButton key={label} color={destructive ? 'danger' : 'text'} {...face} />
        );
      })}
      {items.length > 0 && <MenuButton label={t('more')} items={actions.menuFor(items)} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 2 * size.sidebar,
    minHeight: size.addButton,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg + space.xs,
    paddingRight: space.xs,
  },
  count: { flex: 1 },
});
