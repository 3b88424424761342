import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { outboxState } from './outbox';
import { sessionState } from './session';
import { toastState } from './toast';

export const store = configureStore({
  reducer: {
    outbox: outboxState.reducer,
    session: sessionState.reducer,
    toast: toastState.reducer,
  },
});

export type ClientState = ReturnType<typeof store.getState>;
export const useClientState = useSelector.withTypes<ClientState>();
