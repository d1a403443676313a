import type { StudioNeed } from '@glassine/core/clients/needs';
import { lacksLink } from '@glassine/core/signatures/timeline';
import type { ReactNode } from 'react';
import { i18n } from '../../../locales/i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useLibrary } from '../../../state/library/useLibrary';
import { useLinkTarget } from '../../../state/sharing/useLinkTarget';
import { size } from '../../../theme';
import { Photo } from '../../activity/Photo';
import { useOpenPhoto } from '../../activity/useOpenPhoto';
import { useExtendRequest } from '../../sharing/useExtend';
import { ExpiryNeedRow } from './ExpiryNeedRow';
import { NeedRow } from './NeedRow';

const t = i18n.getFixedT(null, 'home', 'needs');

type Props<Kind> = { need: StudioNeed & { kind: Kind } };

const nameOf = ({ actor }: { actor: string }): string => actor || t('someone');

const pictureOf = (workspaceId: string, fileId: string | null): ReactNode =>
  fileId && <Photo workspaceId={workspaceId} fileId={fileId} style={{ width: size.touch }} />;

function Selection({ need: { gallery, selection } }: Props<'selection'>): ReactNode {
  const { navigate } = useAppNavigation();
  const { id: selectionId, visitorId, listId, linkId, count } = selection;
  const list = listId && { listId, ...(linkId && { linkId }) };
  const onPress = (): void =>
    navigate('Picks', { id: gallery.id, visitorId, selectionId, ...list });
  return (
    <NeedRow
      icon="checkmark-done-outline"
      picture={pictureOf(gallery.workspaceId, selection.fileId)}
      title={t('selection', { name: nameOf(selection), count })}
      detail={gallery.title}
      action={{ label: t('review'), onPress }}
    />
  );
}

function Comments({ need: { gallery, first, comments } }: Props<'comments'>): ReactNode {
  const { navigate } = useAppNavigation();
  const openPhoto = useOpenPhoto();
  const library = useLibrary(gallery.workspaceId);

  function onPress(): void {
    const photos = comments.flatMap(({ photoId, fileId }) =>
      photoId && fileId && library.get(fileId) ? { photoId, fileId } : [],
    );
    if (photos[0]) openPhoto(gallery, { photos, photoId: photos[0].photoId, withThread: true });
    else navigate('Gallery', { id: gallery.id, tab: 'activity' });
  }

  return (
    <NeedRow
      icon="chatbubble-outline"
      picture={pictureOf(gallery.workspaceId, first.fileId)}
      title={t('comments', { name: nameOf(first), count: first.count })}
      detail={gallery.title}
      action={{ label: t('answer'), onPress }}
    />
  );
}

function Signature({
  need: { kind, request },
}: Props<'countersign' | 'unsentSignature'>): ReactNode {
  const { navigate } = useAppNavigation();
  const { id, title, signers } = request;
  const isUnsent = kind === 'unsentSignature';
  const emails = isUnsent ? signers.filter(lacksLink).map(({ email }) => email) : request.emails;
  return (
    <NeedRow
      icon="create-outline"
      tone={isUnsent ? 'warning' : 'accent'}
      title={t(kind, { title })}
      detail={emails.join(', ')}
      action={{
        label: t(isUnsent ? 'send' : 'sign'),
        onPress: () => navigate(isUnsent ? 'Signature' : 'SignaturePdf', { id }),
      }}
    />
  );
}

function TimeToSign({ need: { request, email } }: Props<'timeToSign'>): ReactNode {
  const { navigate } = useAppNavigation();
  const onPress = (): void => navigate('NewSignature', { requestId: request.id });
  return (
    <NeedRow
      tone="warning"
      icon="hourglass-outline"
      title={t('expiry.moreTimeAsked', { title: request.title })}
      detail={email}
      action={{ label: t('sendAgain'), onPress }}
    />
  );
}

function TimeToSend({ need: { request } }: Props<'timeToSend'>): ReactNode {
  const extend = useExtendRequest(request);
  return (
    <NeedRow
      tone="warning"
      icon="hourglass-outline"
      title={t('expiry.moreTimeAsked', { title: request.title })}
      detail={t('fileRequest')}
      action={{ label: t('expiry.extend'), onPress: extend }}
    />
  );
}

function UnopenedLink({ need: { link } }: Props<'unopenedLink'>): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <NeedRow
      icon="paper-plane-outline"
      title={t('unopenedLink', { title: useLinkTarget(link).title })}
      detail={link.name || link.recipients.join(', ')}
      action={{ label: t('send'), onPress: () => navigate('Link', { id: link.id }) }}
    />
  );
}

function Guessing({ need: { link } }: Props<'guessing'>): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <NeedRow
      tone="warning"
      icon="key-outline"
      title={t('guessing')}
      detail={useLinkTarget(link).title}
      action={{ label: t('view'), onPress: () => navigate('Link', { id: link.id }) }}
    />
  );
}

export function ClientNeedRow({ need }: { need: StudioNeed }): ReactNode {
  switch (need.kind) {
    case 'selection':
      return <Selection need={need} />;
    case 'comments':
      return <Comments need={need} />;
    case 'countersign':
    case 'unsentSignature':
      return <Signature need={need} />;
    case 'expiry':
      return <ExpiryNeedRow link={need.link} warning={need.warning} />;
    case 'timeToSign':
      return <TimeToSign need={need} />;
    case 'timeToSend':
      return <TimeToSend need={need} />;
    case 'guessing':
      return <Guessing need={need} />;
    case 'unopenedLink':
      return <UnopenedLink need={need} />;
  }
}
