import { isCancellation } from '@glassine/core/cancelling';
import { photoTypes, pickInBrowser, type PickKind } from '@glassine/core/uploads/browser/pickers';
import { pickedFolder, sourceFromFile, type Picked } from '@glassine/core/uploads/picking/source';
import { through, type Handle } from './handles';

declare const window: {
  showOpenFilePicker?(options: object): Promise<Extract<Handle, { kind: 'file' }>[]>;
};

/** Undefined where this picker cannot open: in other browsers, under a policy or under automation. */
async function pickHandles(kind: PickKind): Promise<Picked | undefined> {
  const extensions = photoTypes()
    .split(',')
    .filter((type) => type.startsWith('.'));
  const types = kind === 'photos' ? [{ accept: { 'image/*': extensions, 'video/*': [] } }] : [];
  const handles = await window
    .showOpenFilePicker?.({ multiple: true, types })
    .catch((error: Error) =>
      isCancellation(error) && !error.message.includes('Intercepted') ? [] : undefined,
    );
  const picked = handles?.map(async (handle) =>
    through(handle, { files: [sourceFromFile(await handle.getFile())] }),
  );
  return picked && pickedFolder([], await Promise.all(picked));
}

/** A folder comes from an `<input>`, which gives no handle and no empty folder, but every file. */
export async function pick(kind: PickKind): Promise<Picked> {
  // Safari opens a picker only within the press, so nothing is awaited there first.
  const kept = kind !== 'folder' && window.showOpenFilePicker && (await pickHandles(kind));
  return (
    kept || { files: await pickInBrowser(document.body, document.createElement('input'), kind) }
  );
}

/** A drop gives both: every file and folder, and a handle. */
export async function withHandle(item: object, reading: Promise<Picked>): Promise<Picked> {
  const dropped = item as { getAsFileSystemHandle?(): Promise<Handle | null> };
  const [root, picked] = await Promise.all([
    dropped.getAsFileSystemHandle?.().catch(() => null),
    reading,
  ]);
  return root ? through(root, picked) : picked;
}
