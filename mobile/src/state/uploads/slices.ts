import { EMPTY_QUEUE, type QueueSnapshot } from '@glassine/core/uploads/queue/snapshot';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../accounts/sessionSlice';

/** What the screens draw. The queue saves itself, encrypted, so this slice is not persisted. */
export const queueSlice = createSlice({
  name: 'uploadQueue',
  initialState: EMPTY_QUEUE,
  reducers: { queueChanged: (_state, { payload }: PayloadAction<QueueSnapshot>) => payload },
  extraReducers: (builder) => builder.addCase(signedOut, () => EMPTY_QUEUE),
});

export const pickingSlice = createSlice({
  name: 'isPicking',
  initialState: false,
  reducers: { pickingSet: (_state, { payload }: PayloadAction<boolean>) => payload },
});

const DEFAULTS = { paused: false, wifiOnly: false };

export const preferencesSlice = createSlice({
  name: 'uploadPreferences',
  initialState: DEFAULTS,
  reducers: {
    uploadPreferencesChosen: (state, { payload }: PayloadAction<Partial<typeof DEFAULTS>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, paused: false })),
});

export const { queueChanged } = queueSlice.actions;
export const { pickingSet } = pickingSlice.actions;
export const { uploadPreferencesChosen } = preferencesSlice.actions;
