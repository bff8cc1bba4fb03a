export interface Network {
  /** Resolves to false only if the device is known to have no connection. */
  isOnline(): Promise<boolean>;
}
