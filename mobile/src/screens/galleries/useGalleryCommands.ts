import { galleryTitle, type Gallery } from '@glassine/core/galleries/gallery';
import { isWorking } from '@glassine/core/sharing/linkStatus';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { confirm, prompt } from '../../components/sheet/ask';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MenuItem } from '../../services/types/views';
import { useServices } from '../../services/useServices';
import { useOpenAsOwner } from '../../state/activity/useOpenAsOwner';
import { useDuplicateGallery } from '../../state/galleries/useNewGallery';
import { useHasEnded } from '../../state/galleries/useGalleries';
import { useKeepMenuItem } from '../../state/kept/useKept';
import { useLinks } from '../../state/sharing/useLinks';
import { useShare } from '../../state/sharing/useShare';
import { useAttempt } from '../../state/useAttempt';
import { useGalleryClientMenu } from '../clients/useGalleryClientMenu';
import { linkLabel } from '../sharing/describeRights';
import type { Photos } from './photos/usePhotos';

export interface GalleryCommands {
  publish(): void;
  share(): void;
  preview(): void;
  /** One for each of its working links. */
  previewAs: MenuItem[];
  rename(): void;
  isOpeningPreview: boolean;
  menu: MenuItem[];
}

const inGroups = (...groups: MenuItem[][]): MenuItem[] =>
  groups.flatMap((items, group) =>
    items.map((item, index) => ({ ...item, startsGroup: group > 0 && index === 0 })),
  );

export function useGalleryCommands(
  { editor, setOpenStep }: Photos,
  gallery: Gallery,
): GalleryCommands {
  const { t } = useTranslation(['galleries', 'common', 'audiences', 'folders']);
  const navigation = useAppNavigation();
  const { folders } = useServices().uploader;
  const attempt = useAttempt();
  const keep = useKeepMenuItem()({ ...gallery, kind: 'gallery', name: gallery.title });
  const openShareSheet = useShare();
  const duplicate = useDuplicateGallery(editor.open, gallery);
  const { toClient, archive } = useGalleryClientMenu(editor.open, gallery);
  const hasEnded = useHasEnded(gallery);
  const openAsOwner = useOpenAsOwner();
  const previewing = useMutation({ mutationFn: editor.previewUrl });

  const share = (): void => openShareSheet(gallery);
  const preview = (): void => attempt(() => previewing.mutateAsync(undefined).then(openAsOwner));
  const previewAs = (useLinks().data ?? [])
    .filter((link) => link.firstTargetId === gallery.id && isWorking(link, editor.open.clock.now()))
    .map((link): MenuItem => ({
      label: t('audiences:previewAsLink', { name: linkLabel(link) }),
      icon: 'eye-outline',
      onSelect: () => attempt(() => previewing.mutateAsync(link).then(openAsOwner)),
    }));

  async function publish(): Promise<void> {
    const links = await editor.open.rows.fetch('links');
    if (!links.some((link) => link.firstTargetId === gallery.id && isWorking(link, Date.now())))
      return share();
    await editor.setPublished(true);
    toast.success(t('actions.republished'));
  }

  const rename = (): unknown =>
    prompt({
      title: t('actions.rename'),
      label: t('design.title'),
      initialValue: gallery.title,
      schema: galleryTitle,
      confirmLabel: t('common:save'),
      onSubmit: (title) => editor.restyle({ title }),
    });

  const isSure = (action: 'unpublish' | 'delete'): Promise<boolean> =>
    confirm({
      title: t(`actions.${action}Title`),
      message: t(`actions.${action}Message`),
      confirmLabel: t(`actions.${action}`),
      destructive: true,
    });

  async function unpublish(): Promise<void> {
    if (!(await isSure('unpublish'))) return;
    await editor.setPublished(false);
    toast.success(t('actions.unpublished'));
  }

  async function remove(): Promise<void> {
    if (!(await isSure('delete'))) return;
    await editor.remove();
    navigation.goBack();
    toast.success(t('actions.deleted'));
  }

  const sharing: MenuItem = { label: t('actions.share'), icon: 'share-outline', onSelect: share };
  const unpublishing: MenuItem = {
    label: t('actions.unpublish'),
    icon: 'eye-off-outline',
    onSelect: () => attempt(unpublish),
  };
  const plainPreview: MenuItem = {
    label: t('actions.preview'),
    icon: 'eye-outline',
    onSelect: preview,
  };
  const keepInStep: MenuItem = {
    label: t('folders:title'),
    icon: 'sync-outline',
    onSelect: () => setOpenStep({ kind: 'keepInStep' }),
  };
  const isPublished = gallery.publishedAt !== null;
  const forClient: MenuItem[] = [
    ...(isPublished && !hasEnded ? [sharing] : []),
    ...(previewAs.length > 0 ? previewAs : [plainPreview]),
    toClient,
  ];
  const forPhotos: MenuItem[] = [
    {
      label: t('retouched.start'),
      icon: 'swap-horizontal-outline',
      onSelect: () => setOpenStep({ kind: 'replaceByName' }),
    },
    ...(folders ? [keepInStep] : []),
    {
      label: t('lineUp.title'),
      icon: 'time-outline',
      onSelect: () => setOpenStep({ kind: 'lineUp' }),
    },
    {
      label: t('leftOut.title'),
      icon: 'remove-circle-outline',
      onSelect: () => setOpenStep({ kind: 'leftOut' }),
    },
  ];
  const forGallery: MenuItem[] = [
    { label: t('actions.rename'), icon: 'pencil-outline', onSelect: rename },
    { label: t('actions.duplicate'), icon: 'copy-outline', onSelect: duplicate },
    keep,
  ];
  const endings: MenuItem[] = [
    ...(isPublished ? [unpublishing] : []),
    archive,
    {
      label: t('actions.delete'),
      icon: 'trash-outline',
      destructive: true,
      onSelect: () => attempt(remove),
    },
  ];

  return {
    publish: () => attempt(publish),
    share,
    preview,
    previewAs,
    rename,
    menu: editor.canEdit ? inGroups(forClient, forPhotos, forGallery, endings) : [keep],
    isOpeningPreview: previewing.isPending,
  };
}
