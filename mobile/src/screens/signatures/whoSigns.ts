import type { Summary } from '@glassine/core/signatures/formats/sealed';
import { isolated } from '../../locales/format';
import { i18n } from '../../locales/i18n';

export const nameInPerson = ({ name, minor }: { name: string; minor?: string }): string =>
  minor ? i18n.t('inPerson:forMinor', { name: isolated(name), minor: isolated(minor) }) : name;

/** The names of those who signed in person, and otherwise the addresses that were asked. */
export const whoSigns = ({ inPerson, emails }: Pick<Summary, 'inPerson' | 'emails'>): string =>
  (inPerson?.map(nameInPerson) ?? emails).join(', ');
