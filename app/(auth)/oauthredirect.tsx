import { router } from 'expo-router';
import { useEffect } from 'react';

/** Android also delivers Google's redirect to the router. expo-auth-session reads its code. */
export default function OAuthRedirectScreen() {
  useEffect(() => router.dismissTo('/welcome'), []);
  return null;
}
