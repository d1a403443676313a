import type { Link } from '@glassine/core/api/contracts/sharing';
import { linkStatus } from '@glassine/core/sharing/linkStatus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/controls/Chips';
import { space } from '../../theme';

const FILTERS = ['all', 'unopened', 'opened', 'ended'] as const;
export type Filter = (typeof FILTERS)[number];

export function passes(link: Link, filter: Filter): boolean {
  const status = linkStatus(link, Date.now());
  if (filter === 'ended') return status === 'expired' || status === 'revoked';
  return filter === 'all' || filter === status;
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
