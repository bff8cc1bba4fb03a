import { router, type Href } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import AtSign from 'lucide-react-native/icons/at-sign';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import type { Account } from '../../core/storage/accounts';
import { useServices } from '../../services/services';
import { ErrorBanner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { BottomSheet, type SheetContentProps } from '../../ui/sheet/bottom-sheet';
import { useDeferredSelection } from '../../ui/sheet/use-deferred-selection';
import { useToast } from '../../ui/toast';
import { useAccounts } from '../accounts/queries';
import { RunCountBar } from '../runs/run-count-bar';
import { INBOX } from './destination';
import { DestinationList } from './destination-list';
import { FailureBanner } from './failure-banner';
import { useSourceAccountId } from './queries';
import { RestoreForm } from './restore-form';
import { describeSuccess, explainRestore, getRestoreTitle } from './restore-text';
import { useRestore } from './use-restore';

const INITIAL_CHOICE = { accountId: null as string | null, destination: INBOX, isListShown: false };

interface RestoreSheetProps {
  /** Null while the sheet is closed. */
  messageIds: readonly number[] | null;
  onClose: () => void;
  /** Called after `onClose`, once every message is on the server. */
  onRestored?: () => void;
}

export function RestoreSheet({ messageIds, onClose, onRestored }: RestoreSheetProps) {
  const isOpen = messageIds !== null;
  const totalCount = messageIds?.length ?? 0;
  const { device } = useServices();
  const showToast = useToast();
  const accounts = useAccounts().data;
  const sourceAccountQuery = useSourceAccountId(messageIds?.[0]);
  const { runId, mutation, cancelRestore } = useRestore(isOpen);
  const { selectValue: openRoute, onClosed } = useDeferredSelection<Href>(onClose, (href) =>
    router.push(href),
  );
  const [choice, setChoice] = useState(INITIAL_CHOICE);
  if (!isOpen && choice !== INITIAL_CHOICE) setChoice(INITIAL_CHOICE);
  const { destination } = choice;

  function changeChoice(changes: Partial<typeof choice>): void {
    mutation.reset();
    setChoice({ ...choice, ...changes });
  }

  function restoreMessages(account: Account): void {
    mutation.mutate(
      { account, path: destination.path, messageIds: messageIds ?? [] },
      {
        onSuccess({ errorCode, counts }) {
          if (errorCode !== null) return;
          device.playHaptic('success');
          showToast(describeSuccess(counts, account.label, destination));
          onClose();
          onRestored?.();
        },
      },
    );
  }

  function getFormContent(account: Account): SheetContentProps {
    const { data: result, error, isPending } = mutation;
    const hasFailed = error !== null || Boolean(result?.errorCode);
    return {
      title: getRestoreTitle(totalCount, destination),
      explanation: explainRestore(totalCount),
      children: (
        <>
          <RestoreForm
            accounts={accounts ?? []}
            accountId={account.id}
            destination={destination}
            isDisabled={isPending}
            onSelectAccount={(accountId) => {
              if (accountId !== account.id) changeChoice({ accountId, destination: INBOX });
            }}
            onChooseMailbox={() => changeChoice({ isListShown: true })}
          />
          {error !== null && <ErrorBanner error={error} />}
          {result?.errorCode && (
            <FailureBanner result={result} errorCode={result.errorCode} totalCount={totalCount} />
          )}
        </>
      ),
      footer: (
        <ButtonRow>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
          <Button
            label={hasFailed ? 'Retry' : 'Restore'}
            icon={hasFailed ? RotateCw : undefined}
            isBusy={isPending}
            onPress={() => restoreMessages(account)}
          />
        </ButtonRow>
      ),
    };
  }

  function getListContent(account: Account): SheetContentProps {
    return {
      title: 'Choose a mailbox',
      explanation: account.username,
      action: { label: 'Back', onPress: () => changeChoice({ isListShown: false }) },
      hasList: true,
      children: (
        <DestinationList
          accountId={account.id}
          selectedPath={destination.path}
          onSelect={(mailbox) => changeChoice({ destination: mailbox, isListShown: false })}
        />
      ),
    };
  }

  function getProgressContent(account: Account): SheetContentProps {
    return {
      icon: ArchiveRestore,
      title: `Restoring to ${account.label}…`,
      explanation: 'Keep Email Archive open until this finishes.',
      children: <RunCountBar runId={runId} totalCount={totalCount} />,
      footer: <Button label="Cancel" variant="neutral" onPress={cancelRestore} />,
    };
  }

  function getNoAccountContent(): SheetContentProps {
    return {
      icon: AtSign,
      title: 'Add an account to restore to',
      explanation: 'Restoring puts mail back in one of your mail accounts. You haven’t added one.',
      footer: (
        <ButtonRow>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
          <Button label="Add account" onPress={() => openRoute('/account/new')} />
        </ButtonRow>
      ),
    };
  }

  function getContent(): SheetContentProps {
    const accountId = choice.accountId ?? sourceAccountQuery.data;
    const account = accounts?.find(({ id }) => id === accountId) ?? accounts?.[0];
    if (!account) return getNoAccountContent();
    if (choice.isListShown) return getListContent(account);
    return mutation.isPending && totalCount > 1
      ? getProgressContent(account)
      : getFormContent(account);
  }

  function handleDismissal(): void {
    if (choice.isListShown) changeChoice({ isListShown: false });
    // A stray press outside the sheet must not cancel a long upload.
    else if (!mutation.isPending) onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen && accounts !== undefined && !sourceAccountQuery.isPending}
      onClose={handleDismissal}
      onClosed={onClosed}
      {...getContent()}
    />
  );
}
