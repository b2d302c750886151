import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { googleClientId } from '@/config/environment';

import type { GoogleSignIn } from '../googleSignIn';

// Google requires the application id as the scheme. The path has a route in app/(auth).
const REDIRECT_URI = 'com.pawlantern.app:/oauthredirect';

/** The authorization code flow with PKCE, in the system browser. */
export const nativeGoogleSignIn: GoogleSignIn = {
  async requestIdToken() {
    if (!googleClientId) throw new Error('The build has no Google client id for this platform');

    const client = { clientId: googleClientId, redirectUri: REDIRECT_URI };
    const request = new AuthRequest({
      ...client,
      scopes: ['openid', 'email', 'profile'],
      extraParams: { prompt: 'select_account' },
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error') throw result.error;
    if (result.type !== 'success' || !result.params.code) return null;

    const { idToken } = await exchangeCodeAsync(
      {
        ...client,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      discovery,
    );
    if (!idToken) throw new Error("Google's token response has no id_token");
    return idToken;
  },
};
