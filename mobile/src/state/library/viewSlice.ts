import type { SortOrder } from '@glassine/core/library/sortItems';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LibraryLayout = 'grid' | 'list';

export const PHOTO_SIZES = ['small', 'medium', 'large'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

interface LibraryView {
  /** If the account is not in this workspace, its first one is shown. */
  workspaceId: string | null;
  layout: LibraryLayout;
  order: SortOrder;
  /** These two are for a gallery's Photos tab. */
  photoSize: PhotoSize;
  showsNames: boolean;
}

/** People who sort by date added or size are looking for the newest and the largest. */
export const usualOrder = (by: SortOrder['by']): SortOrder => ({
  by,
  descending: by === 'added' || by === 'size',
});

const initialState: LibraryView = {
  workspaceId: null,
  layout: 'grid',
  order: usualOrder('name'),
  photoSize: 'medium',
  showsNames: false,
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
