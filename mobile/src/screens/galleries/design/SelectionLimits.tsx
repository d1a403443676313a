import { areLimitsInOrder, selectionLimit } from '@glassine/core/api/contracts/galleries';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Group } from '../../../components/content/Card';
import { Field } from '../../../components/form/Field';
import { SettingRow } from '../../../components/rows/SettingRow';
import { prompt } from '../../../components/sheet/ask';
import type { GalleryEditor } from '../../../state/galleries/useGalleryEditor';

const LIMITS = ['selectionMin', 'selectionMax'] as const;

/** "1,000" and "1 000" are a thousand. */
function limitIn(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[\s,.](?=\d{3}$)/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function SelectionLimits({
  editor,
  gallery,
}: {
  editor: GalleryEditor;
  gallery: Gallery;
}): ReactNode {
  const { t } = useTranslation(['galleries', 'common']);

  const ask = (limit: (typeof LIMITS)[number]): unknown =>
    prompt({
      title: t(`selection.${limit}`),
      message: t('selection.message'),
      label: t('selection.label'),
      initialValue: String(gallery[limit] ?? ''),
      input: { inputMode: 'numeric' },
      schema: z
        .string()
        .refine((text) => selectionLimit.safeParse(limitIn(text)).success, {
          error: t('selection.notWhole'),
          abort: true,
        })
        .refine(
          (text) => areLimitsInOrder({ ...gallery, [limit]: limitIn(text) }),
          t('selection.crossed'),
        ),
      confirmLabel: t('common:save'),
      onSubmit: (text) => editor.restyle({ [limit]: limitIn(text) }),
    });

  return (
    <Field label={t('selection.title')} hint={t('selection.hint')}>
      <Group>
        {LIMITS.map((limit) => (
          <SettingRow
            key={limit}
            label={t(`selection.${limit}`)}
            value={String(gallery[limit] ?? t('design.none'))}
            onPress={() => ask(limit)}
          />
        ))}
      </Group>
    </Field>
  );
}
