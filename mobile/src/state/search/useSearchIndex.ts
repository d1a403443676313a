import { wholeStudio } from '@glassine/core/clients/belongings';
import { searchIndexOf, type SearchIndex } from '@glassine/core/search/searchItems';
import { indexWork, type WorkIndex } from '@glassine/core/search/searchStudio';
import type { Workspace } from '@glassine/core/workspaces/workspace';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useClientIndex } from '../clients/useClientIndex';
import { useLibraries } from '../library/useLibrary';
import { useWorkspaceHub, useWorkspaces } from '../workspaces/useWorkspace';

/** Behind other tabs the results stand still, and keep their place for a return. */
function useWhileShown<Value>(latest: Value): Value {
  const [shown, setShown] = useState(latest);
  if (useIsFocused() && shown !== latest) setShown(latest);
  return shown;
}

interface StudioIndex {
  work: WorkIndex;
  files: SearchIndex;
  /** One whose files are not all on this device yet. */
  lacking: Workspace | undefined;
}

/** All that the person has, in every workspace. It is made as Search opens, and not at the first key. */
export function useSearchIndex(): StudioIndex {
  const hub = useWorkspaceHub();
  const workspaces = useWorkspaces();
  const latest = useLibraries(workspaces.map(({ id }) => id));
  const libraries = useWhileShown(latest);
  const clients = useWhileShown(useClientIndex());
  const files = useMemo(() => searchIndexOf(...libraries), [libraries]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A link is named after a file in them.
  const work = useMemo(() => indexWork(wholeStudio(hub), clients), [hub, clients, libraries]);
  return { work, files, lacking: workspaces.find((_, at) => !latest[at]?.isComplete) };
}
