import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/content/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Pending } from '../../components/feedback/Pending';
import { Field } from '../../components/form/Field';
import { Page } from '../../components/screen/Page';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Avatar } from '../accounts/Avatar';
import { WordGrid } from '../accounts/kit/WordGrid';

interface Props {
  title: string;
  name: string;
  email: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PersonPage({ name, email, children, ...page }: Props): ReactNode {
  return (
    <Page {...page}>
      <Card>
        <Stack center>
          <Avatar large name={name} />
        </Stack>
        <Stack gap="xxs">
          <Text variant={name === email ? 'headline' : 'section'} align="center">
            {name}
          </Text>
          {name !== email && (
            <Text color="muted" align="center">
              {email}
            </Text>
          )}
        </Stack>
      </Card>
      {children}
    </Page>
  );
}

/** In place of a person who is still loading, or has gone. */
export function AbsentPersonPage({
  query,
}: {
  query: { isFetching: boolean; error: unknown; refetch(): unknown };
}): ReactNode {
  const { t } = useTranslation('team');
  return (
    <Page title={t('title')}>
      {query.isFetching || query.error ? (
        <Pending query={query} />
      ) : (
        <EmptyState
          icon="person-remove-outline"
          tone="muted"
          title={t('gone.title')}
          message={t('gone.message')}
        />
      )}
    </Page>
  );
}

export function SafetyWords({ words, hint }: { words: string[]; hint: string }): ReactNode {
  const { t } = useTranslation('team');
  return (
    <Field label={t('words.title')} hint={hint}>
      <WordGrid label={t('words.title')} words={words} />
    </Field>
  );
}
