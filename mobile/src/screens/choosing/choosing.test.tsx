import { deleteList, putList, readLists } from '@glassine/core/api/contracts/choosing';
import { screen, waitFor } from '@testing-library/react-native';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, sharingServer, type } from '../../../jest/sharing';
import { ListSettings } from './ListSettings';

const gallery: any = {
  id: 'gallery',
  key: new Uint8Array(32),
  selectionMin: null,
  selectionMax: 60,
};

test('a selection becomes a named list with its limits, and removing that brings it back', async () => {
  const { api, routes, everythingSent } = sharingServer();
  const lists = new Map();
  routes.set(readLists, () => ({ lists: [...lists.values()], progress: [] }));
  routes.set(putList, ({ params: { listId }, body }) => lists.set(listId, { ...body, id: listId }));
  routes.set(deleteList, ({ params }) => lists.delete(params.listId));
  await renderWithApp(<ListSettings editor={{} as never} gallery={gallery} />, {
    api,
    library: { items: [] },
  });

  await press('Use named lists');
  await press('Save');
  await screen.findByText('Enter a name.');
  await type('Name', ' Linen  album ');
  await type('Minimum', '６０');
  await press('Save');
  await screen.findByText('Exactly 60');
  expect(everythingSent()).not.toContain('Linen');

  await waitFor(() => expect(screen.queryByText('New list')).toBeNull());
  await press(/^Linen album/);
  for (const name of ['Delete this list', 'Delete']) await press(name);
  await screen.findByText('Use named lists');
  expect(lists.size).toBe(0);
});
