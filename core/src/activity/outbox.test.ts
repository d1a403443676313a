import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readOwnPicks } from '../api/contracts/clientActions';
import { offline } from '../api/errors';
import { applyAction } from './applyAction';
import { NO_PICKS, Outbox } from './outbox';

/** A server behind a link that loses requests and answers as the schedule says. */
function flakyServer(faults) {
  const server = { picks: NO_PICKS, applied: [] };
  server.apply = (actions) => {
    for (const action of actions.filter(
      ({ id, fileId }) => !server.applied.includes(id) && fileId !== 'gone',
    )) {
      server.applied.push(action.id);
      server.picks = applyAction(server.picks, action, 0);
    }
    server.picks = { ...server.picks, revision: server.picks.revision + 1 };
    return {
      revision: server.picks.revision,
      refused: actions.filter(({ fileId }) => fileId === 'gone'),
    };
  };
  server.call = async (endpoint, input) => {
    const fault = faults.shift();
    if (fault === 'request lost') throw offline();
    const answer = endpoint === readOwnPicks ? server.picks : server.apply(input.body.actions);
    if (fault === 'answer lost') throw offline();
    return answer;
  };
  return server;
}

const steps = fc.array(
  fc.record({
    step: fc.constantFrom('heart', 'heart', 'comment', 'wait', 'reload', 'elsewhere'),
    fileId: fc.constantFrom('a', 'b', 'c', 'gone'),
    on: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);

test('through lost requests, lost answers and reloads, each action lands once and in order', () =>
  fc.assert(
    fc.asyncProperty(
      steps,
      fc.array(fc.constantFrom('fine', 'request lost', 'answer lost')),
      async (schedule, planned) => {
        const faults = [...planned];
        const api = flakyServer(faults);
        const [made, refused] = [[], []];
        let [stored, shown] = [[], undefined];
        const openPage = () =>
          new Outbox({
            api,
            clock: { now: () => 0, after: () => () => undefined },
            store: { read: () => stored, write: (unsent) => (stored = unsent) },
            onChange: (state) => (shown = state),
            onRefusal: ({ id }) => refused.push(id),
          });

        let outbox = openPage();
        for (const [id, { step, fileId, on }] of schedule.entries()) {
          if (step === 'wait' || step === 'reload') await outbox.flush();
          if (step === 'reload') outbox = openPage();
          if (step === 'elsewhere')
            outbox.heard(api.apply([{ id: `other ${id}`, type: 'heart', fileId, on }]).revision);
          if (step !== 'heart' && step !== 'comment') continue;
          made.push({ id, type: step, fileId, on, bodyEnc: '' });
          outbox.add(made.at(-1));
          if (step === 'heart') expect(shown.picks.hearts.includes(fileId)).toBe(on);
        }
        faults.length = 0;
        await outbox.flush();

        const idsOf = (isGone) =>
          made.filter(({ fileId }) => (fileId === 'gone') === isGone).map(({ id }) => id);
        expect(api.applied.filter((id) => typeof id === 'number')).toEqual(idsOf(false));
        expect(refused).toEqual(idsOf(true));
        expect(shown).toEqual({ picks: api.picks, unsent: [], failure: undefined });
      },
    ),
    { seed: 1, numRuns: 300 },
  ));
