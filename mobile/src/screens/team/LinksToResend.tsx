import { forgetLinksToResend, type LinkToResend } from '@glassine/core/team/finishRemovals';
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
import { useHandedOver } from '../signatures/useHandedOver';

export function LinksToResend(): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { copyText } = useServices();
  const { navigate } = useAppNavigation();
  const vault = useVault();
  const links = useLinksToResend();
  const change = useTeamChange();
  const handedOver = useHandedOver();

  async function copy({ url, signer }: LinkToResend): Promise<void> {
    await copyText(url);
    toast.success(t('links.copied'));
    if (signer) await handedOver(signer.id, signer.seat);
  }

  function openerOf({ linkId, signer }: LinkToResend): (() => void) | undefined {
    if (signer) return () => navigate('Signature', { id: signer.id });
    return linkId ? () => navigate('Link', { id: linkId }) : undefined;
  }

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
        {links.map((link) => (
          <Row
            key={link.url}
            icon="link-outline"
            tone="warning"
            title={link.title}
            subtitle={link.recipients?.join(', ')}
            onPress={openerOf(link)}
            action={
              <Button
                small
                variant="secondary"
                label={t('links.copy')}
                aria-label={t('links.copyNamed', { title: link.title })}
                onPress={() => copy(link).catch(toast.error)}
              />
            }
          />
        ))}
      </Group>
      <FieldNote hint={t('links.hint')} />
    </Section>
  );
}
