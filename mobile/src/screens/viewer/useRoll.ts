import { isFile, type FileItem, type Item } from '@glassine/core/library/item';
import { useEffect, useMemo, useState } from 'react';
import type { Viewing } from '../../state/viewer/useViewer';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';

interface Roll {
  files: readonly FileItem[];
  /** When the file on show is deleted, the next one takes its place. */
  index: number;
  turnTo(fileId: string): void;
  /** From now on, shows this file's renaming, deletion and return. */
  follow(file: FileItem): void;
}

/** What the viewer turns through. It ignores the Library's other changes, such as uploads. */
export function useRoll({ files: opened, fileId }: Viewing): Roll {
  const workspace = useWorkspaceHub().open(opened[0]?.workspaceId ?? '');
  const [wantedId, turnTo] = useState(fileId);
  const [followed, setFollowed] = useState(new Map<string, Item | undefined>());

  useEffect(() => {
    function catchUp(): void {
      const now = [...followed.keys()].map((id) => [id, workspace?.library.get(id)] as const);
      if (now.some(([id, item]) => item !== followed.get(id))) setFollowed(new Map(now));
    }
    catchUp();
    return workspace?.subscribe(catchUp);
  }, [workspace, followed]);

  return useMemo(() => {
    const current = opened.map((file) => (followed.has(file.id) ? followed.get(file.id) : file));
    const files = current.filter(isFile);
    const position = opened.findIndex(({ id }) => id === wantedId);
    return {
      files,
      index: Math.min(current.slice(0, position).filter(isFile).length, files.length - 1),
      turnTo,
      follow: (file) => setFollowed(new Map(followed).set(file.id, file)),
    };
  }, [opened, followed, wantedId]);
}
