import { pickedFolder, sourceFromFile, type Picked, type SourceFile } from '../picking/source';

type Reading<T> = (resolve: (value: T) => void, reject: (error: unknown) => void) => void;

interface Entry {
  name: string;
  file?: Reading<File>;
  createReader?(): { readEntries: Reading<Entry[]> };
}

interface DraggedItem {
  getAsFile(): File | null;
  webkitGetAsEntry(): Entry | null;
}

type Drag = Event & { dataTransfer?: { types: string[]; items: ArrayLike<DraggedItem> } | null };

export interface DropListener {
  onHover(isOver: boolean): void;
  onDrop(files: Promise<SourceFile[]>, emptyFolders: Promise<string[][]>): void;
}

async function readEntry(entry: Entry, folders: string[]): Promise<Picked> {
  const reader = entry.createReader?.();
  if (!reader) {
    const file = await new Promise<File>((...callbacks) => entry.file?.(...callbacks));
    return { files: [{ ...sourceFromFile(file), folders }] };
  }
  const path = [...folders, entry.name];
  const inside: Picked[] = [];
  // A reader gives a hundred entries at a time, and an empty list at the end.
  for (;;) {
    const some = await new Promise<Entry[]>((...callbacks) => reader.readEntries(...callbacks));
    if (some.length === 0) return pickedFolder(path, inside);
    inside.push(...(await Promise.all(some.map((one) => readEntry(one, path)))));
  }
}

async function readItem(item: DraggedItem): Promise<Picked> {
  const entry = item.webkitGetAsEntry();
  if (entry?.createReader) return readEntry(entry, []);
  const file = item.getAsFile();
  return { files: file ? [sourceFromFile(file)] : [] };
}

/** Takes files and folders dropped anywhere on the window, until the returned function is called. */
export function watchDrops(window: EventTarget, { onHover, onDrop }: DropListener): () => void {
  const watching = new AbortController();
  // Each element that the pointer crosses sends its own enter and leave.
  let depth = 0;

  function on(type: string, handle: (items: ArrayLike<DraggedItem>) => void): void {
    const listener = (event: Drag): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer.items);
    };
    window.addEventListener(type, listener, { signal: watching.signal });
  }

  on('dragenter', () => onHover(++depth > 0));
  on('dragover', () => onHover(true));
  on('dragleave', () => onHover((depth = Math.max(0, depth - 1)) > 0));
  on('drop', (items) => {
    depth = 0;
    onHover(false);
    const dropped = Promise.all(Array.from(items, readItem)).then((all) => pickedFolder([], all));
    onDrop(
      dropped.then(({ files }) => files),
      // A failure is reported once, through the files.
      dropped.then(({ emptyFolders }) => emptyFolders).catch(() => []),
    );
  });
  return () => watching.abort();
}
