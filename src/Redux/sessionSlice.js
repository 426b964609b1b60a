import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** 'starting', 'startFailed', 'signedOut' or 'signedIn'. */
  phase: 'starting',
  startErrorCode: null,
  /** `{ email, user, employer }` while signed in. */
  account: null,
  /** 'sessionExpired' or 'accountDisabled' while the backend rejects this user. Work goes on. */
  accessErrorCode: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionReset: () => initialState,
    startFailed(state, { payload: errorCode }) {
      state.phase = 'startFailed';
      state.startErrorCode = errorCode;
    },
    signedOut(state) {
      state.phase = 'signedOut';
    },
    signedIn(state, { payload: account }) {
      state.phase = 'signedIn';
      state.account = account;
    },
    accountUpdated(state, { payload: account }) {
      state.account = account;
    },
    accessLost(state, { payload: errorCode }) {
      // Auth signs a disabled user out, so every later request reports an expired session.
      if (state.accessErrorCode !== 'accountDisabled') {
        state.accessErrorCode = errorCode;
      }
    },
    accessRestored(state) {
      state.accessErrorCode = null;
    },
  },
  selectors: {
    selectSession: session => session,
    selectAccount: session => session.account,
    selectAccessErrorCode: session => session.accessErrorCode,
  },
});

export const {
  sessionReset,
  startFailed,
  signedOut,
  signedIn,
  accountUpdated,
  accessLost,
  accessRestored,
} = sessionSlice.actions;
export const { selectSession, selectAccount, selectAccessErrorCode } =
  sessionSlice.selectors;
