import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AppearanceChoice = 'system' | 'light' | 'dark';

const initialState: { choice: AppearanceChoice } = { choice: 'system' };

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState,
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<AppearanceChoice>) {
      state.choice = payload;
    },
  },
});

export const { appearanceChosen } = appearanceSlice.actions;
