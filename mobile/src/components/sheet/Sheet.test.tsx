import { ApiError } from '@glassine/core/api/errors';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, Modal, Platform } from 'react-native';
import * as z from 'zod';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press } from '../../../jest/sharing';
import { confirm, prompt } from './ask';
import { Sheet } from './Sheet';

test("Android's Back closes a sheet", async () => {
  const onClose = jest.fn();
  await renderWithApp(<Sheet visible title="Share" onClose={onClose} />);

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS a sheet is blank in the app switcher', async () => {
  await renderWithApp(<Sheet visible title="Share" onClose={jest.fn()} />);
  const { calls } = jest.mocked(AppState.addEventListener).mock;

  await act(async () => calls.forEach(([, listener]) => listener('inactive')));
  expect(screen.queryAllByTestId('veil').length).toBe(Platform.OS === 'ios' ? 1 : 0);
  await act(async () => calls.forEach(([, listener]) => listener('active')));
  expect(screen.queryAllByTestId('veil').length).toBe(0);
});

test('a sheet with unsaved text asks before it closes', async () => {
  const onClose = jest.fn();
  await renderWithApp(<Sheet visible dirty title="Share" onClose={onClose} />);

  await press('Close');
  await press('Keep editing');
  await waitFor(() =>
    expect(screen.queryAllByText('Discard your changes?')).toHaveProperty('length', 0),
  );
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a sheet from elsewhere waits for the open one, which can still ask its question', async () => {
  function TwoSheets() {
    const [isOpen, setOpen] = useState(true);
    return (
      <>
        <Sheet visible={isOpen} dirty title="Share" onClose={() => setOpen(false)} />
        <Sheet visible title="Storage is full" onClose={jest.fn()} />
      </>
    );
  }
  await renderWithApp(<TwoSheets />);
  expect(screen.queryByText('Storage is full')).not.toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  expect(await screen.findByText('Storage is full')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveProperty('length', 1);
});

test('a sheet opens over the sheet that holds it', async () => {
  await renderWithApp(
    <Sheet visible title="Request files" onClose={jest.fn()}>
      <Sheet visible title="Choose a folder" onClose={jest.fn()} />
    </Sheet>,
  );
  expect(screen.getByText('Choose a folder')).toBeOnTheScreen();
});

test('a prompt whose save asks a question stays under it, with what was typed', async () => {
  await renderWithApp(<></>);
  async function onSubmit(): Promise<void> {
    if (await confirm({ title: 'Show more photos?', confirmLabel: 'Show' }))
      throw new ApiError(0, 'offline', '');
  }
  const answered = jest.fn();
  await act(async () => {
    void prompt({ title: 'New section', label: 'Name', confirmLabel: 'Save', onSubmit }).then(
      answered,
    );
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Party');
  await press('Save');
  await press('Show');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Party');
  await press('Cancel');
  await waitFor(() => expect(answered).toHaveBeenCalledWith(null));
});

test('a prompt keeps what was typed until it is accepted', async () => {
  await renderWithApp(<></>);
  const answered = jest.fn();
  const onSubmit = jest.fn().mockRejectedValueOnce(new ApiError(0, 'offline', ''));
  const schema = z.string().trim().min(1, 'Enter a name.');
  await act(async () => {
    void prompt({
      title: 'New folder',
      label: 'Name',
      confirmLabel: 'Create',
      schema,
      onSubmit,
    }).then(answered);
  });

  await press('Create');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), ' Selects ');
  await press('Create');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();

  await press('Create');
  await waitFor(() => expect(answered).toHaveBeenCalledWith('Selects'));
});

test('an answered question is not asked again when its sheet goes before it has left', async () => {
  let removeSheet = () => {};
  function Host() {
    const [isThere, setThere] = useState(true);
    removeSheet = () => setThere(false);
    return isThere && <Sheet visible title="Share" onClose={jest.fn()} />;
  }
  await renderWithApp(<Host />);
  const answered = jest.fn();
  await act(async () => void confirm({ title: 'Revoke?', confirmLabel: 'Revoke' }).then(answered));

  await press('Revoke');
  await act(async () => removeSheet());

  expect(answered.mock.calls).toEqual([[true]]);
  expect(screen.queryByText('Revoke?')).not.toBeOnTheScreen();
});
