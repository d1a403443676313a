import { ApiError } from '@glassine/core/api/errors';
import { Scheduler } from '@glassine/core/background/scheduler';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createManualClock } from '../../../../dev/testing/uploadsClock';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press } from '../../../jest/sharing';
import type { TaskName } from '../../state/background/useScheduler';
import { FailingWork } from './FailingWork';

async function showFailing(errors: Partial<Record<TaskName, unknown>>) {
  const clock = createManualClock();
  const scheduler = new Scheduler<TaskName>(clock, { online: true, wifi: true });
  const shown = await renderWithApp(<FailingWork />, { scheduler });
  for (const name of Object.keys(errors) as TaskName[]) {
    const run = async () => errors[name] && Promise.reject(errors[name]);
    scheduler.add({ name, run });
    scheduler.ask(name, 'Maya & Tom');
  }
  while (clock.now() < 60_000) await act(async () => void clock.skipAhead());
  return shown;
}

test('work that keeps failing shows with a way on, until it succeeds', async () => {
  const errors: { adoptDrops?: Error } = { adoptDrops: new TypeError('Cannot read Maya.jpg') };
  const { navigated, services } = await showFailing(errors);
  const title = 'Files from clients can’t be added to your Library';
  expect(screen.getByText(title)).toBeOnTheScreen();

  await press('See requests');
  expect(navigated.mock.lastCall[0].payload.params.params).toEqual({ segment: 'requests' });

  await press('Try again');
  await press('Copy diagnostics');
  const [copied] = jest.mocked(services.copyText).mock.lastCall!;
  expect(copied).toMatch(/adoptDrops #\d+: TypeError/);
  expect(copied).not.toMatch(/Maya|Commercial|@/);

  delete errors.adoptDrops;
  await press('Try again');
  await waitFor(() => expect(screen.queryByText(title)).toBeNull());
});

test('a server that is down is said once, and a refusal gives its cause', async () => {
  const down = new ApiError(500, 'internal', 'Something went wrong.');
  const full = new ApiError(413, 'storage_full', 'Your storage is full.');
  await showFailing({ adoptDrops: down, settleGrants: down, checkSignatures: full });

  expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(2);
  expect(screen.getByText('Glassine’s server is having trouble')).toBeOnTheScreen();
  expect(screen.getByText(/^Your storage is full\. Nobody needs/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See your plan' })).toBeOnTheScreen();
});
