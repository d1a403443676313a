import { newSeed } from '@glassine/core/crypto/formSeed';
import { newId } from '@glassine/core/crypto/random';
import { ignoreFailure } from '@glassine/core/pacing';
import type { Filled } from '@glassine/core/signatures/formats/submission';
import type { Terms } from '@glassine/core/signatures/formats/terms';
import { makeRelease, type Person, type Release } from '@glassine/core/signatures/inPerson/release';
import type { Run } from '@glassine/core/signatures/inPerson/run';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../state/accounts/useAccount';
import { useCopies, type OpenCopy } from '../../../state/signatures/inPerson';

interface TurnState {
  /** Names this copy on the device, through all of its signers. */
  copyId: string;
  /** Goes up whenever what one person entered must be gone. */
  turn: number;
  /** A place in the terms' signers. Past the last, the copy is finished. */
  place: number;
  step: 'details' | 'document' | 'between' | 'declined';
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
  /** Takes back only this person's entries, never an earlier signature. */
  decline(): void;
  discard(): Promise<void>;
  nextPerson(): void;
}

function resume({ terms }: Run, { id, release }: OpenCopy): TurnState {
  const place = terms.signers.findIndex(({ seat }) => seat === release.signed.at(-1)?.seat) + 1;
  return { copyId: id, turn: 1, place, step: 'between', release };
}

/** Takes one copy after another through each of its signers. */
export function useTurns(run: Run, openCopy: OpenCopy | null): Turns {
  const { primitives } = useAccount();
  const copies = useCopies();
  const cleanCopy = (turn: number): TurnState => ({
    copyId: newId(primitives),
    turn,
    place: 0,
    step: 'details',
  });
  const [state, setState] = useState(() => (openCopy ? resume(run, openCopy) : cleanCopy(1)));
  const { copyId, turn, place, person, release } = state;
  const signer = run.terms.signers[place];

  const isFinished = signer === undefined;
  useEffect(() => {
    // If this fails, it goes up when the device is taken back.
    if (isFinished) copies.close(copyId).catch(ignoreFailure);
  }, [copies, copyId, isFinished]);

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
    decline: () =>
      release
        ? setState({ copyId, turn: turn + 1, place, step: 'declined', release })
        : nextPerson(),
    discard: () => copies.discard(copyId).then(nextPerson),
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
      await copies.save(copyId, saved, place + 1 < run.terms.signers.length);
      moveOn(saved);
    },
  };
}
