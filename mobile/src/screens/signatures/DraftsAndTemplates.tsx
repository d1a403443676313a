import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { draftId, type ListedDraft } from '@glassine/core/signatures/savedDrafts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { Row } from '../../components/rows/Row';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { Stack } from '../../components/Stack';
import { joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNetwork } from '../../services/useNetwork';
import { useDrafts } from '../../state/signatures/drafts';
import { useTemplates } from '../../state/signatures/templates';
import { space } from '../../theme';
import { TemplateMenu, TemplateRow } from './TemplateRow';

function DraftRow({ source, values, document }: ListedDraft): ReactNode {
  const navigation = useAppNavigation();
  const { workspaceId, ...params } = source;
  return (
    <Row
      chevron
      icon="time-outline"
      tone="muted"
      title={values.title.trim() || document.name}
      subtitle={joinFacts(...values.signers.map(({ email }) => email))}
      onPress={() => navigation.navigate('NewSignature', params)}
    />
  );
}

export function DraftsAndTemplates({ aboveRequests }: { aboveRequests: boolean }): ReactNode {
  const { t } = useTranslation('signatures');
  const templates = useTemplates().all;
  const drafts = useDrafts();
  const navigation = useAppNavigation();
  // With no connection, signing in person is all that a template can be used for.
  const use = useNetwork().online ? 'NewSignature' : 'InPerson';
  return (
    <Stack gap="xl" style={styles.templates}>
      {drafts.length > 0 && (
        <Section title={t('drafts.title')}>
          <Group>
            {drafts.map((draft) => (
              <DraftRow key={draftId(draft.source)} {...draft} />
            ))}
          </Group>
        </Section>
      )}
      {templates.length > 0 && (
        <Section title={t('templates.title')}>
          <Group>
            {templates.map((template) =>
              isReadable(template) ? (
                <TemplateRow
                  key={template.id}
                  template={template}
                  onPress={() => navigation.navigate(use, { templateId: template.id })}
                  action={<TemplateMenu template={template} />}
                />
              ) : (
                <UnreadableRow key={template.id} reason={template.unreadable} />
              ),
            )}
          </Group>
        </Section>
      )}
      {aboveRequests && <Section title={t('list.requests')} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ templates: { paddingBottom: space.sm } });
