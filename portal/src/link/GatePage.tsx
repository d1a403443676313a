import { files as text } from '#words/files';
import type { ComponentProps, JSX } from 'preact';
import { brand } from '../kit/brand';
import { MessagePage } from '../kit/MessagePage';
import './GatePage.css';
import { sender } from './sender';

/** A gate or an ending. It names the sender, unless their brand does. */
export function GatePage(props: ComponentProps<typeof MessagePage>): JSX.Element {
  const name = brand.value?.name ? undefined : sender.value?.senderName;
  return <MessagePage {...props} from={name && text.from(name)} />;
}
