import { persisted } from '../persisted';
import { lockSlice } from './lockSlice';
import { sessionSlice } from './sessionSlice';

export const accountsReducers = { session: sessionSlice.reducer, lock: persisted(lockSlice) };
