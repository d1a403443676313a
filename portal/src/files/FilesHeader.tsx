import type { ComponentChildren, JSX } from 'preact';
import { EndDate, isNear } from '../link/EndDate';
import { senderOf, useLink } from '../link/useLink';
import { files as text } from '#words/files';
import { items } from '#words/items';
import { joinFacts } from '@glassine/core/joinFacts';
import './files.css';

const LONG_TITLE = 48;

interface Props {
  title: string;
  facts: string;
  children?: ComponentChildren;
}

export function FilesHeader({ title, facts, children }: Props): JSX.Element {
  const link = useLink();
  const expiry = link.expiresAt && !isNear(link.expiresAt) && items.availableUntil(link.expiresAt);
  return (
    <div class="files-header">
      {children}
      <h1 class={title.length > LONG_TITLE ? 'heading' : 'title'}>
        <bdi>{title}</bdi>
      </h1>
      <p class="muted">
        {joinFacts(!link.brand?.name && text.from(senderOf(link)), facts, expiry)}
      </p>
      <EndDate />
    </div>
  );
}
