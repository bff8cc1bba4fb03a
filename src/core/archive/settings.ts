import { MESSAGE_LIMIT } from '../limits';

/** Values that are fixed for a build, and that tests and benchmarks replace. */
export interface ArchiveSettings {
  messageLimit: number;
  /** The publisher's Microsoft Entra application id, or null if the build has none. */
  microsoftClientId: string | null;
  /** Base URL of Microsoft's `authorize` and `token` endpoints. */
  microsoftOAuthUrl: string;
}

export const DEFAULT_SETTINGS: ArchiveSettings = {
  messageLimit: MESSAGE_LIMIT,
  microsoftClientId: null,
  microsoftOAuthUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0',
};
