import { startFrom, startFromPdf, type FormContents } from '@glassine/core/signatures/draft';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Section } from '../../../components/content/Section';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Page } from '../../../components/screen/Page';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/types';
import { useScheduler } from '../../../state/background/useScheduler';
import { maySign } from '../../../state/signatures/requests';
import { useTemplates } from '../../../state/signatures/templates';
import { useWorkspace } from '../../../state/workspaces/useWorkspace';
import { DocumentChooser } from '../compose/DocumentChooser';
import type { SignaturesParams } from '../routes';
import { TemplateRow } from '../TemplateRow';
import { RunForm } from './RunForm';
import { WaitingReleases } from './WaitingReleases';

export function InPersonScreen({ route }: ScreenProps<SignaturesParams['InPerson']>): ReactNode {
  const { t } = useTranslation(['inPerson', 'signatures']);
  const workspace = useWorkspace();
  const scheduler = useScheduler();
  const { data: templates = [] } = useTemplates();
  const [chosen, choose] = useState<FormContents>();
  useEffect(() => scheduler.ask('keepPdfFrame'), [scheduler]);

  const named = templates.find(({ id }) => id === route.params?.templateId);
  const start = chosen ?? (named && startFrom(named));
  if (start) return <RunForm workspaceId={workspace.id} start={start} />;

  return (
    <Page title={t('title')}>
      <Text color="muted" align="center">
        {t('introduction')}
      </Text>
      <WaitingReleases />
      {maySign(workspace) ? (
        <>
          {templates.length > 0 && (
            <Section title={t('signatures:templates.title')}>
              <Group>
                {templates.map((template) => (
                  <TemplateRow
                    key={template.id}
                    template={template}
                    onPress={() => choose(startFrom(template))}
                  />
                ))}
              </Group>
            </Section>
          )}
          <DocumentChooser
            workspaceId={workspace.id}
            onChoose={(document) => choose(startFromPdf(document))}
          />
        </>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('signatures:list.viewer')}
          message={t('signatures:list.viewerDetail')}
        />
      )}
    </Page>
  );
}
