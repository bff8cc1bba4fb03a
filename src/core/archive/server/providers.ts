import type { AccountConnection, Provider } from '../../storage/accounts';

export const DEFAULT_IMAP_PORT = 993;

/** What differs between mail providers. Texts are shown to the user. */
export interface ProviderPreset {
  name: string;
  /** The choice in the account form. */
  provider: Provider;
  /** The first one is prefilled. */
  hosts: string[];
  addressDomains: RegExp | null;
  usernameHint: string | null;
  passwordInstructions: string;
  passwordUrl: string | null;
  /** The provider displays its 16-character app passwords in groups, and users copy the spaces. */
  groupsAppPassword: boolean;
}

const GENERIC_PRESET: ProviderPreset = {
  name: 'Other',
  provider: 'imap',
  hosts: [],
  addressDomains: null,
  usernameHint: null,
  passwordInstructions:
    'If your account uses two-step verification, create an app-specific password in its security settings on the web. Otherwise, use your usual password.',
  passwordUrl: null,
  groupsAppPassword: false,
};

export const PROVIDER_PRESETS: Record<Provider, ProviderPreset> = {
  icloud: {
    ...GENERIC_PRESET,
    name: 'iCloud',
    provider: 'icloud',
    hosts: ['imap.mail.me.com'],
    addressDomains: /^(icloud|me|mac)\.com$/,
    usernameHint: 'Use your main iCloud Mail address. An alias won’t work.',
    passwordInstructions:
      'Sign in to your Apple Account on the web, open Sign-In and Security, then App-Specific Passwords, and create one for Email Archive.',
    passwordUrl: 'https://account.apple.com',
  },
  gmail: {
    ...GENERIC_PRESET,
    name: 'Gmail',
    provider: 'gmail',
    hosts: ['imap.gmail.com', 'imap.googlemail.com'],
    addressDomains: /^(gmail|googlemail)\.com$/,
    passwordInstructions:
      'Turn on 2-Step Verification in your Google Account, then open App passwords and create one for Email Archive. Your usual password won’t work.',
    passwordUrl: 'https://myaccount.google.com/apppasswords',
    groupsAppPassword: true,
  },
  exchange: {
    ...GENERIC_PRESET,
    name: 'Exchange',
    provider: 'exchange',
    hosts: ['outlook.office365.com', 'outlook.office.com', 'imap-mail.outlook.com'],
    addressDomains: /^(outlook|hotmail|live|msn)\.(com|(com?\.)?[a-z]{2})$/,
    passwordInstructions:
      'Outlook.com and Microsoft 365 need Sign in with Microsoft. A password works only with an organization’s own Exchange server: ask its administrator for the host.',
  },
  imap: GENERIC_PRESET,
};

const NETEASE_PRESET: ProviderPreset = {
  ...GENERIC_PRESET,
  name: 'NetEase',
  passwordInstructions:
    'In NetEase Mail’s settings on the web, turn on IMAP and use the authorization code as your password. Set it to receive all mail there too, or only the last 30 days are shown.',
};

const ALL_PRESETS: ProviderPreset[] = [
  ...Object.values(PROVIDER_PRESETS),
  {
    ...GENERIC_PRESET,
    name: 'Yahoo',
    // The export host shows 100,000 messages per mailbox and the usual one 10,000.
    hosts: ['export.imap.mail.yahoo.com', 'imap.mail.yahoo.com'],
    // Yahoo Japan is another company with other servers.
    addressDomains: /^(?!yahoo\.co\.jp$)(yahoo|ymail|rocketmail)\.(com|(com?\.)?[a-z]{2})$/,
    passwordInstructions:
      'Open your Yahoo account’s Security page and create an app password for Email Archive.',
    passwordUrl: 'https://login.yahoo.com/account/security',
    groupsAppPassword: true,
  },
  {
    ...GENERIC_PRESET,
    name: 'AOL',
    hosts: ['export.imap.aol.com', 'imap.aol.com'],
    addressDomains: /^(aol|aim)\.com$/,
    passwordInstructions:
      'Open your AOL account’s Security page and create an app password for Email Archive.',
    passwordUrl: 'https://login.aol.com/account/security',
    groupsAppPassword: true,
  },
  { ...NETEASE_PRESET, hosts: ['imap.163.com'], addressDomains: /^163\.com$/ },
  { ...NETEASE_PRESET, hosts: ['imap.126.com'], addressDomains: /^126\.com$/ },
];

/** Counts at which a provider, known by its capability, stops showing older messages. */
export const WINDOW_SIZES_BY_CAPABILITY: Record<string, number[]> = {
  'X-GM-EXT-1': [1_000, 2_000, 5_000, 10_000],
  XYMHIGHESTMODSEQ: [10_000, 100_000],
};

export function findPresetByAddress(address: string): ProviderPreset | null {
  const domain = /@([^@]+)$/.exec(address.trim().toLowerCase())?.[1] ?? '';
  return ALL_PRESETS.find((preset) => preset.addressDomains?.test(domain)) ?? null;
}

/** A known host decides, so that Gmail entered under "Other" still gets Gmail's rules. */
export function getPreset({ provider, host }: Pick<AccountConnection, 'provider' | 'host'>) {
  const hostName = host.trim().toLowerCase();
  return ALL_PRESETS.find(({ hosts }) => hosts.includes(hostName)) ?? PROVIDER_PRESETS[provider];
}

/** Microsoft's own hosts reject every password. An on-premises Exchange server does not. */
export function isMicrosoftHost(host: string): boolean {
  return PROVIDER_PRESETS.exchange.hosts.includes(host.trim().toLowerCase());
}

export function removeAppPasswordSpaces(preset: ProviderPreset, password: string): string {
  const compactPassword = password.replace(/\s/g, '');
  return preset.groupsAppPassword && /^[a-z\d]{16}$/i.test(compactPassword)
    ? compactPassword
    : password;
}
