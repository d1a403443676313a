import { mailOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { MessagePage } from '../kit/MessagePage';
import { EmailCheck } from './EmailCheck';
import type { Visit } from './visit';

interface Props {
  visit: Visit;
  title: string;
  body: string;
}

export function EmailGate({ visit, ...words }: Props): JSX.Element {
  return (
    <MessagePage icon={mailOutline} {...words}>
      <EmailCheck api={visit.api} onProved={visit.reopen} />
    </MessagePage>
  );
}
