import { apiClient } from '@/network/apiClient';
import type { EmailSignInVerification, SignInResponse } from '@/network/generated';

export async function sendSignInCode(email: string): Promise<void> {
  await apiClient.post('/auth/email/start', { email });
}

export async function verifySignInCode(body: EmailSignInVerification): Promise<SignInResponse> {
  return (await apiClient.post<SignInResponse>('/auth/email/verify', body)).data;
}

export async function verifyGoogleToken(idToken: string): Promise<SignInResponse> {
  return (await apiClient.post<SignInResponse>('/auth/google', { idToken })).data;
}

export async function revokeSession(): Promise<void> {
  await apiClient.post('/auth/sign-out');
}
