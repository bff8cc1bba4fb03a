import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { View } from 'react-native';

import { formatMailboxName } from '../../core/archive/server/server-mailbox';
import { getErrorText, type ErrorCode } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import { Banner, ErrorBanner } from '../../ui/banner';
import { RadioRow } from '../../ui/choice-rows';
import { formatCount, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Strong, Text } from '../../ui/text';
import { INBOX, type Destination } from './destination';
import { explainFailure } from './restore-text';
import type { RestoreResult } from './use-restore';

const MAX_LISTED_ISSUE_COUNT = 3;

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
        {accounts.map(({ id, label, username }) => (
          <RadioRow
            key={id}
            title={label}
            subtitle={username}
            numberOfLines={1}
            isDisabled={isDisabled}
            isChecked={id === accountId}
            onSelect={() => props.onSelectAccount(id)}
          />
        ))}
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

interface FailureBannerProps {
  result: RestoreResult;
  errorCode: ErrorCode;
  totalCount: number;
}

export function FailureBanner({ result, errorCode, totalCount }: FailureBannerProps) {
  const { counts, issues } = result;
  const restoredCount = counts.succeededCount + counts.duplicateCount;
  const hasReachedEnd = restoredCount + issues.length === totalCount;
  if (totalCount === 1 || !hasReachedEnd) {
    const explanation = explainFailure(errorCode, restoredCount, totalCount);
    return <ErrorBanner code={errorCode} explanation={explanation} />;
  }
  const unlistedCount = issues.length - MAX_LISTED_ISSUE_COUNT;
  return (
    <Banner
      isAnnounced
      tone="danger"
      title={`${formatPlural(issues.length, 'message')} couldn’t be restored`}
      explanation={`Restored ${formatCount(restoredCount)} of ${formatCount(totalCount)}. Retry sends only the rest.`}
    >
      {issues.slice(0, MAX_LISTED_ISSUE_COUNT).map((issue) => (
        <Text key={issue.messageId} variant="footnote" numberOfLines={3}>
          <Strong>{issue.subject || '(No subject)'}</Strong> · {getErrorText(issue.errorCode).title}
        </Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="footnote">Run history lists {formatCount(unlistedCount)} more.</Text>
      )}
    </Banner>
  );
}
