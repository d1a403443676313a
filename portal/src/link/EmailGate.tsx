import { mailOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { EmailCheck } from './EmailCheck';
import { GatePage } from './GatePage';
import type { Visit } from './visit';

interface Props {
  visit: Visit;
  title: string;
  body: string;
}

export function EmailGate({ visit, ...words }: Props): JSX.Element {
  return (
    <GatePage icon={mailOutline} {...words}>
      <EmailCheck api={visit.api} onProved={visit.reopen} />
    </GatePage>
  );
}
