import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { Row } from '../../../components/rows/Row';
import { Text } from '../../../components/Text';
import { formatAgo, joinFacts } from '../../../locales/format';
import { useLinkVisitors } from '../../../state/sharing/useLinks';
import { downloadsFact } from '../linkFacts';

const SHOWN_AT_FIRST = 5;

export function LinkVisitors({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const { data: visitors = [] } = useLinkVisitors(linkId);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (visitors.length === 0) return null;

  const seeAll = { label: t('common:seeAll'), onPress: () => setShown(Infinity) };
  return (
    <Section title={t('link.visitors')} action={visitors.length > shown ? seeAll : undefined}>
      <Group>
        {visitors
          .slice(0, shown)
          .map(({ id, label, email, openCount, lastOpenedAt, downloadCount }) => (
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
          ))}
      </Group>
    </Section>
  );
}
