import type { LockDelay } from '@glassine/core/accounts/lockPolicy';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

export interface LockSettings {
  delay: LockDelay;
  hideInAppSwitcher: boolean;
  /** Home has said that this browser may erase the key. */
  keyRiskSeen?: boolean;
}

const initialState: LockSettings = { delay: 'quarterHour', hideInAppSwitcher: true };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockChanged: (state, { payload }: PayloadAction<Partial<LockSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { lockChanged } = lockSlice.actions;
