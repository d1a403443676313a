import { deleteSignatureTemplate } from '@glassine/core/api/contracts/templates';
import type { FormSeed } from '@glassine/core/crypto/formSeed';
import { templateName } from '@glassine/core/signatures/draft';
import { changeTemplate, saveTemplate, type Template } from '@glassine/core/signatures/templates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/controls/Menu';
import { Row } from '../../components/rows/Row';
import { confirm, prompt } from '../../components/sheet/ask';
import { joinFacts } from '../../locales/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MenuItem } from '../../services/types/views';
import { useAttempt } from '../../state/useAttempt';
import { useRefreshRows } from '../../state/workspaces/useRows';
import { useOpenWorkspace } from '../../state/workspaces/useWorkspace';

export function TemplateMenu({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation(['signatures', 'inPerson']);
  const open = useOpenWorkspace();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const refresh = useRefreshRows();
  const { id, name } = template;
  const latest = (): Template => open.rows.get('templates', id) ?? template;

  const askForName = (
    action: 'rename' | 'duplicate',
    initialValue: string,
    save: (typed: string, seed: FormSeed) => Promise<void>,
  ): Promise<unknown> =>
    prompt({
      title: t(`templates.${action}`),
      label: t('templates.name'),
      initialValue,
      schema: templateName,
      confirmLabel: t(`templates.${action}`),
      onSubmit: (typed, seed) => save(typed, seed).finally(refresh),
    });

  const rename = (): unknown =>
    askForName('rename', name, (typed, seed) =>
      changeTemplate(open.account, open.workspace, { ...latest(), name: typed }, seed),
    );
  const duplicate = (): unknown =>
    askForName('duplicate', t('templates.copyOf', { name }), (typed, seed) =>
      saveTemplate(open.account, open.workspace, latest(), typed, seed),
    );

  async function remove(): Promise<void> {
    const question = { title: t('templates.removeTitle'), message: t('templates.removeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('templates.remove'), destructive: true })))
      return;
    await open.account.api.call(deleteSignatureTemplate, { params: { id } });
    await refresh();
  }

  const items: MenuItem[] = [
    {
      label: t('inPerson:title'),
      icon: 'create-outline',
      onSelect: () => navigation.navigate('InPerson', { templateId: id }),
    },
    {
      label: t('templates.edit'),
      icon: 'scan-outline',
      onSelect: () => attempt(() => navigation.navigate('EditTemplate', { id })),
    },
    { label: t('templates.rename'), icon: 'pencil-outline', onSelect: () => attempt(rename) },
    { label: t('templates.duplicate'), icon: 'copy-outline', onSelect: () => attempt(duplicate) },
    {
      label: t('templates.remove'),
      icon: 'trash-outline',
      destructive: true,
      onSelect: () => attempt(remove),
    },
  ];
  return <MenuButton label={t('templates.menu', { name })} items={items} />;
}

interface Props {
  template: Template;
  onPress(): void;
  action?: ReactNode;
}

export function TemplateRow({
  template: { name, document, fields, roles = [] },
  ...props
}: Props): ReactNode {
  const { t } = useTranslation('signatures');
  return (
    <Row
      {...props}
      chevron={!props.action}
      icon="copy-outline"
      tone="muted"
      title={name}
      subtitle={joinFacts(
        roles.filter(Boolean).join(', '),
        t('pages', { count: document.pageCount }),
        fields.length > 0 && t('fields.count', { count: fields.length }),
      )}
      aria-label={t('templates.use', { name })}
    />
  );
}
