import { listActivity } from '@glassine/core/api/contracts/activity';
import type { PushTarget } from '@glassine/core/api/contracts/notifications';
import { isReadable } from '@glassine/core/api/contracts/unreadable';
import { SECOND, systemClock } from '@glassine/core/clock';
import { wantsToHear } from '@glassine/core/notifications/wantsToHear';
import { isFile } from '@glassine/core/library/item';
import { ignoreFailure, paced } from '@glassine/core/pacing';
import { TOPIC_OF } from '@glassine/core/rules/activityKinds';
import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from '../../components/feedback/toast';
import { joinFacts } from '../../locales/format';
import { useAccount } from '../../state/accounts/useAccount';
import { useGalleries } from '../../state/galleries/useGalleries';
import { usePreferences } from '../../state/notifications/usePreferences';
import { PicturesContext } from '../../state/previews/picturesContext';
import { useWorkspaceHub } from '../../state/workspaces/useWorkspace';
import { radius, size } from '../../theme';
import { Thumbnail } from '../previews/Thumbnail';
import { describeEntry } from './describeEntry';

type Task = () => Promise<void>;

/** Runs only the newest of the tasks that pile up within a second. */
function newestOnly(): (task: Task) => void {
  let newest: Task;
  const run = paced(systemClock, SECOND, () => newest());
  return (task) => {
    newest = task;
    run();
  };
}

/** Says what a client just did, with the title and the photo that only this device can decrypt. */
export function useActivityToast(
  onPress: (target: PushTarget) => void,
): (target: PushTarget) => void {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const { data: galleries = [] } = useGalleries();
  const pictures = use(PicturesContext);
  const { data: preferences } = usePreferences();
  const [paceHearts] = useState(newestOnly);
  // The same news comes by the event stream and again by push.
  const [announced] = useState(() => new Map<string, number>());

  async function show(target: PushTarget): Promise<void> {
    const open = hub.open(target.workspaceId);
    const { entries } = await api.call(listActivity, { query: { entryId: target.entryId } });
    const entry = entries.find(isReadable);
    if (!open || !entry || announced.get(entry.id) === entry.updatedAt) return;
    announced.set(entry.id, entry.updatedAt);

    const photo = open.library.get(entry.fileIds[0] ?? '');
    toast.info(describeEntry(entry), {
      id: TOPIC_OF[entry.kind] === 'hearts' ? 'hearts' : entry.id,
      description:
        joinFacts(
          galleries.find(({ id }) => id === entry.subjectId)?.title,
          open.rows.get('links', entry.linkId ?? '')?.name,
        ) || undefined,
      onPress: () => onPress(target),
      ...(isFile(photo) && {
        // Toasts are drawn above the providers of an unlocked account.
        leading: (
          <PicturesContext value={pictures}>
            <Thumbnail file={photo} style={styles.photo} />
          </PicturesContext>
        ),
      }),
    });
  }

  return (target) => {
    if (preferences && !wantsToHear(preferences, { ...target, kind: target.entryKind })) return;
    if (TOPIC_OF[target.entryKind] === 'hearts') paceHearts(() => show(target));
    else show(target).catch(ignoreFailure);
  };
}

const styles = StyleSheet.create({
  photo: { width: size.tile, height: size.tile, borderRadius: radius.thumbnail },
});
