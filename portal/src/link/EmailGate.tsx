import { mailOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { MessagePage } from '../kit/MessagePage';
import { link } from '../locales/en/link';
import { EmailCheck } from './EmailCheck';
import type { Visit } from './visit';

export function EmailGate({ visit }: { visit: Visit }): JSX.Element {
  return (
    <MessagePage icon={mailOutline} title={link.email.title} body={link.email.body}>
      <EmailCheck api={visit.api} onProved={visit.reopen} />
    </MessagePage>
  );
}
