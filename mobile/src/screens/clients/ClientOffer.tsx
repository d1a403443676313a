import { clientName, type Client } from '@glassine/core/clients/client';
import { createClient, fileUnder } from '@glassine/core/clients/editClients';
import { addressesSentTo, broughtByGallery } from '@glassine/core/clients/galleryClient';
import { likelyClient, nameFromTitle } from '@glassine/core/clients/suggestions';
import { coverOf } from '@glassine/core/galleries/cover';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/rows/Row';
import { prompt } from '../../components/sheet/ask';
import { useClientOf } from '../../state/clients/useClientIndex';
import { useAttempt } from '../../state/useAttempt';
import { useRows } from '../../state/workspaces/useRows';
import { ItemPicture } from '../library/ItemPicture';

interface Offer {
  /** Whose gallery it is already. */
  client: Client | undefined;
  label: string;
  hint: string;
  accept(): void;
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
  const client = useClientOf(gallery.id);
  const clients = useRows('clients').data;
  const links = useRows('links').data;
  const likely = useMemo(
    () => likelyClient(clients ?? [], gallery, addressesSentTo(links ?? [], gallery.id)),
    [clients, links, gallery],
  );
  const name = likely?.name ?? nameFromTitle(gallery.title);

  async function join({ id }: Client): Promise<void> {
    await addGalleryTo(open, id, gallery.id);
    toast.success(t('offer.added', { name }));
  }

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
    client,
    label: t(`offer.${words}`, { name }),
    hint: t(`offer.${words}Hint`),
    accept: () => attempt(() => (likely ? join(likely) : create())),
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
  const { client, label, hint, accept } = useClientOffer(open, gallery);
  if (client)
    return <Row icon="checkmark" tone="success" title={t('offer.done', { name: client.name })} />;
  const cover = namesGallery && coverOf(gallery, open.library);
  return (
    <Row
      chevron
      {...(cover ? { leading: <ItemPicture item={cover} /> } : { icon: 'person-add-outline' })}
      title={label}
      subtitle={namesGallery ? gallery.title : hint}
      onPress={accept}
    />
  );
}
