import { coverOf } from '@glassine/core/galleries/cover';
import type { FocalPoint } from '@glassine/core/galleries/details';
import type { Gallery } from '@glassine/core/galleries/gallery';
import type { Item } from '@glassine/core/library/item';
import type { Library } from '@glassine/core/library/library';
import { formatBytes } from '@glassine/core/rules/sizes';
import { joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { isGallery, type Shareable } from '../../state/sharing/useShare';

export interface Description {
  name: string;
  heading: string;
  facts: string;
  gallery?: Gallery;
  item: Item | undefined;
  focalPoint?: FocalPoint;
  /** True for a gallery that this link will publish. */
  publishes: boolean;
}

export function describeSubject(subject: Shareable, library: Library): Description {
  const t = i18n.getFixedT(null, 'sharing');
  if (isGallery(subject)) {
    const { title: name, itemCount: count } = subject;
    const publishes = subject.publishedAt === null;
    return {
      name,
      heading: t(publishes ? 'sheet.publish' : 'sheet.share', { name }),
      facts: i18n.t('galleries:photoCount', { count }),
      gallery: subject,
      item: coverOf(subject, library),
      focalPoint: subject.focalPoint,
      publishes,
    };
  }

  const [item, ...others] = subject;
  const name = item?.name ?? '';
  const totals = subject.map((one) =>
    one.kind === 'file' ? { files: 1, sizeBytes: one.sizeBytes } : library.summary(one.id),
  );
  const count = totals.reduce((sum, { files }) => sum + files, 0);
  const bytes = totals.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return {
    name: others.length > 0 ? t('target.andMore', { name, count: others.length }) : name,
    heading:
      others.length > 0
        ? t('sheet.shareMany', { count: subject.length })
        : t('sheet.share', { name }),
    facts: joinFacts(t('sheet.files', { count }), formatBytes(bytes)),
    item,
    publishes: false,
  };
}
