import type { Address } from '../../core/mime/types';
import { formatPlural } from '../../ui/format';

const MAX_NAMED_RECIPIENT_COUNT = 2;

export function formatAddress({ name, address }: Address): string {
  return name && address ? `${name} <${address}>` : name || address;
}

/** Adds a zero-width space, so that a long address wraps before its domain and not inside it. */
export function allowBreakAtDomain(address: string): string {
  return address.replace('@', '@\u200B');
}

/** "Nora, Elias" for a few recipients, otherwise "Nora and 199 others". */
export function summarizeRecipients(recipients: Address[]): string {
  const names = recipients.map(({ name, address }) => name || address);
  if (names.length <= MAX_NAMED_RECIPIENT_COUNT) return names.join(', ');
  return `${names[0] ?? ''} and ${formatPlural(names.length - 1, 'other')}`;
}
