import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { common } from '#words/common';

/** Says, over whatever is already on show, why the rest has not come. */
export function FaultNote({ fault, retry }: { fault: unknown; retry?: () => void }): JSX.Element {
  return (
    <div class="viewer-status viewer-fault glass" role="alert">
      <p>{describeError(fault)}</p>
      <Button variant="secondary" onClick={retry}>
        {common.tryAgain}
      </Button>
    </div>
  );
}
