import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../services/api/generatedApi';

export interface SessionState {
  /** Null for a guest and after the session has expired. */
  token: string | null;
  /** The owner of the drafts on screen. It outlives an expired session. */
  account: Account | null;
  isBrowsingAsGuest: boolean;
}

const initialState: SessionState = { token: null, account: null, isBrowsingAsGuest: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Dispatched at sign-in, and at launch if an account is stored. */
    openAccount(state, action: PayloadAction<{ token: string | null; account: Account }>) {
      Object.assign(state, action.payload);
    },
    /** Every slice that holds an account's data resets on this action. */
    closeAccount: () => initialState,
    updateAccount(state, action: PayloadAction<Account>) {
      if (state.account?.id === action.payload.id) {
        state.account = action.payload;
      }
    },
    /** The payload is the refused token, so that a late response cannot end a newer session. */
    expireSession(state, action: PayloadAction<string>) {
      if (state.token === action.payload) {
        state.token = null;
      }
    },
    browseAsGuest(state) {
      state.isBrowsingAsGuest = true;
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectSignedInAccount: state => (state.token ? state.account : null),
    selectOpenAccountId: state => state.account?.id ?? null,
  },
});

export const { openAccount, closeAccount, updateAccount, expireSession, browseAsGuest } =
  sessionSlice.actions;
export const { selectToken, selectSignedInAccount, selectOpenAccountId } = sessionSlice.selectors;
