import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/content/Section';
import { PagedGroup } from '../../../components/rows/PagedGroup';
import { Row } from '../../../components/rows/Row';
import { Text } from '../../../components/Text';
import { formatAgo, joinFacts } from '../../../locales/format';
import { useLinkVisitors } from '../../../state/sharing/useLinks';
import { downloadsFact } from '../linkFacts';

export function LinkVisitors({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslation('sharing');
  const visitors = useLinkVisitors(linkId);
  if (visitors.rows.length === 0) return null;

  return (
    <Section title={t('link.visitors')}>
      <PagedGroup
        list={visitors}
        renderRow={({ id, label, email, openCount, lastOpenedAt, downloadCount }) => (
          <Row
            key={id}
            icon="person-outline"
            title={label ?? email ?? t('link.guest')}
            subtitle={joinFacts(
              t('link.opens', { count: openCount }),
              downloadsFact(downloadCount),
              label && email,
            )}
            trailing={
              <Text variant="detail" color="faint">
                {formatAgo(lastOpenedAt)}
              </Text>
            }
          />
        )}
      />
    </Section>
  );
}
