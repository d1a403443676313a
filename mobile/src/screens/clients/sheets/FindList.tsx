import { fold } from '@glassine/core/library/nameKeys';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupCell } from '../../../components/content/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Input } from '../../../components/form/Input';
import { List } from '../../../components/List';
import { space } from '../../../theme';

interface Props<Row> {
  rows: readonly Row[];
  /** For when there are no rows at all. */
  emptyTitle: string;
  children(row: Row): ReactNode;
}

/** The body of a tall sheet: a long list, narrowed by what is typed above it. */
export function FindList<Row extends { id: string; name: string }>(props: Props<Row>): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'choose' });
  const [text, setText] = useState('');
  const words = fold(text).split(/\s+/);
  const found = props.rows.filter(({ name }) => words.every((word) => fold(name).includes(word)));
  const emptyTitle = props.rows.length > 0 ? t('none') : props.emptyTitle;
  return (
    <>
      <Input
        icon="search-outline"
        label={t('find')}
        placeholder={t('find')}
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <List
        data={found}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={<EmptyState icon="search-outline" tone="muted" title={emptyTitle} />}
        renderItem={({ item, index }) => (
          <GroupCell index={index} count={found.length}>
            {props.children(item)}
          </GroupCell>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { marginHorizontal: space.lg, marginTop: space.xs, marginBottom: space.md },
  rows: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
