import { useAppSelector } from '@/redux/hooks';

/** Null for a guest. */
export function useUserId(): string | null {
  return useAppSelector((state) => state.auth.userId);
}

/** For code that only runs while a user is signed in. It is empty for a guest. */
export function useSignedInUserId(): string {
  return useUserId() ?? '';
}

export function useIsSignedIn(): boolean {
  return useUserId() !== null;
}

export function useIsSessionExpired(): boolean {
  return useAppSelector((state) => state.auth.isSessionExpired);
}

export function useIsAccountDeleted(): boolean {
  return useAppSelector((state) => state.auth.isAccountDeleted === true);
}
