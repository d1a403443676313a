import { STARTING, type SessionState } from '@glassine/core/accounts/sessionState';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: STARTING,
  reducers: {
    sessionChanged: (_state, { payload }: PayloadAction<SessionState>) => payload,
  },
});

export const { sessionChanged } = sessionSlice.actions;

/** Every slice that holds something of the account's resets itself on this. */
export const signedOut = createAction('session/signedOut');
