import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/screen/Page';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('plan');
  return <Page title={t('title')} />;
}
