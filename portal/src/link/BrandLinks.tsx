import { contactLines, type ContactLine } from '@glassine/core/brand/contact';
import type { BrandContact } from '@glassine/core/brand/formats';
import { atOutline, globeOutline, mailOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Icon } from '../kit/Icon';
import './BrandLinks.css';

const ICONS = { website: globeOutline, email: mailOutline, social: atOutline };

function Line({ kind, label, href }: ContactLine): JSX.Element {
  const words = (
    <>
      <Icon icon={ICONS[kind]} size={18} />
      <bdi class="wrapping">{label}</bdi>
    </>
  );
  if (!href) return <span>{words}</span>;
  return (
    <a href={href} target={kind === 'email' ? undefined : '_blank'} rel="noreferrer">
      {words}
    </a>
  );
}

export function BrandLinks(contact: BrandContact): JSX.Element {
  return (
    <div class="brand-links">
      {contactLines(contact).map((line) => (
        <Line key={line.kind} {...line} />
      ))}
    </div>
  );
}
