import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** False until what the device remembers has been read. */
  restored: boolean;
  token: string | null;
  serverUrl: string;
  /** The institute last chosen by someone who belongs to several. */
  instituteId: string | null;
}

const initialState: SessionState = {
  restored: false,
  token: null,
  serverUrl: '',
  instituteId: null,
};

export const sessionState = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { sessionChanged } = sessionState.actions;
