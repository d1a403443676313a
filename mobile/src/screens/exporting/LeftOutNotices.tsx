import { unfinishedCount } from '@glassine/core/uploads/queue/snapshot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { joinFacts } from '../../locales/format';
import { useWaitingReleaseIds } from '../../state/signatures/inPerson';
import { useAppSelector } from '../../state/store';
import { useWorkspaces } from '../../state/workspaces/useWorkspace';

/** What is only on this device, and so in no export. */
export function UnsentNotice({ before }: { before: 'export' | 'deletion' }): ReactNode {
  const { t } = useTranslation('exporting');
  const releases = useWaitingReleaseIds().length;
  const files = useAppSelector(({ uploadQueue }) => unfinishedCount(uploadQueue));
  if (files + releases === 0) return null;
  const things = joinFacts(
    files > 0 && t('files', { count: files }),
    releases > 0 && t('releases', { count: releases }),
  );
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('unsent.title', { things })}
      message={t(`unsent.${before}`)}
    />
  );
}

/** A member's export of the whole studio has only their own workspaces. */
export function OthersWorkspacesNotice(): ReactNode {
  const { t } = useTranslation('exporting');
  const names = useWorkspaces().flatMap(({ name, role }) => (role === 'owner' ? [] : name));
  if (names.length === 0) return null;
  return (
    <Banner
      tone="muted"
      icon="people-outline"
      title={t('others.title', { names: names.join(', ') })}
      message={t('others.message', { count: names.length })}
    />
  );
}
