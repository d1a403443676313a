import type { LegalPage } from '@glassine/core/rules/legalPages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/controls/TextButton';
import { toast } from '../../components/feedback/toast';
import { Stack } from '../../components/Stack';
import { useServices } from '../../services/useServices';

const PAGES = ['terms', 'privacy'] satisfies LegalPage[];

export function SmallPrint(): ReactNode {
  const { t } = useTranslation('accounts');
  const { serverUrl, openUrl } = useServices();
  return (
    <Stack row center gap="xl">
      {PAGES.map((page) => (
        <TextButton
          key={page}
          small
          label={t(`smallPrint.${page}`)}
          onPress={() => void openUrl(`${serverUrl}/${page}`).catch(toast.error)}
        />
      ))}
    </Stack>
  );
}
