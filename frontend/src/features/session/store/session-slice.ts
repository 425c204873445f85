import type { Identity, Language } from '@graat/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** False until the phone's storage has been read. */
  ready: boolean;
  identity: Identity | null;
  /** The address whose sign-in the server has ended. */
  expiredEmail: string | null;
  /** Null follows the phone's language. */
  language: Language | null;
  /** What to add to the phone's clock to get the server's. */
  clockOffset: number;
  reachable: boolean;
  /** The company was created just now, so the app opens on Setup. */
  founded: boolean;
}

const initialState: SessionState = {
  ready: false,
  identity: null,
  expiredEmail: null,
  language: null,
  clockOffset: 0,
  reachable: true,
  founded: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) =>
      void Object.assign(state, payload),
    signedOut: (state, { payload: expiredEmail }: PayloadAction<string | null>) => ({
      ...state,
      identity: null,
      founded: false,
      expiredEmail,
    }),
  },
});

export const { sessionChanged, signedOut } = sessionSlice.actions;
