import Joi from 'joi';

import { accountConnectionSchema } from '../../../core/archive/accounts/account-schema';
import { canShareSecret, isSameLogin } from '../../../core/archive/accounts/edit-account';
import {
  DEFAULT_IMAP_PORT,
  getPreset,
  isMicrosoftHost,
  PROVIDER_PRESETS,
  type ProviderPreset,
} from '../../../core/archive/server/providers';
import { MAX_MAILBOX_NAME_LENGTH } from '../../../core/limits';
import type { Account, AccountConnection } from '../../../core/storage/accounts';

/** The text of the fields. */
export interface AccountFormValues extends Omit<AccountConnection, 'port'> {
  port: string;
  password: string;
}

/** The validated fields. An empty `password` stands for the stored one. */
export interface AccountInput extends AccountConnection {
  password: string;
}

export type ServerValues = Pick<AccountFormValues, 'provider' | 'authMethod' | 'host' | 'port'>;

export function getServerValues({ provider, hosts }: ProviderPreset): ServerValues {
  return {
    provider,
    authMethod: provider === 'exchange' ? 'oauth' : 'password',
    host: hosts[0] ?? '',
    port: String(DEFAULT_IMAP_PORT),
  };
}

export function getInitialValues(account: Account | null): AccountFormValues {
  if (account === null) {
    return { ...getServerValues(PROVIDER_PRESETS.imap), label: '', username: '', password: '' };
  }
  const { label, provider, authMethod, host, port, username } = account;
  const values = { label, provider, authMethod, host, port: String(port), username, password: '' };
  // A backup can name any host, and only Microsoft's may receive an access token.
  const hasForeignHost = authMethod === 'oauth' && !isMicrosoftHost(host);
  return hasForeignHost ? { ...values, ...getServerValues(PROVIDER_PRESETS.exchange) } : values;
}

/** Normalizes the fields as the schema does, without validating them. */
function toConnection(values: AccountFormValues | AccountInput): AccountConnection {
  return {
    ...values,
    host: values.host.trim().toLowerCase(),
    port: Number(values.port),
    username: values.username.trim(),
  };
}

/** True if the account's stored secret applies to `values`. */
export function isSavedLogin(
  account: Account | null,
  values: AccountFormValues | AccountInput,
): boolean {
  return account !== null && canShareSecret(account, toConnection(values));
}

/** True if both would sign in the same way. The label plays no part in that. */
export function hasSameCredentials(input: AccountInput, values: AccountFormValues): boolean {
  return (
    isSameLogin(input, toConnection(values)) &&
    input.provider === values.provider &&
    input.authMethod === values.authMethod &&
    input.password === values.password
  );
}

/** Returns the label for an empty Name field: the provider, else the address's domain. */
export function suggestLabel(
  values: AccountFormValues | AccountInput,
  otherAccounts: readonly Account[],
): string {
  const { host, username } = toConnection(values);
  const preset = getPreset(values);
  const name = preset === PROVIDER_PRESETS.imap ? (username.split('@')[1] ?? host) : preset.name;
  const isUsable = name !== '' && !otherAccounts.some(({ label }) => label === name);
  return (isUsable ? name : username).slice(0, MAX_MAILBOX_NAME_LENGTH);
}

export function createAccountFormSchema(
  account: Account | null,
  otherAccounts: readonly Account[],
) {
  const getValues = (helpers: Joi.CustomHelpers) =>
    (helpers.state.ancestors as [AccountFormValues])[0];

  const rejectDuplicate: Joi.CustomValidator<string> = (username, helpers) => {
    const login = toConnection({ ...getValues(helpers), username: username.toLowerCase() });
    const duplicate = otherAccounts.find((other) =>
      isSameLogin({ ...other, username: other.username.toLowerCase() }, login),
    );
    return duplicate ? helpers.error('username.duplicate') : username;
  };

  const requirePassword: Joi.CustomValidator<string> = (password, helpers) => {
    const values = getValues(helpers);
    if (password !== '' || values.authMethod === 'oauth' || isSavedLogin(account, values)) {
      return password;
    }
    const custom = account
      ? 'Enter the password again, because the host, port or username changed.'
      : 'Enter your password.';
    return helpers.message({ custom });
  };

  return accountConnectionSchema
    .fork('label', (label) => label.allow(''))
    .fork('username', (username) =>
      username
        .custom(rejectDuplicate)
        .messages({ 'username.duplicate': 'You have already added this account.' })
        // Microsoft's sign-in names the address.
        .when('authMethod', { is: 'oauth', then: Joi.allow('') }),
    )
    .append<AccountInput>({ password: Joi.any().custom(requirePassword) });
}
