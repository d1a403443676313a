import { sourceFromFile, type SourceFile } from '../picking/source';

export type PickKind = 'photos' | 'files' | 'folder';

interface FileInput extends Pick<EventTarget, 'addEventListener'> {
  files: ArrayLike<File> | null;
  click(): void;
  remove(): void;
}

// Systems leave HEIC and RAW files out of `image/*`, and Safari converts HEIC unless it is named.
const PHOTO_TYPES =
  'image/*,video/*,image/heic,image/heif,.heic,.heif,.hif,.dng,.cr2,.cr3,.nef,.nrw,.arw,.raf,.orf,.rw2,.pef';

function toPicked(file: File): SourceFile {
  return { ...sourceFromFile(file), folders: file.webkitRelativePath.split('/').slice(0, -1) };
}

/** Takes a new `<input>`, straight from a click. Resolves with nothing if the person cancels. */
export function pickInBrowser<Input extends FileInput>(
  body: { append(input: NoInfer<Input>): void },
  input: Input,
  kind: PickKind,
): Promise<SourceFile[]> {
  Object.assign(input, {
    type: 'file',
    hidden: true,
    multiple: true,
    accept: kind === 'photos' ? PHOTO_TYPES : '',
    webkitdirectory: kind === 'folder',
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
