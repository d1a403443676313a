import type { SortOrder } from '@glassine/core/library/sortItems';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LibraryLayout = 'grid' | 'list';

interface LibraryView {
  /** If the account is not in this workspace, its first one is shown. */
  workspaceId: string | null;
  layout: LibraryLayout;
  order: SortOrder;
}

const initialState: LibraryView = {
  workspaceId: null,
  layout: 'grid',
  order: { by: 'name', descending: false },
};

export const viewSlice = createSlice({
  name: 'libraryView',
  initialState,
  reducers: {
    viewChosen: (view, { payload }: PayloadAction<Partial<LibraryView>>) => ({
      ...view,
      ...payload,
    }),
  },
});

export const { viewChosen } = viewSlice.actions;
