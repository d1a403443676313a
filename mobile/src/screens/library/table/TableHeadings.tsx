import { SORT_FIELDS } from '@glassine/core/library/sortItems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usualOrder, viewChosen } from '../../../state/library/viewSlice';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { space } from '../../../theme';
import { lineTarget } from '../lineTarget';
import { columnStyles } from './columns';

/** Pressing a heading sorts by it, and pressing it again turns the order round. */
export function TableHeadings(): ReactNode {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const order = useAppSelector((state) => state.libraryView.order);
  return (
    <Stack row style={styles.headings}>
      {SORT_FIELDS.map((by) => {
        const isChosen = by === order.by;
        const next = isChosen ? { by, descending: !order.descending } : usualOrder(by);
        const label = t(`sort.${by}.label`);
        const direction = t(`sort.${by}.${order.descending ? 'descending' : 'ascending'}`);
        return (
          <Touchable
            key={by}
            aria-label={isChosen ? `${label}, ${direction}` : label}
            onPress={() => dispatch(viewChosen({ order: next }))}
            style={[lineTarget, styles.heading, columnStyles[by]]}
          >
            <Text variant="label" color={isChosen ? 'text' : 'faint'} numberOfLines={1}>
              {label}
            </Text>
            {isChosen && (
              <Icon name={order.descending ? 'arrow-down' : 'arrow-up'} size={space.md} />
            )}
          </Touchable>
        );
      })}
      <View style={columnStyles.end} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  headings: { paddingTop: space.sm, paddingHorizontal: space.md + space.xxs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
