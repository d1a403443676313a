import { sourceFromFile, pickedFolder, type SourceFile, type Picked } from '../picking/source';

export type PickKind = 'photos' | 'files' | 'folder';

interface FileInput extends Pick<EventTarget, 'addEventListener'> {
  files: ArrayLike<File> | null;
  click(): void;
  remove(): void;
}

// Apple's systems count HEIC and RAW files as `image/*`, and the others need them named.
const PHOTO_TYPES = 'image/*,video/*,.dng,.cr2,.cr3,.nef,.nrw,.arw,.raf,.orf,.rw2,.pef';
const HEIC_TYPES = 'image/heic,image/heif,.heic,.heif,.hif';

/**
 * Safari on a Mac converts each photo whose type is not named into the first named type that it
 * can write, even one named by its extension. So HEIC is named only to engines known to be others.
 */
export const photoTypes = (): string =>
  /(Chrome|Firefox)\//.test(navigator.userAgent) ? `${PHOTO_TYPES},${HEIC_TYPES}` : PHOTO_TYPES;

function toPicked(file: File): SourceFile {
  return { ...sourceFromFile(file), folders: file.webkitRelativePath.split('/').slice(0, -1) };
}

/** Takes a new `<input>`, straight from a click. Resolves with nothing if the person cancels. */
export function pickInBrowser<Input extends FileInput>(
  body: { append(input: NoInfer<Input>): void },
  input: Input,
  kind: PickKind | 'camera',
): Promise<SourceFile[]> {
  Object.assign(input, {
    type: 'file',
    hidden: true,
    multiple: true,
    accept: kind === 'photos' ? photoTypes() : '',
    webkitdirectory: kind === 'folder',
    ...(kind === 'camera' && { multiple: false, accept: 'image/*', capture: 'user' }),
  });
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], toPicked));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input that is outside the page.
    body.append(input);
    input.click();
  });
}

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

interface Marked {
  closest?(selector: string): { dataset: { drop?: string } } | null;
}

export interface DropListener {
  onHover(isOver: boolean): void;
  /** Called before the other two, with the nearest `data-drop` at or above what the pointer is on. */
  onAim?(mark: string | undefined): void;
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
export function watchDrops(
  window: EventTarget,
  { onHover, onAim, onDrop }: DropListener,
  withHandle = (_item: object, reading: Promise<Picked>): Promise<Picked> => reading,
): () => void {
  const watching = new AbortController();
  // Each element that the pointer crosses sends its own enter and leave.
  let depth = 0;

  function on(type: string, handle: (items: ArrayLike<DraggedItem>) => void): void {
    const listener = (event: Drag): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      onAim?.((event.target as Marked | null)?.closest?.('[data-drop]')?.dataset.drop);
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
    const reading = Array.from(items, (item) => withHandle(item, readItem(item)));
    const dropped = Promise.all(reading).then((all) => pickedFolder([], all));
    onDrop(
      dropped.then(({ files }) => files),
      // A failure is reported once, through the files.
      dropped.then(({ emptyFolders }) => emptyFolders).catch(() => []),
    );
  });
  return () => watching.abort();
}
