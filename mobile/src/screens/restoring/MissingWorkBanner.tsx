import { forgetMissingWork, type MissingWork } from '@glassine/core/restoring/missingWork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { isolated, joinFacts } from '../../locales/format';
import { useOpenAccount } from '../../state/accounts/useAccount';
import { useMissingWork } from '../../state/restoring/useMissingWork';

export function MissingWorkBanner(): ReactNode {
  const { t } = useTranslation('restoring', { keyPrefix: 'missing' });
  const { vault } = useOpenAccount();
  const missing = useMissingWork();
  if (missing.length === 0) return null;
  const lineFor = ({ kind, count, names }: MissingWork): string =>
    joinFacts(t(kind, { count }), names.map(isolated).join(', '));
  const dismiss = (): void => void forgetMissingWork(vault).catch(toast.error);
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t('title')}
      message={missing.map(lineFor).join('\n')}
      action={{ label: t('dismiss'), onPress: dismiss }}
    />
  );
}
