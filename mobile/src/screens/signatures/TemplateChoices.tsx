import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTemplates } from '../../state/signatures/templates';
import { RowsSection } from '../clients/RowsSection';
import { TemplateRow } from './TemplateRow';

/** For a new request that was started away from the list of templates. */
export function TemplateChoices(): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useAppNavigation();
  return (
    <RowsSection title={t('templates.title')} rows={useTemplates().data ?? []}>
      {(template) => (
        <TemplateRow
          key={template.id}
          template={template}
          onPress={() => navigation.setParams({ templateId: template.id })}
        />
      )}
    </RowsSection>
  );
}
