import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE } from 'redux-persist';
import { accountsReducers } from './accounts/reducers';
import { appearanceSlice } from './appearance';
import { firstStepsSlice } from './firstSteps';
import { libraryReducers } from './library/reducers';
import { persisted } from './persisted';
import { playerReducers } from './player/reducers';
import { uploadsReducers } from './uploads/reducers';

const PERSIST_ACTIONS = [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE];

const reducer = combineReducers({
  appearance: persisted(appearanceSlice),
  firstSteps: persisted(firstStepsSlice),
  ...accountsReducers,
  ...libraryReducers,
  ...uploadsReducers,
  ...playerReducers,
});

export type RootState = ReturnType<typeof reducer>;

export function createStore(): EnhancedStore<RootState> {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        // In development, these checks would walk every queued file several times a second.
        immutableCheck: { ignoredPaths: ['uploadQueue'] },
        serializableCheck: {
          ignoredPaths: ['uploadQueue'],
          ignoredActions: [...PERSIST_ACTIONS, 'uploadQueue/queueChanged'],
        },
      }),
  });
}

export const useAppDispatch = useDispatch.withTypes<EnhancedStore<RootState>['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
