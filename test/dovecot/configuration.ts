import { Buffer } from 'node:buffer';

export interface DovecotOptions {
  /** The password of every user. Default: `test-password`. */
  password?: string;
  /** Replaces the advertisement only. Dovecot still executes the commands of other extensions. */
  capabilities?: string[];
  /** Enables QUOTA with this storage limit for each user. */
  quotaBytes?: number;
  /** Enables XOAUTH2 with this bearer token. */
  accessToken?: string;
  /** Appended to dovecot.conf. */
  extraConfiguration?: string;
}

interface DovecotEnvironment {
  dataDirectory: string;
  port: number;
  password: string;
  internalUser: string;
  internalGroup: string;
  loginUser: string;
}

const SPECIAL_USE_MAILBOXES = ['Drafts', 'Junk', 'Sent', 'Trash'].map(
  (name) => `  mailbox ${name} {\n    auto = subscribe\n    special_use = \\${name}\n  }`,
);

function formatBaseConfiguration(environment: DovecotEnvironment): string {
  const { dataDirectory, port, password, internalUser, internalGroup, loginUser } = environment;
  return `
base_dir = ${dataDirectory}/run
state_dir = ${dataDirectory}/state
log_path = ${dataDirectory}/dovecot.log
protocols = imap
listen = 127.0.0.1
default_internal_user = ${internalUser}
default_internal_group = ${internalGroup}
default_login_user = ${loginUser}
first_valid_uid = 1
ssl = required
ssl_cert = <${dataDirectory}/server.pem
ssl_key = <${dataDirectory}/server.key
auth_mechanisms = plain
auth_failure_delay = 0
auth_username_chars =
mail_location = maildir:~/Maildir:LAYOUT=fs:DIRNAME=maildir-data
mail_fsync = never
mail_max_userip_connections = 100
passdb {
  driver = static
  mechanisms = plain
  # Hexadecimal, because spaces separate the arguments.
  args = password={PLAIN.HEX}${Buffer.from(password).toString('hex')} nodelay=y
}
userdb {
  driver = static
  args = uid=${internalUser} gid=${internalGroup} home=${dataDirectory}/mail/%u
}
namespace inbox {
  inbox = yes
  separator = /
${SPECIAL_USE_MAILBOXES.join('\n')}
}
service anvil {
  chroot =
  # Mode 0 disables the per-address delay after a failed login.
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = 0
  }
  inet_listener imaps {
    port = ${port}
  }
}`;
}

const formatQuotaConfiguration = (quotaBytes: number) => `
mail_plugins = quota imap_quota
plugin {
  quota = count:User quota
  quota_vsizes = yes
  quota_rule = *:storage=${quotaBytes}B
  quota_grace = 0
}`;

const formatTokenConfiguration = (accessToken: string) => `
auth_mechanisms = plain xoauth2
passdb {
  driver = static
  mechanisms = xoauth2
  args = password=${accessToken} nodelay=y
}`;

/** The syntax is that of Dovecot 2.3. */
export function formatConfiguration(
  environment: DovecotEnvironment,
  { capabilities, quotaBytes, accessToken, extraConfiguration = '' }: DovecotOptions,
): string {
  return [
    formatBaseConfiguration(environment),
    capabilities ? `imap_capability = ${capabilities.join(' ')}` : '',
    quotaBytes ? formatQuotaConfiguration(quotaBytes) : '',
    accessToken ? formatTokenConfiguration(accessToken) : '',
    `${extraConfiguration}\n`,
  ].join('\n');
}
