import { deleteSignatureTemplate } from '@glassine/core/api/contracts/signatures';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { draftId, type ListedDraft } from '@glassine/core/signatures/savedDrafts';
import type { Template } from '@glassine/core/signatures/templates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Group } from '../../components/content/Card';
import { Section } from '../../components/content/Section';
import { MenuButton } from '../../components/controls/Menu';
import { Row } from '../../components/rows/Row';
import { UnreadableRow } from '../../components/rows/UnreadableRow';
import { confirm } from '../../components/sheet/ask';
import { Stack } from '../../components/Stack';
import { joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount } from '../../state/accounts/useAccount';
import { useDrafts } from '../../state/signatures/drafts';
import { useTemplates } from '../../state/signatures/templates';
import { useAttempt } from '../../state/useAttempt';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { space } from '../../theme';

function TemplateRow({
  template: { id, name, document, fields },
}: {
  template: Template;
}): ReactNode {
  const { t } = useTranslation('signatures');
  const { api } = useAccount();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const refresh = useRefreshRows();

  async function remove(): Promise<void> {
    const question = { title: t('templates.removeTitle'), message: t('templates.removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('templates.remove'), destructive: true })))
      return;
    await api.call(deleteSignatureTemplate, { params: { id } });
    await refresh();
  }

  return (
    <Row
      icon="copy-outline"
      tone="muted"
      title={name}
      subtitle={joinFacts(
        t('pages', { count: document.pageCount }),
        fields.length > 0 && t('fields.count', { count: fields.length }),
      )}
      aria-label={t('templates.use', { name })}
      onPress={() => attempt(() => navigation.navigate('NewSignature', { templateId: id }))}
      action={
        <MenuButton
          label={t('templates.menu', { name })}
          items={[
            {
              label: t('templates.remove'),
              icon: 'trash-outline',
              destructive: true,
              onSelect: () => attempt(remove),
            },
          ]}
        />
      }
    />
  );
}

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
  if (templates.length + drafts.length === 0) return null;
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
                <TemplateRow key={template.id} template={template} />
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
