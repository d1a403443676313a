import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE } from 'redux-persist';
import { lockSlice } from './accounts/lockSlice';
import { sessionSlice } from './accounts/sessionSlice';
import { appearanceSlice } from './appearance';
import { dismissedSlice, listOrderSlice } from './clients/slices';
import { firstStepsSlice } from './firstSteps';
import { viewSlice } from './library/viewSlice';
import { persisted } from './persisted';
import { playerSlice } from './player/playerSlice';
import { pickingSlice, preferencesSlice, queueSlice } from './uploads/slices';

const PERSIST_ACTIONS = [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE];

// In development, Redux's checks would walk every queued file several times a second. The rest is
// so small that a slow check means only a busy machine.
const CHECKS = { ignoredPaths: ['uploadQueue'], warnAfter: Infinity };

const reducer = combineReducers({
  appearance: persisted(appearanceSlice),
  firstSteps: persisted(firstStepsSlice),
  dismissed: persisted(dismissedSlice),
  listOrder: persisted(listOrderSlice),
  session: sessionSlice.reducer,
  lock: persisted(lockSlice),
  libraryView: persisted(viewSlice),
  uploadQueue: queueSlice.reducer,
  isPicking: pickingSlice.reducer,
  uploadPreferences: persisted(preferencesSlice),
  player: playerSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;

export function createStore(): EnhancedStore<RootState> {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        immutableCheck: CHECKS,
        serializableCheck: {
          ...CHECKS,
          ignoredActions: [...PERSIST_ACTIONS, 'uploadQueue/queueChanged'],
        },
      }),
  });
}

export const useAppDispatch = useDispatch.withTypes<EnhancedStore<RootState>['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
