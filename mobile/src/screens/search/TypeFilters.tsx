import { SEARCH_FILTERS, type SearchFilter } from '@glassine/core/search/searchItems';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chips } from '../../components/controls/Chips';
import { space } from '../../theme';

interface Props {
  value: SearchFilter;
  onChange(filter: SearchFilter): void;
}

/** One scrolling line, since the keyboard leaves no room for two. */
export const TypeFilters = memo(function TypeFilters(choice: Props): ReactNode {
  const { t } = useTranslation('search');
  const options = SEARCH_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      <Chips label={t('type')} options={options} {...choice} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  line: { marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
