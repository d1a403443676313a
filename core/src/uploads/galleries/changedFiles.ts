// Which of a gallery's photos each file of its folder was, before that file was written again.
import { fileIdsOf, photoIdOf, type Arrangement } from '../../galleries/arrangement';
import { filesAmong, originalNameOf, studioOf, type FileItem } from '../../library/item';
import type { Tree } from '../../library/library';
import { cameraTime } from '../../library/sortItems';
import { groupBy } from '../../lists';
import type { Previews } from '../../previews/previews';
import { comparableName, repairName } from '../../rules/names';
import type { SourceFile } from '../picking/source';
import { addressOf, type NewVersion } from './planPlaces';

interface Earlier {
  /** The photo's present file. Missing if the photo has been taken out of the gallery. */
  photo?: FileItem;
  /** False if only the name matches, as when the photo has been moved in the Library. */
  isInPlace: boolean;
}

/** Takes each file's folders below the shoot's. */
export function findEarlier(
  library: Tree,
  arrangement: Arrangement,
  shootId: string | null,
  paths: ReadonlyMap<SourceFile, string[]>,
): Map<SourceFile, Earlier> {
  const present = filesAmong(library, fileIdsOf(arrangement));
  const photos = new Map(present.map((one) => [photoIdOf(arrangement, one.id), one]));
  const known = [...filesAmong(library, arrangement.leftOutIds), ...present];
  const named = groupBy(known, (one) => comparableName(originalNameOf(one)));
  const placeOf = ({ parentId }: FileItem): string => {
    const path = library.path(parentId);
    const below = path.slice(path.findIndex(({ id }) => id === shootId) + 1);
    return addressOf(below.map(({ name }) => name));
  };

  const found = new Map<SourceFile, Earlier>();
  const claims = new Map<FileItem, Earlier>();
  function pair(file: SourceFile, sent: FileItem[], isInPlace: boolean): void {
    sent.sort((one, other) => one.createdAt - other.createdAt);
    const photo = sent.flatMap(({ id }) => photos.get(photoIdOf(arrangement, id)) ?? []).at(-1);
    const earlier: Earlier = { photo, isInPlace };
    found.set(file, earlier);
    if (!photo) return;
    // Where a photo and its retouched version both lie in the folder, the current one stands for it.
    const rival = claims.get(photo);
    if (rival) (sent.includes(photo) ? rival : earlier).photo = undefined;
    if (earlier.photo) claims.set(photo, earlier);
  }

  for (const [name, files] of groupBy(paths.keys(), (one) =>
    comparableName(repairName(one.name)),
  )) {
    const byPlace = groupBy(named.get(name) ?? [], placeOf);
    const unplaced: SourceFile[] = [];
    for (const file of files) {
      const address = addressOf(paths.get(file) ?? []);
      const there = byPlace.get(address);
      if (there) pair(file, there, true);
      else unplaced.push(file);
      byPlace.delete(address);
    }
    const [[file, rival], [moved, another]] = [unplaced, [...byPlace.values()]];
    if (file && moved && !rival && !another) pair(file, moved, false);
  }
  return found;
}

/** Says too whether the file looks like another shot that has been given the photo's name. */
export async function asVersionOf(
  previews: Pick<Previews, 'metadata'>,
  file: SourceFile,
  photo: FileItem,
): Promise<NewVersion> {
  const { capturedAt, camera } = (await previews.metadata(file)).facts;
  const [time, model] = [cameraTime(photo), studioOf(photo).camera?.model];
  if (model && camera?.model !== model) return { file, photo, differs: 'camera' };
  if (time && capturedAt?.slice(0, time.length) !== time) return { file, photo, differs: 'time' };
  return { file, photo };
}
