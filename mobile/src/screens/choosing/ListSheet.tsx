import { deleteList, MAX_LIST_LINKS, type ListRow } from '@glassine/core/api/contracts/choosing';
import { areLimitsInOrder } from '@glassine/core/api/contracts/galleries';
import { listName, saveList, type Named } from '@glassine/core/choosing/namedLists';
import { idFrom } from '@glassine/core/crypto/formSeed';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Group } from '../../components/content/Card';
import { Button } from '../../components/controls/Button';
import { toast } from '../../components/feedback/toast';
import { FormTextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { SettingRow } from '../../components/rows/SettingRow';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { confirm } from '../../components/sheet/ask';
import { Sheet } from '../../components/sheet/Sheet';
import { useClosing } from '../../components/sheet/useClosing';
import { Stack } from '../../components/Stack';
import { i18n } from '../../locales/i18n';
import { useAccount } from '../../state/accounts/useAccount';
import { listLabel } from '../../state/activity/lists';
import { useAnswer } from '../../state/activity/useAnswer';
import { limitIn, LIMITS, typedLimit } from './limits';
import { DueField, LinksField } from './ListFields';

const listForm = z
  .object({
    name: listName,
    selectionMin: typedLimit.transform(limitIn),
    selectionMax: typedLimit.transform(limitIn),
    dueOn: z.string().nullable(),
    isTogether: z.boolean(),
    linkIds: z
      .array(z.string())
      .min(1, { error: () => i18n.t('galleries:lists.chooseLink') })
      .max(MAX_LIST_LINKS, { error: () => i18n.t('galleries:lists.tooManyLinks') })
      .nullable(),
  })
  .refine(areLimitsInOrder, {
    path: ['selectionMin'],
    error: () => i18n.t('galleries:selection.crossed'),
  });

interface Props {
  gallery: Gallery;
  /** Left out for a new one. */
  list?: Named<ListRow>;
  /** The first named list takes the unnamed one's place, and starts with its limits. */
  isFirst: boolean;
  onClosed(): void;
}

export function ListSheet({ gallery, list, isFirst, onClosed }: Props): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const account = useAccount();
  const answer = useAnswer();
  const closing = useClosing(onClosed);
  const limits = isFirst ? gallery : list;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(listForm),
    defaultValues: {
      name: list?.name ?? '',
      selectionMin: String(limits?.selectionMin ?? ''),
      selectionMax: String(limits?.selectionMax ?? ''),
      dueOn: list?.dueOn ?? null,
      isTogether: list?.isTogether ?? false,
      linkIds: list?.linkIds ?? null,
    },
  });
  const { field: due } = useController({ control, name: 'dueOn' });
  const { field: together } = useController({ control, name: 'isTogether' });
  const { field: links, fieldState } = useController({ control, name: 'linkIds' });

  const saving = useSubmit(
    (values: z.output<typeof listForm>, seed) =>
      answer(() => saveList(account, gallery, { id: idFrom(seed, 'list'), ...list, ...values })),
    { onSuccess: closing.onClose, onError: toast.error },
  );

  async function remove(removed: Named<ListRow>): Promise<void> {
    const isSure = await confirm({
      title: t('lists.removeTitle', { name: listLabel(removed) }),
      message: t('lists.removeMessage'),
      confirmLabel: t('lists.removeConfirm'),
      destructive: true,
    });
    if (!isSure) return;
    await answer((api) => api.call(deleteList, { params: { id: gallery.id, listId: removed.id } }));
    closing.onClose();
  }

  const startsAfresh = isFirst ? together.value : list && list.isTogether !== together.value;
  return (
    <Sheet
      {...closing}
      title={t(list ? 'lists.edit' : 'lists.new')}
      dirty={formState.isDirty}
      footer={
        <Button
          label={t('common:save')}
          busy={saving.isPending}
          onPress={handleSubmit(saving.submit)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('lists.name')}
        hint={isFirst ? t('lists.firstHint') : undefined}
        placeholder={t(isFirst ? 'lists.firstExample' : 'lists.example')}
      />
      <Stack row style={styles.limits}>
        {LIMITS.map((limit) => (
          <Stack grow key={limit}>
            <FormTextField
              control={control}
              name={limit}
              label={t(`selection.${limit}`)}
              placeholder={t('design.none')}
              inputMode="numeric"
            />
          </Stack>
        ))}
      </Stack>
      <Group>
        <SwitchRow
          icon="people-outline"
          label={t('lists.together')}
          hint={[
            t(together.value ? 'lists.togetherHint' : 'lists.aloneHint'),
            startsAfresh && t('lists.afresh'),
          ]
            .filter(Boolean)
            .join(' ')}
          value={together.value}
          onChange={together.onChange}
        />
      </Group>
      <DueField value={due.value} onChange={due.onChange} />
      <LinksField
        galleryId={gallery.id}
        isTogether={together.value}
        value={links.value}
        error={fieldState.error?.message}
        onChange={links.onChange}
      />
      {list && (
        <Group>
          <SettingRow
            destructive
            icon="trash-outline"
            label={t('lists.remove')}
            onPress={() => void remove(list).catch(toast.error)}
          />
        </Group>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ limits: { alignItems: 'flex-start' } });
