import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../accounts/sessionSlice';

interface Track {
  id: string;
  workspaceId: string;
}

interface PlayerState {
  track: Track | null;
  /** What the listener last asked for. The audio itself may still be loading. */
  isPlaying: boolean;
}

const initialState: PlayerState = { track: null, isPlaying: false };

export const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    trackChosen: {
      // Only ids go in the store, never the file's name or key.
      prepare: ({ id, workspaceId }: Track) => ({ payload: { id, workspaceId } }),
      reducer: (_, { payload }: PayloadAction<Track>) => ({ track: payload, isPlaying: true }),
    },
    playingSet(state, { payload }: PayloadAction<boolean>) {
      state.isPlaying = payload;
    },
    playerClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { trackChosen, playingSet, playerClosed } = playerSlice.actions;
