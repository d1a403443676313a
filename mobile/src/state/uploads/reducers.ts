import { persisted } from '../persisted';
import { pickingSlice, preferencesSlice, queueSlice } from './slices';

export const uploadsReducers = {
  uploadQueue: queueSlice.reducer,
  isPicking: pickingSlice.reducer,
  uploadPreferences: persisted(preferencesSlice),
};
