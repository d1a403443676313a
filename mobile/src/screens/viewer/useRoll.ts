import { isFile, type FileItem, type Item } from '@glassine/core/library/item';
import { useEffect, useMemo, useState } from 'react';
import type { Viewing } from '../../state/viewer/useViewer';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';

interface Roll {
  files: readonly FileItem[];
  /** When the file on show is deleted, the next one takes its place. */
  index: number;
  turnTo(fileId: string): void;
}

/** What the viewer turns through. Its files are renamed, deleted and restored, but none is added. */
export function useRoll({ files: opened, fileId }: Viewing): Roll {
  const workspace = useWorkspaceHub().open(opened[0]?.workspaceId ?? '');
  const [wantedId, turnTo] = useState(fileId);
  const [current, setCurrent] = useState<readonly (Item | undefined)[]>(opened);

  useEffect(() => {
    function catchUp(): void {
      const library = workspace?.library;
      if (!library?.isComplete) return;
      const now = opened.map(({ id }) => library.get(id));
      setCurrent((before) => (now.every((item, place) => item === before[place]) ? before : now));
    }
    return workspace?.subscribe(catchUp);
  }, [workspace, opened]);

  return useMemo(() => {
    const files = current.filter(isFile);
    const position = opened.findIndex(({ id }) => id === wantedId);
    const index = Math.min(current.slice(0, position).filter(isFile).length, files.length - 1);
    return { files, index, turnTo };
  }, [opened, current, wantedId]);
}
