import { createHash, randomUUID } from 'node:crypto';

import type { ArchiveSettings } from '../../../src/core/archive/settings';
import {
  OAUTH_REDIRECT_URI,
  type AuthorizationRequest,
  type AuthorizationResult,
} from '../../../src/services/device';
import { FakeImapServer } from '../../../test/imap-server/fake-imap-server';
import { FakeTokenServer } from '../../../test/imap-server/fake-token-server';
import { createExchangeProfile } from '../../../test/imap-server/profiles/exchange';
import { addWorkUser, WORK_USERNAME } from './sample-users';

export const MICROSOFT_IMAP_HOST = 'outlook.office365.com';

export interface FakeMicrosoft {
  imapServer: FakeImapServer;
  tokenServer: FakeTokenServer;
  imapPort: number;
  tokenPort: number;
  settings: Pick<ArchiveSettings, 'microsoftClientId' | 'microsoftOAuthUrl'>;
  /** Consents at once, as the user that `loginHint` names or else as the sample work user. */
  authorize(request: AuthorizationRequest): AuthorizationResult;
  stop(): Promise<void>;
}

export async function startFakeMicrosoft(): Promise<FakeMicrosoft> {
  const tokenServer = new FakeTokenServer();
  const imapServer = new FakeImapServer({ profile: createExchangeProfile({ tokenServer }) });
  const tokenUrl = await tokenServer.listen();
  const { port: imapPort } = await imapServer.listen();

  return {
    imapServer,
    tokenServer,
    imapPort,
    tokenPort: Number(new URL(tokenUrl).port),
    settings: {
      microsoftClientId: 'preview-client-id',
      microsoftOAuthUrl: tokenUrl.replace(/\/token$/, ''),
    },

    authorize({ clientId, loginHint }) {
      const username = loginHint ?? WORK_USERNAME;
      if (!imapServer.findUser(username)) addWorkUser(imapServer, username);
      const codeVerifier = randomUUID();
      const code = tokenServer.issueAuthorizationCode({
        username,
        clientId,
        redirectUri: OAUTH_REDIRECT_URI,
        codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      });
      return { type: 'success', code, codeVerifier, redirectUri: OAUTH_REDIRECT_URI };
    },

    async stop() {
      await imapServer.close();
      await tokenServer.close();
    },
  };
}
