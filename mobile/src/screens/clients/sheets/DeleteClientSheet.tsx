import { deleteClient } from '@glassine/core/clients/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../../components/content/Card';
import { Button } from '../../../components/controls/Button';
import { toast } from '../../../components/feedback/toast';
import { useSubmit } from '../../../components/form/useSubmit';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useClosing } from '../../../components/sheet/useClosing';
import { Text } from '../../../components/Text';
import { useOpenTab } from '../../../navigation/useAppNavigation';
import type { ClientSheetProps } from '../page/shownClient';

const KINDS = ['galleries', 'folders'] as const;

export function DeleteClientSheet({ open, client, theirs, onClosed }: ClientSheetProps): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'remove' });
  const openTab = useOpenTab();
  const closing = useClosing(onClosed);
  // The ids as they were when asked about, so that nothing that a teammate adds meanwhile goes too.
  const [going, setGoing] = useState<Partial<Record<(typeof KINDS)[number], string[]>>>({});
  const deleting = useSubmit(
    async () => {
      await deleteClient(open, client.id, {
        galleryIds: going.galleries,
        folderIds: going.folders,
      });
      closing.onClose();
      openTab('Clients', { segment: 'clients' });
      toast.success(t('done'));
    },
    { onError: toast.error },
  );
  const kinds = KINDS.filter((kind) => theirs[kind].length > 0);

  return (
    <Sheet
      {...closing}
      title={t('title', { name: client.name })}
      footer={
        <Button
          variant="danger"
          label={t('action')}
          busy={deleting.isPending}
          onPress={() => void deleting.submit()}
        />
      }
    >
      <Text color="muted">{t('message')}</Text>
      {kinds.length > 0 && (
        <Group>
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              label={t(kind, { count: theirs[kind].length })}
              hint={t(`${kind}Hint`)}
              value={going[kind] !== undefined}
              onChange={(on) =>
                setGoing({ ...going, [kind]: on ? theirs[kind].map(({ id }) => id) : undefined })
              }
            />
          ))}
        </Group>
      )}
    </Sheet>
  );
}
