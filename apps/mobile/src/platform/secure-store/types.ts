/** Holds the session token. `read` rejects while the phone cannot unlock it, which is no sign-out. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}
