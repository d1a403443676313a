import { clientName, type Client } from '@glassine/core/clients/client';
import { createClient, fileUnder } from '@glassine/core/clients/editClients';
import { addressesSentTo, broughtByGallery } from '@glassine/core/clients/galleryClient';
import { likelyClient, nameFromTitle } from '@glassine/core/clients/suggestions';
import { coverOf } from '@glassine/core/galleries/cover';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/content/Card';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/rows/Row';
import { prompt } from '../../components/sheet/ask';
import { useClientIndex } from '../../state/clients/useClientIndex';
import { useAttempt } from '../../state/useAttempt';
import { useRows } from '../../state/workspaces/useRows';
import { ItemPicture } from '../library/ItemPicture';
import { ChooseClientSheet } from './sheets/ChooseClientSheet';

interface Offer {
  /** Whose gallery it is already. */
  client: Client | undefined;
  label: string;
  hint: string;
  accept(): void;
  /** The workspace's clients, less the one who is offered. */
  others: Client[];
  join(clientId: string): void;
}

export const addGalleryTo = async (
  open: OpenWorkspace,
  id: string,
  galleryId: string,
): Promise<void> => fileUnder(open, id, (await broughtByGallery(open, galleryId)).ids);

/** A client for a gallery: the one whom it seems to be for, or a new one named from its title. */
export function useClientOffer(open: OpenWorkspace, gallery: Gallery): Offer {
  const { t } = useTranslation('clients');
  const attempt = useAttempt();
  const index = useClientIndex();
  const clients = useRows('clients').data;
  const links = useRows('links').data;
  const likely = useMemo(
    () => likelyClient(clients ?? [], gallery, addressesSentTo(links ?? [], gallery.id), index),
    [clients, links, gallery, index],
  );
  const name = likely?.name ?? nameFromTitle(gallery.title);

  const join = (id: string): void =>
    attempt(async () => {
      await addGalleryTo(open, id, gallery.id);
      toast.success(t('offer.added', { name: open.rows.get('clients', id)?.name ?? '' }));
    });

  const create = (): Promise<unknown> =>
    prompt({
      title: t('create'),
      label: t('form.name'),
      initialValue: name,
      schema: clientName,
      confirmLabel: t('form.submit'),
      async onSubmit(typed, seed) {
        const { ids, ...details } = await broughtByGallery(open, gallery.id);
        await createClient(open, { ...details, name: typed }, ids, seed);
      },
    });

  const words = likely ? 'join' : 'create';
  return {
    client: index.clientOf(gallery.id),
    label: t(`offer.${words}`, { name }),
    hint: t(`offer.${words}Hint`),
    accept: () => (likely ? join(likely.id) : attempt(create)),
    others: (clients ?? []).filter(
      (one) => one.workspaceId === gallery.workspaceId && one !== likely,
    ),
    join,
  };
}

interface Props {
  open: OpenWorkspace;
  gallery: Gallery;
  /** Among the offers for several galleries. */
  namesGallery?: boolean;
}

export function ClientOffer({ open, gallery, namesGallery }: Props): ReactNode {
  const { t } = useTranslation('clients');
  const { client, label, hint, accept, others, join } = useClientOffer(open, gallery);
  const [isChoosing, setChoosing] = useState(false);
  const cover = namesGallery && coverOf(gallery, open.library);
  return (
    <>
      {client ? (
        <Row icon="checkmark" tone="success" title={t('offer.done', { name: client.name })} />
      ) : (
        <Row
          chevron
          {...(cover ? { leading: <ItemPicture item={cover} /> } : { icon: 'person-add-outline' })}
          title={label}
          subtitle={namesGallery ? gallery.title : hint}
          onPress={accept}
        />
      )}
      {!client && !namesGallery && others.length > 0 && (
        <>
          <Divider />
          <Row
            chevron
            icon="people-outline"
            tone="muted"
            title={t('offer.choose')}
            onPress={() => setChoosing(true)}
          />
        </>
      )}
      {isChoosing && (
        <ChooseClientSheet clients={others} onChoose={join} onClosed={() => setChoosing(false)} />
      )}
    </>
  );
}
