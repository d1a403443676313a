import type { JSX } from 'preact';
import { lazyPage } from './kit/lazy';
import { Toasts } from './kit/Toasts';
import { LinkPage } from './link/LinkPage';
import type { Visit } from './link/visit';

const VerifyPage = lazyPage(async () => (await import('./signatures/VerifyPage')).VerifyPage);
const NoLinkPage = lazyPage(async () => (await import('./link/NoLinkPage')).NoLinkPage);
const StopMailsPage = lazyPage(async () => (await import('./link/StopMailsPage')).StopMailsPage);

function pageAt(path: string): typeof NoLinkPage {
  if (path === '/s/stop') return StopMailsPage;
  return path.startsWith('/verify') ? VerifyPage : NoLinkPage;
}

export function App({ visit }: { visit?: Visit }): JSX.Element {
  const Elsewhere = pageAt(location.pathname);
  return (
    <>
      {visit ? <LinkPage visit={visit} /> : <Elsewhere />}
      <Toasts />
    </>
  );
}
