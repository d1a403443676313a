import { forgetLinksToResend } from '@glassine/core/team/finishRemovals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { FieldNote } from '../../components/form/Field';
import { Row } from '../../components/rows/Row';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useVault } from '../../state/accounts/useAccount';
import { useLinksToResend, useTeamChange } from '../../state/team/useTeam';

export function LinksToResend(): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { copyText } = useServices();
  const { navigate } = useAppNavigation();
  const vault = useVault();
  const links = useLinksToResend();
  const change = useTeamChange();
  const copy = (url: string): Promise<unknown> =>
    copyText(url).then(() => toast.success(t('links.copied')), toast.error);

  if (links.length === 0) return null;
  return (
    <Section
      title={t('links.title')}
      action={{
        label: t('common:done'),
        onPress: () => change.mutate(() => forgetLinksToResend(vault)),
      }}
    >
      <Group>
        {links.map(({ title, url, linkId, recipients }) => (
          <Row
            key={url}
            icon="link-outline"
            tone="warning"
            title={title}
            subtitle={recipients?.join(', ')}
            onPress={linkId ? () => navigate('Link', { id: linkId }) : undefined}
            action={
              <Button
                small
                variant="secondary"
                label={t('links.copy')}
                aria-label={t('links.copyNamed', { title })}
                onPress={() => copy(url)}
              />
            }
          />
        ))}
      </Group>
      <FieldNote hint={t('links.hint')} />
    </Section>
  );
}
