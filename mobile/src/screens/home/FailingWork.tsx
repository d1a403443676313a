import { isApiError, isTemporary } from '@glassine/core/api/errors';
import type { Failure } from '@glassine/core/background/scheduler';
import { groupBy } from '@glassine/core/lists';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerAction } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { useNetwork } from '../../services/useNetwork';
import { useCopyDiagnostics } from '../../state/background/useCopyDiagnostics';
import { useFailing, useScheduler, type TaskName } from '../../state/background/useScheduler';

type Subject = TaskName | 'server';

/** Where the things that a task holds up are listed. */
const SEGMENTS: Partial<Record<Subject, 'requests' | 'links' | 'signatures'>> = {
  adoptDrops: 'requests',
  retryDrops: 'requests',
  settleGrants: 'links',
  checkSignatures: 'signatures',
};

const tasksOf = (failures: readonly Failure<TaskName>[]): TaskName[] => [
  ...new Set(failures.map(({ task }) => task)),
];

function useWayOn(subject: Subject, error: unknown): BannerAction | undefined {
  const { t } = useTranslation('background');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const segment = SEGMENTS[subject];
  if (isApiError(error, 'storage_full')) {
    return { label: t('see.plan'), onPress: () => navigation.navigate('Plan') };
  }
  return segment && { label: t(`see.${segment}`), onPress: () => openTab('Clients', { segment }) };
}

function Notice({
  subject,
  failures,
}: {
  subject: Subject;
  failures: Failure<TaskName>[];
}): ReactNode {
  const { t } = useTranslation(['background', 'common']);
  const scheduler = useScheduler();
  const copyDiagnostics = useCopyDiagnostics();
  const error = failures[0]?.error;
  const wayOn = useWayOn(subject, error);
  const retry = useMutation({
    async mutationFn(tasks: TaskName[]) {
      const successes = await Promise.all(tasks.map((task) => scheduler.retry(task)));
      const action = { label: t('diagnostics.copy'), onPress: copyDiagnostics };
      if (successes.every(Boolean)) toast.success(t('recovered'));
      else toast.error(t('stillFailing'), { action });
    },
  });

  const words = subject === 'server' ? subject : (`tasks.${subject}` as const);
  // A refusal names its cause, in words that were written for people.
  const cause = isApiError(error) && !isTemporary(error) ? `${error.message} ` : '';
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t(`${words}.title`)}
      message={cause + t(`${words}.detail`)}
      action={{
        label: t('common:tryAgain'),
        busy: retry.isPending,
        onPress: () => retry.mutate(tasksOf(failures)),
      }}
      otherAction={wayOn}
    />
  );
}

/** A notice for each kind of background work that keeps failing. */
export function FailingWork(): ReactNode {
  const failing = useFailing();
  if (!useNetwork().online) return null;
  // A server that is down fails every task, which is one thing to say.
  const isServerDown = tasksOf(failing.filter(({ error }) => isTemporary(error))).length > 1;
  const notices = groupBy(failing, ({ task, error }): Subject =>
    isServerDown && isTemporary(error) ? 'server' : task,
  );
  return [...notices].map(([subject, failures]) => (
    <Notice key={subject} subject={subject} failures={failures} />
  ));
}
