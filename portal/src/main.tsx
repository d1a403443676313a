import './platform/configureZod';
import '@fontsource-variable/inter/wght.css';
import './kit/tokens.css';
import './kit/base.css';
import { guardDoubleClicks } from '@glassine/core/browser/doubleClicks';
import { render } from 'preact';
import { App } from './App';
import { followHistory } from './link/place';
import { createVisit } from './link/visit';
import { whenSharp } from './pictures/whenPainted';

/** Most links open within this, and drawing a spinner first would only delay them. */
const SPINNER_AFTER_MS = 250;

async function start(root: HTMLElement): Promise<void> {
  const access = await window.linkAccess;
  const visit = access && createVisit(access);
  const spinnerDue = new Promise((resolve) => setTimeout(resolve, SPINNER_AFTER_MS));
  await Promise.race([visit?.reopen(), spinnerDue]);
  const { classList } = document.documentElement;
  classList.toggle('awaits-pictures', Boolean(visit?.state.peek().link?.gallery));
  render(<App visit={visit} />, root);
  await whenSharp();
  classList.remove('awaits-pictures');
}

const root = document.getElementById('root');
if (root) void start(root);
followHistory();
guardDoubleClicks(window);
