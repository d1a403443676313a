import type { JSX } from 'preact';
import { lazyPage } from './kit/lazy';
import { Toasts } from './kit/Toasts';
import { LinkPage } from './link/LinkPage';
import type { Visit } from './link/visit';

const VerifyPage = lazyPage(async () => (await import('./signatures/VerifyPage')).VerifyPage);
const NoLinkPage = lazyPage(async () => (await import('./link/NoLinkPage')).NoLinkPage);

export function App({ visit }: { visit?: Visit }): JSX.Element {
  const Elsewhere = location.pathname.startsWith('/verify') ? VerifyPage : NoLinkPage;
  return (
    <>
      {visit ? <LinkPage visit={visit} /> : <Elsewhere />}
      <Toasts />
    </>
  );
}
