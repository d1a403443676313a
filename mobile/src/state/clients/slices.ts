import type { Dismissal } from '@glassine/core/api/contracts/clients';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MOST_KEPT = 2000;

/** What was dismissed on this device alone, or has yet to reach the server. Its ids are hashes. */
export const dismissedSlice = createSlice({
  name: 'dismissed',
  initialState: { here: [] as Dismissal[] },
  reducers: {
    dismissedHere(state, { payload }: PayloadAction<Dismissal[]>) {
      const latest = new Map([...state.here, ...payload].map((one) => [one.id, one]));
      state.here = [...latest.values()].filter(({ upTo }) => upTo > 0).slice(-MOST_KEPT);
    },
  },
});

export const { dismissedHere } = dismissedSlice.actions;

/** How each of the Clients tab's lists is sorted. */
export const listOrderSlice = createSlice({
  name: 'listOrder',
  initialState: { byList: {} as Partial<Record<string, string>> },
  reducers: {
    listSorted(state, { payload }: PayloadAction<{ list: string; order: string }>) {
      state.byList[payload.list] = payload.order;
    },
  },
});

export const { listSorted } = listOrderSlice.actions;
