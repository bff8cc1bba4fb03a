import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Account } from '../../core/storage/accounts';
import { Banner } from '../../ui/banner';
import { formatBytes } from '../../ui/format';
import { QueryView } from '../../ui/query-view';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { AccountNotFound } from '../accounts/account-not-found';
import { useAccounts } from '../accounts/queries';
import { ServerErrorState } from '../accounts/server-error-state';
import { FreeUpSpaceFrame } from './free-up-space-frame';
import { LoadingState, NothingToRemoveState, RunActiveState } from './free-up-space-states';
import { MessagePicker } from './message-picker';
import { useLatestServerRun, useRemovableMail } from './queries';

export function FreeUpSpaceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountsQuery = useAccounts();
  const latestRunQuery = useLatestServerRun();
  const [firstUsedBytes, setFirstUsedBytes] = useState<number | null>(null);
  const account = accountsQuery.data?.find((candidate) => candidate.id === id);
  const latestRun = latestRunQuery.data;

  if (!account) {
    return (
      <FreeUpSpaceFrame>
        <QueryView query={accountsQuery}>{() => <AccountNotFound />}</QueryView>
      </FreeUpSpaceFrame>
    );
  }
  if (latestRun === undefined || latestRun?.isActive) {
    return (
      <FreeUpSpaceFrame account={account}>
        <QueryView query={latestRunQuery}>
          {(run) => run && <RunActiveState runId={run.id} />}
        </QueryView>
      </FreeUpSpaceFrame>
    );
  }
  return (
    // The key clears the selection and asks the server again after each run.
    <ServerMailView
      key={latestRun?.id}
      account={account}
      firstUsedBytes={firstUsedBytes}
      onFirstQuota={setFirstUsedBytes}
    />
  );
}

interface ServerMailViewProps {
  account: Account;
  /** The server's usage when the screen first loaded. */
  firstUsedBytes: number | null;
  onFirstQuota: (usedBytes: number) => void;
}

function ServerMailView({ account, firstUsedBytes, onFirstQuota }: ServerMailViewProps) {
  const { data: mail, error, isFetching, refetch } = useRemovableMail(account.id);
  const usedBytes = mail?.quota?.usedBytes;
  useEffect(() => {
    if (firstUsedBytes === null && usedBytes !== undefined) onFirstQuota(usedBytes);
  }, [firstUsedBytes, usedBytes, onFirstQuota]);

  if (isFetching || !mail) {
    return (
      <FreeUpSpaceFrame account={account}>
        {isFetching ? (
          <LoadingState />
        ) : (
          <ScreenScroll isFilling>
            <ServerErrorState
              account={account}
              error={error}
              offlineExplanation="Connect to see what’s still on the server."
              onEditAccount={() => router.push(`/account/${account.id}`)}
              onRetry={() => void refetch()}
            />
          </ScreenScroll>
        )}
      </FreeUpSpaceFrame>
    );
  }

  const banner =
    firstUsedBytes !== null && usedBytes !== undefined && usedBytes < firstUsedBytes ? (
      <Banner
        isAnnounced
        tone="accent"
        title={`${formatBytes(firstUsedBytes - usedBytes)} freed`}
        explanation={`Down from ${formatBytes(firstUsedBytes)} to ${formatBytes(usedBytes)} used.`}
      />
    ) : null;
  return mail.messages.length > 0 ? (
    <MessagePicker account={account} mail={mail} banner={banner} />
  ) : (
    <FreeUpSpaceFrame account={account}>
      <NothingToRemoveState account={account} quota={mail.quota} banner={banner} />
    </FreeUpSpaceFrame>
  );
}
