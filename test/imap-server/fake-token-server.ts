import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { URLSearchParams } from 'node:url';

import type { Http } from '../../src/core/ports/http';
import { listenOnLoopback, type LoopbackServer } from './loopback-server';

export interface Authorization {
  username: string;
  clientId: string;
  redirectUri: string;
  /** The S256 challenge of RFC 7636. */
  codeChallenge: string;
}

interface TokenResponse {
  status: number;
  body: Record<string, string | number>;
}

type TokenRequest = Record<string, string | undefined>;

const SCOPE = 'https://outlook.office.com/IMAP.AccessAsUser.All';

const createError = (error: string, description: string): TokenResponse => ({
  status: 400,
  body: { error, error_description: description },
});

function createIdToken(username: string): string {
  const claims = { email: username, preferred_username: username };
  const segments = [{ typ: 'JWT', alg: 'none' }, claims].map((segment) =>
    Buffer.from(JSON.stringify(segment)).toString('base64url'),
  );
  return `${segments.join('.')}.`;
}

/** Microsoft's /token endpoint for a public client. Codes and refresh tokens work once. */
export class FakeTokenServer {
  /** The form fields of every request. */
  readonly requestLog: TokenRequest[] = [];
  /** Each of these answers one request before normal handling resumes. */
  readonly scriptedResponses: TokenResponse[] = [];
  expiresInSeconds = 3600;
  private readonly authorizationsByCode = new Map<string, Authorization>();
  private readonly usernamesByAccessToken = new Map<string, string>();
  private readonly usernamesByRefreshToken = new Map<string, string>();
  private issuedCount = 0;
  private loopbackServer: LoopbackServer | null = null;

  /** An `Http` port that answers every request as this endpoint, without sockets. */
  readonly inProcessHttp: Http = {
    sendRequest: async (request) => {
      const { status, body } = this.handleRequest(request.body ?? '');
      const headers = { 'content-type': 'application/json' };
      return { status, headers, body: new Uint8Array(Buffer.from(JSON.stringify(body))) };
    },
  };

  /** Stands in for the user's consent in the browser. */
  issueAuthorizationCode(authorization: Authorization): string {
    const code = `code-${++this.issuedCount}`;
    this.authorizationsByCode.set(code, authorization);
    return code;
  }

  issueTokens(username: string): { accessToken: string; refreshToken: string } {
    const accessToken = `access-token-${++this.issuedCount}`;
    const refreshToken = `refresh-token-${this.issuedCount}`;
    this.usernamesByAccessToken.set(accessToken, username);
    this.usernamesByRefreshToken.set(refreshToken, username);
    return { accessToken, refreshToken };
  }

  /** Returns undefined for an unknown or expired token. */
  getTokenUsername(accessToken: string): string | undefined {
    return this.usernamesByAccessToken.get(accessToken);
  }

  expireAccessTokens(): void {
    this.usernamesByAccessToken.clear();
  }

  revokeRefreshTokens(): void {
    this.usernamesByRefreshToken.clear();
  }

  /** Serves plain HTTP on 127.0.0.1 and returns the endpoint's URL. */
  async listen(): Promise<string> {
    const server = createServer(async (request, response) => {
      const { status, body } = this.handleRequest(await readText(request));
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    });
    this.loopbackServer = await listenOnLoopback(server);
    const { host, port } = this.loopbackServer;
    return `http://${host}:${port}/common/oauth2/v2.0/token`;
  }

  async close(): Promise<void> {
    await this.loopbackServer?.close();
    this.loopbackServer = null;
  }

  private handleRequest(formBody: string): TokenResponse {
    const request: TokenRequest = Object.fromEntries(new URLSearchParams(formBody));
    this.requestLog.push(request);
    const scriptedResponse = this.scriptedResponses.shift();
    if (scriptedResponse) return scriptedResponse;
    if (!request.client_id) return createError('invalid_request', 'client_id is missing.');
    if (request.grant_type === 'authorization_code') return this.redeemCode(request);
    if (request.grant_type === 'refresh_token') return this.redeemRefreshToken(request);
    return createError('unsupported_grant_type', `grant_type is ${request.grant_type}.`);
  }

  private redeemCode(request: TokenRequest): TokenResponse {
    const { code = '', code_verifier: codeVerifier = '' } = request;
    const authorization = this.authorizationsByCode.get(code);
    this.authorizationsByCode.delete(code);
    if (!authorization) return createError('invalid_grant', 'code is unknown or already redeemed.');
    const { clientId, redirectUri, codeChallenge, username } = authorization;
    if (request.client_id !== clientId || request.redirect_uri !== redirectUri) {
      return createError('invalid_grant', 'client_id or redirect_uri does not match the code.');
    }
    if (createHash('sha256').update(codeVerifier).digest('base64url') !== codeChallenge) {
      return createError('invalid_grant', 'code_verifier does not match code_challenge.');
    }
    return this.createTokenResponse(username);
  }

  private redeemRefreshToken({ refresh_token: refreshToken = '' }: TokenRequest): TokenResponse {
    const username = this.usernamesByRefreshToken.get(refreshToken);
    this.usernamesByRefreshToken.delete(refreshToken);
    return username === undefined
      ? createError('invalid_grant', 'refresh_token is expired or revoked.')
      : this.createTokenResponse(username);
  }

  private createTokenResponse(username: string): TokenResponse {
    const { accessToken, refreshToken } = this.issueTokens(username);
    return {
      status: 200,
      body: {
        token_type: 'Bearer',
        scope: SCOPE,
        expires_in: this.expiresInSeconds,
        access_token: accessToken,
        refresh_token: refreshToken,
        id_token: createIdToken(username),
      },
    };
  }
}
