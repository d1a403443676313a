import { MAX_LISTS, type ListRow } from '@glassine/core/api/contracts/choosing';
import { areLimitsInOrder } from '@glassine/core/api/contracts/galleries';
import type { Named } from '@glassine/core/choosing/namedLists';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/content/Card';
import { Field } from '../../components/form/Field';
import { SettingRow } from '../../components/rows/SettingRow';
import { prompt } from '../../components/sheet/ask';
import { joinFacts } from '../../locales/format';
import { listLabel, useLists } from '../../state/activity/lists';
import type { GalleryEditor } from '../../state/galleries/useGalleryEditor';
import { describeDue, describeLimits, limitIn, LIMITS, typedLimit } from './limits';
import { ListSheet } from './ListSheet';

/** A gallery's named lists, or until it has one, the limits of its only selection. */
export function ListSettings({
  editor,
  gallery,
}: {
  editor: GalleryEditor;
  gallery: Gallery;
}): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);
  const { data, isPending } = useLists(gallery);
  const [edited, setEdited] = useState<{
    list?: Named<ListRow>;
    isFirst: boolean;
    opening: number;
  }>();
  const lists = data?.lists ?? [];
  const isFirst = lists.length === 0;
  const words = isFirst ? 'selection' : 'lists';
  // Each opening is a new sheet, since a row can be pressed while the last one is still leaving.
  const edit = (list?: Named<ListRow>): void =>
    setEdited({ list, isFirst, opening: (edited?.opening ?? 0) + 1 });

  const ask = (limit: (typeof LIMITS)[number]): unknown =>
    prompt({
      title: t(`selection.${limit}`),
      message: t('selection.message'),
      label: t('selection.label'),
      initialValue: String(gallery[limit] ?? ''),
      input: { inputMode: 'numeric' },
      schema: typedLimit.refine(
        (text) => areLimitsInOrder({ ...gallery, [limit]: limitIn(text) }),
        t('selection.crossed'),
      ),
      confirmLabel: t('common:save'),
      onSubmit: (text) => editor.restyle({ [limit]: limitIn(text) }),
    });

  if (isPending) return null;
  return (
    <>
      <Field label={t(`${words}.title`)} hint={t(`${words}.hint`)}>
        <Group>
          {isFirst &&
            LIMITS.map((limit) => (
              <SettingRow
                key={limit}
                label={t(`selection.${limit}`)}
                value={String(gallery[limit] ?? t('design.none'))}
                onPress={() => ask(limit)}
              />
            ))}
          {lists.map((list) => (
            <SettingRow
              key={list.id}
              icon={list.isTogether ? 'people-outline' : 'person-outline'}
              label={listLabel(list)}
              hint={joinFacts(
                describeLimits(list),
                list.isTogether && t('lists.together'),
                describeDue(list),
              )}
              onPress={() => edit(list)}
            />
          ))}
          {lists.length < MAX_LISTS && (
            <SettingRow
              icon={isFirst ? undefined : 'add'}
              label={t(`${words}.add`)}
              onPress={() => edit()}
            />
          )}
        </Group>
      </Field>
      {edited && (
        <ListSheet
          key={edited.opening}
          {...edited}
          gallery={gallery}
          onClosed={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
