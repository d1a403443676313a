import { formatBytes } from '@glassine/core/rules/sizes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { joinFacts } from '../../../locales/format';
import { useLibrary } from '../../../state/library/useLibrary';

/** Stands at the root where a folder has its breadcrumbs. */
export function LibraryTotals(): ReactNode {
  const { t } = useTranslation('library');
  const library = useLibrary();
  const total = library.isComplete && library.summary(null);
  const size = total && total.files > 0 && formatBytes(total.sizeBytes);
  return (
    <Text variant="detail" color="faint" numberOfLines={1}>
      {total ? joinFacts(t('files', { count: total.files }), size) : t('counting')}
    </Text>
  );
}
