import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { disableServerDeletion } from '../../core/archive/accounts/edit-account';
import type { Account } from '../../core/storage/accounts';
import { ErrorBanner } from '../../ui/banner';
import { SwitchRow } from '../../ui/choice-rows';
import { Group } from '../../ui/group';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Footnote } from '../../ui/section';
import { SkeletonRows } from '../../ui/skeleton';
import { useToast } from '../../ui/toast';
import { ServerErrorState } from '../accounts/server-error-state';
import { useArchive } from '../session/archive-context';
import { DELETION_SWITCH_TITLE } from './selection-options';

interface SelectionPlaceholderProps {
  account: Account;
  /** Null while the mailboxes are loading. */
  error: Error | null;
  onRetry: () => void;
}

/** Shown until the server has listed its mailboxes. Deletion can be turned off without them. */
export function SelectionPlaceholder({ account, error, onRetry }: SelectionPlaceholderProps) {
  return (
    <ScreenScroll isFilling>
      <DeletionSwitch account={account} />
      {error === null ? (
        <>
          <Footnote isCentered>Getting the mailboxes from {account.host}…</Footnote>
          <SkeletonRows />
        </>
      ) : (
        <ServerErrorState
          account={account}
          error={error}
          offlineExplanation="The list of mailboxes comes from the server. Connect to the internet, then try again."
          onEditAccount={() => router.replace(`/account/${account.id}`)}
          onRetry={onRetry}
        />
      )}
    </ScreenScroll>
  );
}

function DeletionSwitch({ account }: { account: Account }) {
  const archive = useArchive();
  const showToast = useToast();
  const disableDeletion = useMutation({
    mutationFn: () => disableServerDeletion(archive, account.id),
    onSuccess: () => showToast('Mail now stays on the server'),
  });
  if (!account.deleteAfterArchive && !disableDeletion.isSuccess) {
    return null;
  }
  return (
    <>
      <Group>
        <SwitchRow
          title={DELETION_SWITCH_TITLE}
          subtitle={
            account.deleteAfterArchive
              ? 'Turning this off needs no connection'
              : 'Turning this on needs the list of mailboxes'
          }
          isChecked={account.deleteAfterArchive}
          isDisabled={!disableDeletion.isIdle && !disableDeletion.isError}
          onChange={() => disableDeletion.mutate()}
        />
      </Group>
      {disableDeletion.isError && <ErrorBanner error={disableDeletion.error} />}
    </>
  );
}
