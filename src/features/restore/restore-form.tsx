import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';

import type { RunIssue } from '../../core/archive/runs/run';
import { formatMailboxName } from '../../core/archive/server/server-mailbox';
import { getErrorText, type ErrorCode } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import { Banner, ErrorBanner } from '../../ui/banner';
import { formatCount, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Strong, Text } from '../../ui/text';
import { AccountRadioRows } from '../accounts/account-radio-rows';
import { INBOX, type Destination } from './destination';
import { explainFailure } from './restore-text';
import type { RestoreResult } from './use-restore';

interface RestoreFormProps {
  accounts: Account[];
  accountId: string;
  destination: Destination;
  isDisabled: boolean;
  onSelectAccount: (accountId: string) => void;
  onChooseMailbox: () => void;
}

export function RestoreForm(props: RestoreFormProps) {
  const { accounts, accountId, destination, isDisabled } = props;
  return (
    <Group variant="plain">
      <View role="radiogroup" aria-label="Account">
        <AccountRadioRows
          accounts={accounts}
          selectedId={accountId}
          isDisabled={isDisabled}
          onSelect={props.onSelectAccount}
        />
      </View>
      <ListRow
        icon={destination.path === INBOX.path ? Inbox : Folder}
        title="Mailbox"
        value={formatMailboxName(destination)}
        hasChevron
        isDisabled={isDisabled}
        onPress={props.onChooseMailbox}
      />
    </Group>
  );
}

function describeIssues([firstIssue, ...otherIssues]: RunIssue[]): string {
  const subject = firstIssue?.subject ? `“${firstIssue.subject}”` : 'a message with no subject';
  if (otherIssues.length === 0) return subject;
  return `${subject} and ${formatCount(otherIssues.length)} more, listed in Run history`;
}

interface FailureBannerProps {
  result: RestoreResult;
  errorCode: ErrorCode;
  totalCount: number;
}

export function FailureBanner({ result, errorCode, totalCount }: FailureBannerProps) {
  const { counts, issues } = result;
  const restoredCount = counts.succeededCount + counts.duplicateCount;
  const hasReachedEnd = counts.failedCount > 0 && restoredCount + counts.failedCount === totalCount;
  if (totalCount === 1 || !hasReachedEnd) {
    const explanation = explainFailure(errorCode, restoredCount, totalCount);
    return <ErrorBanner code={errorCode} explanation={explanation} />;
  }
  const issueCodes = [...new Set(issues.map((issue) => issue.errorCode))];
  return (
    <Banner
      isAnnounced
      tone="danger"
      title={`${formatPlural(counts.failedCount, 'message')} couldn’t be restored`}
      explanation={`Restored ${formatCount(restoredCount)} of ${formatCount(totalCount)}. Retry sends only the rest.`}
    >
      {issueCodes.map((code) => (
        <Text key={code} variant="footnote" numberOfLines={3}>
          <Strong>{`${getErrorText(code).title}:`}</Strong>{' '}
          {describeIssues(issues.filter((issue) => issue.errorCode === code))}
        </Text>
      ))}
    </Banner>
  );
}
