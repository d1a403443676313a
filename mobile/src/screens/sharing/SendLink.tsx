import { kindOfDelivery, type Sending } from '@glassine/core/messages/message';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { ReactNode } from 'react';
import { useOpenAsOwner } from '../../state/activity/useOpenAsOwner';
import { HandOver } from './HandOver';

type TargetFacts = 'title' | 'gallery' | 'item';

interface Props {
  open: OpenWorkspace;
  target: Pick<Sending, TargetFacts>;
  link: Omit<Sending, TargetFacts | 'kind'>;
  plain?: boolean;
  getUrl(): Promise<string>;
}

/** `HandOver` for files and galleries. */
export function SendLink({ target, link, ...rest }: Props): ReactNode {
  const sending = { ...link, ...target, kind: kindOfDelivery(target.gallery, link.rights) };
  return <HandOver {...rest} sending={sending} onOpen={useOpenAsOwner()} />;
}
