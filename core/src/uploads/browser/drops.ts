import { sourceFromFile, type SourceFile } from '../picking/source';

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
  onDrop(files: Promise<SourceFile[]>): void;
}

async function filesIn(entry: Entry, folders: string[]): Promise<SourceFile[]> {
  const reader = entry.createReader?.();
  if (!reader) {
    const file = await new Promise<File>((...callbacks) => entry.file?.(...callbacks));
    return [{ ...sourceFromFile(file), folders }];
  }
  const files: SourceFile[][] = [];
  // A reader gives a hundred entries at a time, and an empty list at the end.
  for (;;) {
    const some = await new Promise<Entry[]>((...callbacks) => reader.readEntries(...callbacks));
    if (some.length === 0) return files.flat();
    files.push(...(await Promise.all(some.map((one) => filesIn(one, [...folders, entry.name])))));
  }
}

async function filesOf(item: DraggedItem): Promise<SourceFile[]> {
  const entry = item.webkitGetAsEntry();
  if (entry?.createReader) return filesIn(entry, []);
  const file = item.getAsFile();
  return file ? [sourceFromFile(file)] : [];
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
    onDrop(Promise.all(Array.from(items, filesOf)).then((lists) => lists.flat()));
  });
  return () => watching.abort();
}
