import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';
import type { StoredData } from '../domain/userData';
import type { Services } from '../services/types';
import { createDataWriter } from '../storage/createDataWriter';
import { freezeUserData } from './freezeUserData';
import { rootReducer } from './rootReducer';
import { createSession, setWriteFailed } from './slices/sessionSlice';
import type { AppDispatch, RootState, ThunkDependencies } from './types';
import { haveVoiceAnswersChanged, saveVoiceAnswers } from './voiceAnswers';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates a store that starts with `storedData` and saves the changes of every action. */
export function createAppStore(services: Services, storedData: StoredData): AppStore {
  const dataWriter = createDataWriter(services.keyValueStorage, storedData, hasFailed =>
    store.dispatch(setWriteFailed(hasFailed)),
  );
  const extraArgument: ThunkDependencies = { ...services, dataWriter };

  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    predicate: (_action, state, previousState) => state !== previousState,
    effect: (_action, listener) => dataWriter.saveData(listener.getState()),
  });
  listeners.startListening({
    predicate: (_action, state, previousState) => haveVoiceAnswersChanged(state, previousState),
    effect: (_action, listener) => saveVoiceAnswers(listener.getState(), services.voiceAssistant),
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: {
      ...freezeUserData(storedData),
      session: createSession(services.clock.getNow()),
    },
    // Both development checks traverse the whole history on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return store;
}
