import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { sessionState } from './session';
import { toastState } from './toast';

export const store = configureStore({
  reducer: {
    session: sessionState.reducer,
    toast: toastState.reducer,
  },
});

export type ClientState = ReturnType<typeof store.getState>;
export const useClientState = useSelector.withTypes<ClientState>();
