import { createSlice } from '@reduxjs/toolkit';

export interface AuthState {
  /** Null for a guest. */
  userId: string | null;
  /** True when the server ended the previous sign-in. */
  isSessionExpired: boolean;
  /** True right after the previous user deleted their account. */
  isAccountDeleted?: boolean;
}

const initialState: AuthState = { userId: null, isSessionExpired: false };

// Signing in or out replaces the whole store, so this state never changes within one.
export const authSlice = createSlice({ name: 'auth', initialState, reducers: {} });
