import type { Link } from '@glassine/core/api/contracts/sharing';
import { isWorking, linkStatus } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/controls/Chips';
import { space } from '../../theme';

const FILTERS = ['all', 'unopened', 'opened', 'ended'] as const;
export type Filter = (typeof FILTERS)[number];

export function passes(link: Link, filter: Filter): boolean {
  if (filter === 'ended') return !isWorking(link, Date.now());
  return filter === 'all' || filter === linkStatus(link, Date.now());
}

interface Props {
  links: readonly Link[];
  value: Filter;
  onChange(filter: Filter): void;
}

/** Offers only the filters that would find something, and nothing while all links are alike. */
export function LinkFilter({ links, ...choice }: Props): ReactNode {
  const { t } = useTranslation('sharing', { keyPrefix: 'filter' });
  const options = FILTERS.filter((filter) => links.some((link) => passes(link, filter))).map(
    (value) => ({ value, label: t(value) }),
  );
  return (
    options.length > 2 && (
      <View style={styles.filter}>
        <Chips label={t('label')} options={options} {...choice} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ filter: { paddingTop: space.xs, paddingBottom: space.lg } });
