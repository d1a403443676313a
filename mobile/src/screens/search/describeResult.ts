import type { Client } from '@glassine/core/clients/client';
import { dayInFull } from '@glassine/core/days';
import { coverOf } from '@glassine/core/galleries/cover';
import type { Item } from '@glassine/core/library/item';
import type { Library } from '@glassine/core/library/library';
import { statusAt } from '@glassine/core/requests/rules';
import type { Found } from '@glassine/core/search/searchStudio';
import type { IconName } from '../../components/Icon';
import { formatDate, isolated } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { shortened } from '../library/shortened';
import { linkLabel } from '../sharing/describeRights';
import { recipientsOf } from '../sharing/linkFacts';
import { whoSigns } from '../signatures/whoSigns';

const MOST_FOLDERS = 4;

interface Description {
  title: string;
  facts: (string | false | undefined)[];
  icon?: IconName;
  picture?: Item;
}

function pathOf(
  { parentId }: Item,
  library: Library,
  root: string = i18n.t('library:title'),
): string {
  const names = library.path(parentId).map(({ name }) => isolated(shortened(name)));
  // A path that does not fit keeps its shoot and its nearest folders.
  if (names.length > MOST_FOLDERS) names.splice(1, names.length - MOST_FOLDERS + 1, '…');
  return [root, ...names].join(' › ');
}

const peopleOf = ({ people }: Client): string =>
  people.flatMap(({ name, email }) => name || email || []).join(', ');

/** `elsewhere` names its workspace, unless that is the current one. */
export function describeResult(found: Found, library: Library, elsewhere?: string): Description {
  switch (found.kind) {
    case 'clients': {
      const { name, shootDate } = found.client;
      const day = shootDate !== null && dayInFull(shootDate);
      return {
        title: name,
        facts: [peopleOf(found.client), day, elsewhere],
        icon: 'people-outline',
      };
    }
    case 'people': {
      const { name, email, phone } = found.person;
      const [title = '', ...ways] = [name, email, phone].filter(Boolean);
      return { title, facts: [found.client.name, ...ways, elsewhere], icon: 'person-outline' };
    }
    case 'galleries': {
      const { title, dateline, itemCount: count } = found.gallery;
      const client = found.client?.name !== title && found.client?.name;
      const facts = [client, dateline, i18n.t('galleries:photoCount', { count }), elsewhere];
      return { title, facts, icon: 'images-outline', picture: coverOf(found.gallery, library) };
    }
    case 'sections':
      return {
        title: found.section.name,
        facts: [found.gallery.title, elsewhere],
        icon: 'albums-outline',
      };
    case 'links': {
      const { link, title: name } = found;
      const count = link.targetCount - 1;
      const title = name && count > 0 ? i18n.t('sharing:target.andMore', { name, count }) : name;
      const facts = [linkLabel(link), recipientsOf(link), formatDate(link.createdAt), elsewhere];
      return {
        title: title ?? i18n.t(`sharing:target.${link.targetType}`),
        facts,
        icon: 'link-outline',
      };
    }
    case 'requests': {
      const { title, receivedCount: count } = found.request;
      const facts = [
        i18n.t(`requests:status.${statusAt(found.request, Date.now())}`),
        i18n.t('requests:files', { count }),
        elsewhere,
      ];
      return { title, facts, icon: 'download-outline' };
    }
    case 'signatures':
      return {
        title: found.request.title,
        facts: [whoSigns(found.request), elsewhere],
        icon: 'create-outline',
      };
    case 'files':
      return {
        title: found.item.name,
        facts: [pathOf(found.item, library, elsewhere)],
        picture: found.item,
      };
  }
}
