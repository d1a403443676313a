import {
  audienceOf,
  isForGuests,
  may,
  type Audience,
  type LinkRights,
  type Permission,
} from '@glassine/core/rules/linkRights';
import type { NamedLink } from '@glassine/core/sharing/linkStatus';
import type { IconName } from '../../components/Icon';
import { joinFacts } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'audiences');

export const AUDIENCE_ICONS: Record<Audience, IconName> = {
  client: 'person-outline',
  guests: 'people-outline',
  proofs: 'water-outline',
  review: 'checkmark-done-outline',
};

export const PERMISSIONS: Permission[] = [
  'hearts',
  'comments',
  'sharedComments',
  'selections',
  'approval',
  'earlierVersions',
  'hiding',
];

/** What tells a link from the others to the same gallery. Empty for an unnamed link to files. */
export const linkLabel = ({ name, targetType, rights }: NamedLink): string =>
  name || (targetType === 'gallery' ? t(`name.${audienceOf(rights)}`) : '');

export function describeSight(rights: LinkRights): string {
  const { sectionIds, watermark } = rights;
  const what = sectionIds ? t('sees.chosen', { count: sectionIds.length }) : t('sees.everything');
  return joinFacts(
    isForGuests(rights) ? t('sees.lessHidden', { what }) : what,
    watermark && t('sees.watermarked'),
  );
}

export function describeDeeds(rights: LinkRights): string {
  const deeds = PERMISSIONS.filter((one) => may(rights, one)).map((one) => t(`doesInShort.${one}`));
  return deeds.join(', ').replace(/^./, (first) => first.toUpperCase()) || t('does.nothing');
}
