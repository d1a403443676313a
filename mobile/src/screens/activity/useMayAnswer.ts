import { isAtLeast } from '@glassine/core/rules/roles';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';

/** Viewers read activity. Editors also reply, resolve and reopen. */
export const useMayAnswer = (workspaceId: string): boolean =>
  useWorkspaces().some(({ id, role }) => id === workspaceId && isAtLeast(role, 'editor'));
