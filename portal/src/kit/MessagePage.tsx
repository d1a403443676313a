import type { ComponentChildren, JSX } from 'preact';
import { common } from '#words/common';
import { Icon } from './Icon';
import './MessagePage.css';
import { Page } from './Page';
import { Spinner } from './Spinner';
import { toneStyle, type Tone } from './tone';

interface Props {
  icon: string;
  tone?: Tone;
  /** Who sent the link, on a page that has no brand to say so. */
  from?: string;
  title: string;
  body?: string;
  /** The way on: a button or a short form. */
  children?: ComponentChildren;
}

/** An empty or failed state inside a page. */
export function Message(props: Props & { as?: 'h1' | 'h2' }): JSX.Element {
  const { icon, tone = 'accent', from, title, body, children, as: Heading = 'h2' } = props;
  return (
    <div class="message">
      <div class="message-icon tinted" style={toneStyle(tone)}>
        <Icon icon={icon} size={28} />
      </div>
      {from && <p class="message-from">{from}</p>}
      <Heading class="heading">{title}</Heading>
      {body && <p class="muted">{body}</p>}
      {children && <div class="message-actions stack">{children}</div>}
    </div>
  );
}

/** A whole page that says or asks one thing. */
export function MessagePage(props: Props): JSX.Element {
  return (
    <Page title={props.title} width="narrow">
      <div class="message-card card">
        <Message {...props} as="h1" />
      </div>
    </Page>
  );
}

export function LoadingPage(): JSX.Element {
  return (
    <main class="loading-page muted">
      <Spinner label={common.loading} />
    </main>
  );
}
