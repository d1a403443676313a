import type { ReactNode } from 'react';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonRows } from '../../components/feedback/Skeleton';
import { toast } from '../../components/feedback/toast';
import { useLibrary } from '../../state/library/useLibrary';
import { useRefreshLibrary } from '../../state/library/useRefreshLibrary';

/** Stands in for what the index does not hold yet: a skeleton, or why it could not be fetched. */
export function LibraryPending({
  workspaceId,
  skeleton = <SkeletonRows />,
}: {
  workspaceId?: string;
  skeleton?: ReactNode;
}): ReactNode {
  const { error } = useLibrary(workspaceId);
  const refresh = useRefreshLibrary(workspaceId);
  if (!error) return skeleton;
  return <ErrorState error={error} onRetry={() => refresh().catch(toast.error)} />;
}
