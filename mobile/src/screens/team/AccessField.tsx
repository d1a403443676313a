import { MEMBER_ROLES, type MemberRole } from '@glassine/core/api/team';
import type { TeamAccess } from '@glassine/core/team/team';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Field } from '../../components/form/Field';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { SettingRow } from '../../components/rows/SettingRow';

interface Props {
  workspaces: Workspace[];
  access: TeamAccess;
  error?: string;
  /** Without this, the field only shows what is granted. A null role is no access. */
  onChange?(workspace: Workspace, role: MemberRole | null): void;
}

export function AccessField({ workspaces, access, error, onChange }: Props): ReactNode {
  const { t } = useTranslation('team');
  const options = [...MEMBER_ROLES, null].map((value) => ({
    value,
    label: t(`access.${value ?? 'none'}`),
  }));

  function row(workspace: Workspace): ReactNode {
    const role = access[workspace.id] ?? null;
    const look = { icon: 'albums-outline', label: workspace.name } as const;
    if (!onChange)
      return role && <SettingRow key={workspace.id} {...look} value={t(`access.${role}`)} />;
    return (
      <ChoiceRow
        key={workspace.id}
        {...look}
        options={options}
        value={role}
        onChange={(next) => next !== role && onChange(workspace, next)}
      />
    );
  }

  return (
    <Field label={t('access.title')} hint={t('access.hint')} error={error}>
      <Group>
        {workspaces.length > 0 ? workspaces.map(row) : <SettingRow label={t('access.nowhere')} />}
      </Group>
    </Field>
  );
}
