import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';

/** Keeps a slice across launches. It is stored in the clear, so it may hold no name, key or token. */
export function persisted<State extends object>(slice: {
  name: string;
  reducer: Reducer<State>;
}): Reducer<State & { _persist: PersistState }> {
  // With a timeout, a slow start would replace what is stored with the defaults.
  return persistReducer({ key: slice.name, storage: AsyncStorage, timeout: 0 }, slice.reducer);
}
