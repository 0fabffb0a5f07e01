import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  id: string;
  message: string;
  tone: 'success' | 'error' | 'information';
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: {
      prepare: (message: string, tone: Toast['tone']) => ({
        payload: { id: nanoid(), message, tone },
      }),
      reducer: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    },
    dismissToast: () => initialState,
  },
  selectors: { selectToast: state => state.current },
});

export const { showToast, dismissToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
