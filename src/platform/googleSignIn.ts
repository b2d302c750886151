export interface GoogleSignIn {
  /**
   * Resolves to a Google ID token, or to null if the owner cancels.
   * Rejects if the build has no Google client id or Google refuses the request.
   */
  requestIdToken(): Promise<string | null>;
}
