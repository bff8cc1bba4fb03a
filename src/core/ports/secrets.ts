/** The device keychain. Keys match `[\w.-]+`. Every method rejects if it is unavailable. */
export interface Secrets {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
