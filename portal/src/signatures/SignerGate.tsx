import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { useAsync } from '../kit/useAsync';
import { EmailGate } from '../link/EmailGate';
import type { Visit } from '../link/visit';
import { link as text } from '#words/link';

// It needs full Zod, which no gate should wait for.
const loadHeadStart = (): Promise<typeof import('./headStart')> => import('./headStart');

/** Once the code is accepted, the document is asked for beside the link's keys, not after them. */
export function SignerGate({ visit }: { visit: Visit }): JSX.Element {
  // If this fails to load, so does the signing page, which says so.
  useEffect(() => void import('./warmUp').then(({ warmUp }) => warmUp()).catch(() => null), []);
  const headStart = useAsync(loadHeadStart).value;

  function reopen(): Promise<void> {
    headStart?.fetchAhead(visit.api);
    return visit.reopen();
  }
  return <EmailGate visit={{ ...visit, reopen }} {...text.signer} />;
}
