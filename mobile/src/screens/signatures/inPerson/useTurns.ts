import { newSeed } from '@glassine/core/crypto/formSeed';
import { newId } from '@glassine/core/crypto/random';
import type { Filled } from '@glassine/core/signatures/formats/submission';
import type { Terms } from '@glassine/core/signatures/formats/terms';
import { makeRelease, type Person, type Release } from '@glassine/core/signatures/inPerson/release';
import type { Run } from '@glassine/core/signatures/inPerson/run';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../state/accounts/useAccount';
import { useReleaseStore } from '../../../state/signatures/inPerson';

interface TurnState {
  /** Names this copy on the device, through all of its signers. */
  copyId: string;
  /** Goes up whenever what one person entered must be gone. */
  turn: number;
  /** A place in the terms' signers. Past the last, the copy is finished. */
  place: number;
  step: 'details' | 'document' | 'between';
  person?: Person;
  /** As it is on disk. */
  release?: Release;
}

export interface Turns extends Pick<TurnState, 'turn' | 'step' | 'release'> {
  /** Whose turn it is, or is next. Undefined once the copy is finished. */
  signer: Terms['signers'][number] | undefined;
  showDetails(): void;
  showDocument(person: Person): void;
  sign(filled: Filled): Promise<void>;
  skip(): void;
  decline(): Promise<void>;
  nextPerson(): void;
}

/** Takes one copy after another through each of its signers. */
export function useTurns(run: Run): Turns {
  const { primitives } = useAccount();
  const releases = useReleaseStore();
  const cleanCopy = (turn: number): TurnState => ({
    copyId: newId(primitives),
    turn,
    place: 0,
    step: 'details',
  });
  const [state, setState] = useState(() => cleanCopy(1));
  const { copyId, turn, place, person, release } = state;
  const signer = run.terms.signers[place];

  const isFinished = signer === undefined;
  useEffect(() => {
    if (isFinished) releases.finish(copyId);
    return () => releases.finish(copyId);
  }, [releases, copyId, isFinished]);

  const nextPerson = (): void => setState(cleanCopy(turn + 1));
  const moveOn = (saved?: Release): void =>
    setState({ copyId, turn: turn + 1, place: place + 1, step: 'between', release: saved });

  return {
    ...state,
    signer,
    nextPerson,
    showDetails: () => setState({ ...state, step: 'details' }),
    showDocument: (given) => setState({ ...state, step: 'document', person: given }),
    skip: () => moveOn(release),
    decline: () => releases.discard(copyId).then(nextPerson),
    async sign(filled) {
      if (!signer) return;
      const signedAt = Date.now();
      const own = {
        seat: signer.seat,
        signedAt,
        answers: { ...filled, inPerson: { ...person, signedAt } },
      };
      const saved = await makeRelease(
        primitives,
        run,
        [...(release?.signed ?? []), own],
        newSeed(primitives),
      );
      await releases.save(copyId, saved);
      moveOn(saved);
    },
  };
}
