import { persisted } from '../persisted';
import { preferencesSlice, queueSlice } from './slices';

export const uploadsReducers = {
  uploadQueue: queueSlice.reducer,
  uploadPreferences: persisted(preferencesSlice),
};
