import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'info';
}

export const toastState = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastState.actions;
