import { fileIdsOf } from '@glassine/core/galleries/arrangement';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Item } from '@glassine/core/library/item';
import { heldBelow, onlyHeld } from '@glassine/core/requests/held';
import { isAtLeast } from '@glassine/core/rules/roles';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { useArrangement } from '../../state/galleries/useGalleries';
import { useLibrary } from '../../state/library/useLibrary';
import { askToRelease, countHeld, useIsFolderShared } from '../../state/requests/held';
import { useRequestChange } from '../../state/requests/queries';
import { isGallery, type Shareable } from '../../state/sharing/useShare';

interface Props {
  open: OpenWorkspace;
  style?: StyleProp<ViewStyle>;
}

const mayRelease = ({ workspace }: OpenWorkspace): boolean => isAtLeast(workspace.role, 'editor');

/** Says that links leave out these received items, with the way to let them in. */
export function HeldNotice({ open, held, style }: Props & { held: readonly Item[] }): ReactNode {
  const { t } = useTranslation('requests', { keyPrefix: 'held' });
  const releasing = useRequestChange(() => askToRelease(open, held));
  if (held.length === 0) return null;
  const action = { label: t('release'), busy: releasing.isPending, onPress: releasing.submit };
  return (
    <View style={style}>
      <Banner
        icon="eye-off-outline"
        title={t('title', { what: countHeld(held) })}
        message={t('message')}
        action={mayRelease(open) ? action : undefined}
      />
    </View>
  );
}

interface FolderProps extends Props {
  folderId: string | null;
  /** One request's files, so that its screen never shows another request's in links. */
  among?: readonly { id: string }[];
}

/** Silent unless a link leads to the folder, since only then is anything being left out. */
export function FolderHeldNotice({ folderId, among, ...props }: FolderProps): ReactNode {
  const library = useLibrary(props.open.workspace.id);
  const held = useMemo(() => {
    const ids = among && new Set(among.map(({ id }) => id));
    return heldBelow(library, library.path(folderId).slice(-1)).filter(
      ({ id }) => !ids || ids.has(id),
    );
  }, [library, folderId, among]);
  const isAsked = held.length > 0 && mayRelease(props.open);
  const isShared = useIsFolderShared(props.open, isAsked ? folderId : null);
  return isShared && <HeldNotice {...props} held={held} />;
}

function GalleryHeldNotice({ open, gallery }: Props & { gallery: Gallery }): ReactNode {
  const library = useLibrary(open.workspace.id);
  const { data: arrangement } = useArrangement(open, gallery.id);
  const fileIds = arrangement ? fileIdsOf(arrangement) : [];
  return <HeldNotice open={open} held={onlyHeld(fileIds.flatMap((id) => library.get(id) ?? []))} />;
}

/** What a link to this subject leaves out. */
export function LinkHeldNotice({ open, subject }: Props & { subject: Shareable }): ReactNode {
  const library = useLibrary(open.workspace.id);
  const held = useMemo(
    () => (isGallery(subject) ? [] : heldBelow(library, subject)),
    [library, subject],
  );
  if (isGallery(subject)) return <GalleryHeldNotice open={open} gallery={subject} />;
  return <HeldNotice open={open} held={held} />;
}
