import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './accounts/sessionSlice';

const initialState = { hidden: false };

export const firstStepsSlice = createSlice({
  name: 'firstSteps',
  initialState,
  reducers: {
    firstStepsHidden(state) {
      state.hidden = true;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { firstStepsHidden } = firstStepsSlice.actions;
