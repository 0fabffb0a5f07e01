import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NetworkState {
  isOnline: boolean;
}

const initialState: NetworkState = { isOnline: true };

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    setOnline: (_state, action: PayloadAction<boolean>) => ({ isOnline: action.payload }),
  },
  selectors: { selectIsOnline: state => state.isOnline },
});

export const { setOnline } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
