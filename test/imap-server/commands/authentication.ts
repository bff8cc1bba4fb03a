import { Buffer } from 'node:buffer';

import { CommandError, requireString, type Command } from '../command';
import type { FakeUser } from '../fake-user';
import type { Session } from '../session';
import { decodeUtf8 } from '../wire-format';
import type { CommandResult } from './execute-command';

const TOKEN_ERROR = '{"status":"401","schemes":"bearer","scope":"mail"}';

function rejectCredentials(session: Session): never {
  throw new CommandError('NO', session.server.profile.authenticationFailureText);
}

function requireLoggedOut(session: Session): void {
  if (session.user) throw new CommandError('BAD', 'Already logged in.');
}

function completeLogin(session: Session, user: FakeUser): string {
  session.user = user;
  return session.server.profile.sendsCapabilitiesAtLogin
    ? `[CAPABILITY ${session.capabilities.join(' ')}] Logged in`
    : 'Logged in';
}

function verifyPassword(session: Session, username: string, password: string): string {
  const user = session.server.findUser(username);
  if (user?.password !== password || !session.server.profile.acceptsPasswords) {
    rejectCredentials(session);
  }
  return completeLogin(session, user);
}

function verifyPlain(session: Session, response: string): string {
  const [, username = '', password = ''] = response.split('\0');
  return verifyPassword(session, username, password);
}

function verifyXoauth2(session: Session, response: string): CommandResult {
  const { profile } = session.server;
  const [, username = '', token = ''] =
    /^user=(.*)\x01auth=Bearer (.*)\x01\x01$/.exec(response) ?? [];
  const user = session.server.findUser(username);
  if (user && profile.isAccessTokenValid(user, token)) {
    session.accessToken = token;
    return completeLogin(session, user);
  }
  if (!profile.sendsTokenErrorChallenge) rejectCredentials(session);
  return {
    challenge: Buffer.from(TOKEN_ERROR).toString('base64'),
    onResponse: () => rejectCredentials(session),
  };
}

export function handleLogin(session: Session, { args }: Command): string {
  requireLoggedOut(session);
  if (args.length !== 2) throw new CommandError('BAD', 'LOGIN takes two arguments.');
  if (session.capabilities.includes('LOGINDISABLED')) {
    throw new CommandError('NO', 'LOGIN is disabled.');
  }
  const [username = '', password = ''] = args.map(requireString).map(decodeUtf8);
  return verifyPassword(session, username, password);
}

export function handleAuthenticate(session: Session, { args }: Command): CommandResult {
  requireLoggedOut(session);
  const mechanism = requireString(args[0]).toUpperCase();
  const verify = { PLAIN: verifyPlain, XOAUTH2: verifyXoauth2 }[mechanism];
  if (!verify || !session.capabilities.includes(`AUTH=${mechanism}`)) {
    throw new CommandError('NO', 'Unsupported authentication mechanism.');
  }
  const onResponse = (line: string) => {
    if (line === '*') throw new CommandError('BAD', 'Authentication aborted by client.');
    return verify(session, Buffer.from(line, 'base64').toString());
  };
  if (args[1] === undefined) return { challenge: '', onResponse };
  session.requireCapability('SASL-IR');
  return onResponse(requireString(args[1]));
}
