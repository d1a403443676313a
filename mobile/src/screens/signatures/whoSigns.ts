import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import type { Summary } from '@glassine/core/signatures/formats/sealed';
import { isolated } from '../../locales/format';
import { i18n } from '../../locales/i18n';

export const nameInPerson = ({ name, minor }: { name: string; minor?: string }): string =>
  minor ? i18n.t('inPerson:forMinor', { name: isolated(name), minor: isolated(minor) }) : name;

/** For a seat in which nobody has signed yet. */
export const nameOfSeat = (seat: number, role: string | undefined, sender: string): string =>
  role ??
  (seat === SENDER_SEAT ? sender : i18n.t('signatures:fields.signer', { number: seat + 1 }));

/** Who signed in person and who was left out, and otherwise the addresses that were asked. */
export function whoSigns({
  inPerson,
  emails,
  leftOut = [],
}: Pick<Summary, 'inPerson' | 'emails' | 'leftOut'>): string {
  const names = (inPerson?.map(nameInPerson) ?? emails).join(', ');
  const others = leftOut
    .map(({ seat, role }) => nameOfSeat(seat, role, i18n.t('inPerson:sender')))
    .join(', ');
  return others ? i18n.t('inPerson:without', { names, others }) : names;
}
