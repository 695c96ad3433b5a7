/** Acquires and keeps the tokens of a provider's accounts. */
export interface TokenSource {
  signIn(tokenRef: string): Promise<void>;
  hasTokens(tokenRef: string): Promise<boolean>;
  /** Rejects with `reconnectNeeded` when only a new sign-in can give one. */
  getAccessToken(tokenRef: string, signal?: AbortSignal): Promise<string>;
  /** Makes the next `getAccessToken` acquire a new token. */
  invalidateAccessToken(tokenRef: string): void;
  /** Deletes the tokens, and then revokes them. */
  signOut(tokenRef: string): Promise<void>;
}
