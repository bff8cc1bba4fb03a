import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import type { Run } from '../../core/archive/runs/run';
import { getErrorText, type ErrorCode } from '../../core/errors/archive-error';
import { SERVER_ERROR_TEXTS } from '../../core/errors/server-errors';
import type { Account } from '../../core/storage/accounts';
import { formatPlural } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { createGroupItems, createItem, type ListItem } from '../../ui/screen/item-list';
import { SectionHeader } from '../../ui/section';

/** Leads to the account of a failed run, where a password or a host can be corrected. */
export function createAccountItems(
  { state, accountId, errorCode }: Run,
  accounts: Account[],
): ListItem[] {
  const account = accounts.find(({ id }) => id === accountId);
  if (
    state !== 'failed' ||
    account === undefined ||
    !(errorCode && errorCode in SERVER_ERROR_TEXTS)
  ) {
    return [];
  }
  return [
    createItem('account-header', <SectionHeader title="Account" />),
    ...createGroupItems('account', [account], ({ username }) => (
      <ListRow
        icon={AtSign}
        title={errorCode === 'noMailboxesSelected' ? 'Choose mailboxes' : 'Check account settings'}
        subtitle={username}
        hasChevron
        onPress={() => openAccount(account, errorCode)}
      />
    )),
  ];
}

/** A sync of several accounts completes although one fails, whose source may be far down. */
export function createFailedAccountItems(run: Run, accounts: Account[]): ListItem[] {
  if (run.kind !== 'sync' || run.accountId !== null) return [];
  // A mailbox that cannot be opened does not fail its account.
  const failedSources = run.sources.filter(
    ({ state, errorCode }) => state === 'failed' && errorCode !== 'mailboxUnavailable',
  );
  const failures = accounts.flatMap((account) => {
    const errorCode = failedSources.find(({ accountId }) => accountId === account.id)?.errorCode;
    return errorCode ? { account, errorCode } : [];
  });
  if (failures.length === 0) return [];
  const title = `${formatPlural(failures.length, 'account')} didn’t finish`;
  return [
    createItem('failed-accounts-header', <SectionHeader title={title} />),
    ...createGroupItems('failed-accounts', failures, ({ account, errorCode }) => (
      <ListRow
        leading={<Icon icon={CircleAlert} color="danger" />}
        title={account.label}
        subtitle={getErrorText(errorCode).title}
        hasChevron
        onPress={() => openAccount(account, errorCode)}
      />
    )),
  ];
}

export function openAccount({ id }: Account, errorCode: ErrorCode | null): void {
  router.push(errorCode === 'noMailboxesSelected' ? `/account/${id}/mailboxes` : `/account/${id}`);
}
