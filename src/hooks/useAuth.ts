import { useMutation } from '@tanstack/react-query';

import { usePlatformServices } from '@/platform/PlatformServices';
import {
  revokeSession,
  sendSignInCode,
  verifyGoogleToken,
  verifySignInCode,
} from '@/services/authService';
import { endSession, startSession } from '@/stores/sessionStore';

export function useSendSignInCode() {
  return useMutation({ mutationFn: sendSignInCode });
}

export function useVerifySignInCode() {
  return useMutation({ mutationFn: verifySignInCode, onSuccess: startSession });
}

export function useGoogleSignIn() {
  const { googleSignIn } = usePlatformServices();
  return useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) startSession(await verifyGoogleToken(idToken));
    },
  });
}

/** Signs out at once, offline too. The token is deleted here even if its revocation fails. */
export function signOut(): void {
  revokeSession().catch((error: unknown) => console.warn('The session was not revoked', error));
  endSession();
}
