import { MEMBER_ROLES, type MemberRole } from '@glassine/core/api/contracts/team';
import type { TeamAccess } from '@glassine/core/team/team';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Group } from '../../components/content/Card';
import { Field } from '../../components/form/Field';
import { ChoiceRow } from '../../components/rows/ChoiceRow';
import { SettingRow } from '../../components/rows/SettingRow';

/** In a narrower window, a workspace's name needs the icon's room. */
const ICONS_FROM = 360;

interface Props {
  workspaces: Workspace[];
  access: TeamAccess;
  error?: string;
  /** Without this, the field only shows what is granted. A null role is no access. */
  onChange?(workspace: Workspace, role: MemberRole | null): void;
  onOpen?(workspace: Workspace): void;
}

export function AccessField({ workspaces, access, error, onChange, onOpen }: Props): ReactNode {
  const { t } = useTranslation('team');
  const icon = useWindowDimensions().width < ICONS_FROM ? undefined : 'albums-outline';
  const options = [...MEMBER_ROLES, null].map((value) => ({
    value,
    label: t(`access.${value ?? 'none'}`),
  }));

  function row(workspace: Workspace): ReactNode {
    const role = access[workspace.id] ?? null;
    const look = { icon, label: workspace.name } as const;
    if (!onChange) {
      const open = onOpen && (() => onOpen(workspace));
      return (
        role && (
          <SettingRow key={workspace.id} {...look} value={t(`access.${role}`)} onPress={open} />
        )
      );
    }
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
