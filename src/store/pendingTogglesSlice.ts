import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { closeAccount } from './sessionSlice';

/** `like/<design id>` or `follow/<user id>`. */
export type ToggleKey = `${'like' | 'follow'}/${string}`;

const initialState: Partial<Record<ToggleKey, boolean>> = {};

/** Likes and follows that the server has not confirmed. Screens show them over the cached data. */
export const pendingTogglesSlice = createSlice({
  name: 'pendingToggles',
  initialState,
  reducers: {
    setPendingToggle(state, action: PayloadAction<{ key: ToggleKey; value: boolean }>) {
      state[action.payload.key] = action.payload.value;
    },
    clearPendingToggle(state, action: PayloadAction<ToggleKey>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => builder.addCase(closeAccount, () => initialState),
  selectors: { selectPendingToggle: (state, key: ToggleKey) => state[key] },
});

export const { setPendingToggle, clearPendingToggle } = pendingTogglesSlice.actions;
export const { selectPendingToggle } = pendingTogglesSlice.selectors;
