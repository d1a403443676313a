import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { LIST_STATES, sortedBy, type ListState } from '@glassine/core/clients/listing';
import type { UnreadableFeedRow } from '@glassine/core/sync/rowIndex';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chips, type ChoiceProps } from '../../components/controls/Chips';
import { MenuButton } from '../../components/controls/Menu';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Stack } from '../../components/Stack';
import type { ClientsSegment } from '../../navigation/types';
import type { MenuProps } from '../../services/types/views';
import { listSorted } from '../../state/clients/slices';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { space, useIsWide } from '../../theme';

const ORDERS = ['latest', 'oldest', 'name', 'shootDate', 'photos', 'ending'] as const;

type Filter = ListState | 'all';

interface Rules<Row> {
  stateOf(row: Row): ListState;
  /** Beside the list's own order and its reverse. */
  orders: Partial<Record<(typeof ORDERS)[number], (row: Row) => string | number>>;
}

export interface Listing<Row> {
  shown: (Row | UnreadableFeedRow)[];
  /** The list's header. */
  controls: ReactElement | null;
  /** For a list that is empty only because of the archive. */
  allArchived: ReactElement | undefined;
}

interface ControlsProps {
  filter: ChoiceProps<Filter>;
  order: Pick<MenuProps, 'label' | 'items'>;
}

function Controls({ filter, order }: ControlsProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack row gap="xs" style={[styles.controls, !isWide && styles.toTheEdge]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chips {...filter} />
      </ScrollView>
      <MenuButton icon="swap-vertical-outline" {...order} />
    </Stack>
  );
}

/** Filters and sorts one of the Clients tab's lists. Only filters that find something are offered. */
export function useListing<Row extends { id: string }>(
  list: ClientsSegment,
  all: readonly (Row | UnreadableFeedRow)[],
  { stateOf, orders }: Rules<NoInfer<Row>>,
): Listing<Row> {
  const { t } = useTranslation('clients', { keyPrefix: 'list' });
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.listOrder.byList[list]);
  const [asked, ask] = useState<Filter>('all');

  const readable = all.filter(isReadable) as Row[];
  const states = new Map<object, ListState>(readable.map((row) => [row, stateOf(row)]));
  const present = new Set(states.values());
  const filters: Filter[] = ['all', ...LIST_STATES.filter((state) => present.has(state))];
  const filter = filters.includes(asked) ? asked : 'all';
  const passing = all.filter((row) =>
    filter === 'all' ? states.get(row) !== 'archived' : states.get(row) === filter,
  );

  const offered = ORDERS.filter((one) => one === 'latest' || one === 'oldest' || orders[one]);
  const order = offered.find((one) => one === saved) ?? 'latest';
  const keyOf = orders[order];
  const shown = keyOf
    ? [
        ...sortedBy(passing.filter(isReadable) as Row[], keyOf),
        ...passing.filter((row) => !states.has(row)),
      ]
    : passing;

  const controls = (
    <Controls
      filter={{
        label: t('filter'),
        options: filters.map((value) => ({ value, label: t(`states.${value}`) })),
        value: filter,
        onChange: ask,
      }}
      order={{
        label: t('sort', { order: t(`orders.${order}`) }),
        items: offered.map((one) => ({
          label: t(`orders.${one}`),
          checked: one === order,
          onSelect: () => dispatch(listSorted({ list, order: one })),
        })),
      }}
    />
  );
  const hasArchived = present.has('archived');
  return {
    shown: order === 'oldest' ? shown.reverse() : shown,
    controls: all.length > 1 || hasArchived ? controls : null,
    allArchived: hasArchived ? (
      <EmptyState
        icon="archive-outline"
        tone="muted"
        title={t('allArchived')}
        action={{ label: t('showArchive'), onPress: () => ask('archived') }}
      />
    ) : undefined,
  };
}

const styles = StyleSheet.create({
  controls: { paddingBottom: space.md },
  // The button goes first, so that the filters can run off the screen.
  toTheEdge: { flexDirection: 'row-reverse', marginRight: -space.lg },
  chips: { paddingVertical: space.xs, paddingRight: space.lg },
});
