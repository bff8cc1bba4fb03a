import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { sumCounts, type Run, type RunIssue } from '../../core/archive/runs/run';
import { getErrorText } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import type { Action } from '../../ui/button';
import { formatCount, formatPlural, NO_SUBJECT_TEXT } from '../../ui/format';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { createGroupItems, createItem, type ListItem } from '../../ui/screen/item-list';
import { Footnote, SectionHeader } from '../../ui/section';
import { SPACING } from '../../ui/tokens';
import { createAccountItems, createFailedAccountItems, openAccount } from './account-items';
import { createNextStepItems } from './next-step-items';
import type { RunDetails } from './queries';
import { RUN_KIND_TEXTS } from './run-kinds';
import { getOutcomeStatus, getSourceName } from './run-outcome';
import { ExcludedSourceRow, SourceResultRow } from './source-rows';

/** Up to this many issues come before the per-source counts. More would push those off the screen. */
const MAX_LEADING_ISSUE_COUNT = 10;
const EXCLUSION_NOTE = 'Only selected mailboxes are archived.';
const NO_EXCLUSION_NOTE = 'Every mailbox on the server was selected.';

/** Returns the sections below a summary's counts. */
export function createSummaryItems(
  run: Run,
  details: RunDetails,
  retryAction: Action | undefined,
): ListItem[] {
  const { failurePhrase, failureNote } = RUN_KIND_TEXTS[run.kind];
  const issueItems = [
    ...createIssueItems(run, details, {
      type: 'failed',
      phrase: failurePhrase,
      note: failureNote,
      action: retryAction,
    }),
    ...createIssueItems(run, details, {
      type: 'retained',
      phrase: 'kept on the server',
      note: 'Whenever there is any doubt, a message stays on the server.',
    }),
  ];
  const nextStepItems = createNextStepItems(run, details);
  const sourceItems = [
    ...createSourceItems(run, details.accounts),
    ...createExclusionItems(run, details.accounts),
  ];
  return [
    ...(run.state === 'limitReached' ? [createItem('limit-actions', <LimitActionsSection />)] : []),
    ...createAccountItems(run, details.accounts),
    ...createFailedAccountItems(run, details.accounts),
    ...(details.issues.length <= MAX_LEADING_ISSUE_COUNT
      ? [...issueItems, ...nextStepItems, ...sourceItems]
      : [...nextStepItems, ...sourceItems, ...issueItems]),
  ];
}

interface IssueSection {
  type: RunIssue['type'];
  phrase: string;
  note: string;
  action?: Action;
}

function createIssueItems(run: Run, details: RunDetails, section: IssueSection): ListItem[] {
  const { type, phrase, note, action } = section;
  const issues = details.issues.filter((issue) => issue.type === type);
  if (issues.length === 0) {
    return [];
  }
  const issueCount = sumCounts(run.sources)[`${type}Count`];
  const listedText = issueCount > issues.length ? `, ${formatCount(issues.length)} listed` : '';
  const title = `${formatCount(issueCount)} ${phrase}${listedText}`;
  return [
    createItem(`${type}-header`, <SectionHeader title={title} action={action} />),
    ...createGroupItems(type, issues, (issue) => (
      <IssueRow run={run} issue={issue} accounts={details.accounts} />
    )),
    createNoteItem(`${type}-note`, note),
  ];
}

function createNoteItem(key: string, note: string): ListItem {
  return createItem(
    key,
    <View style={{ paddingTop: SPACING.sm }}>
      <Footnote>{note}</Footnote>
    </View>,
  );
}

function createSourceItems(run: Run, accounts: Account[]): ListItem[] {
  const sources = run.sources.filter(({ state }) => state !== 'excluded');
  if (sources.length === 0) {
    return [];
  }
  return [
    createItem('sources-header', <SectionHeader title={RUN_KIND_TEXTS[run.kind].sourcesTitle} />),
    ...createGroupItems('sources', sources, (source) => {
      const account = accounts.find(({ id }) => id === source.accountId);
      const canFixAccount = account !== undefined && source.state === 'failed';
      return (
        <SourceResultRow
          name={getSourceName(run, source, accounts)}
          source={source}
          kind={run.kind}
          isErrorShown={source.errorCode !== run.errorCode}
          onPress={canFixAccount ? () => openAccount(account, source.errorCode) : undefined}
        />
      );
    }),
  ];
}

/** Lets a user who is closing an account see that no mailbox was left behind. */
function createExclusionItems(run: Run, accounts: Account[]): ListItem[] {
  const sources = run.sources.filter(({ state }) => state === 'excluded');
  if (sources.length === 0) {
    // An account that failed may not have listed its mailboxes.
    const isComplete = run.kind === 'sync' && getOutcomeStatus(run) === 'success';
    return isComplete ? [createNoteItem('excluded-note', NO_EXCLUSION_NOTE)] : [];
  }
  const title = `${formatPlural(sources.length, 'mailbox', 'mailboxes')} not selected`;
  return [
    createItem('excluded-header', <SectionHeader title={title} />),
    ...createGroupItems('excluded', sources, (source) => {
      const account = accounts.find(({ id }) => id === source.accountId);
      return (
        <ExcludedSourceRow
          name={getSourceName(run, source, accounts)}
          onPress={account && (() => router.push(`/account/${account.id}/mailboxes`))}
        />
      );
    }),
    createNoteItem('excluded-note', EXCLUSION_NOTE),
  ];
}

function IssueRow({ run, issue, accounts }: { run: Run; issue: RunIssue; accounts: Account[] }) {
  const { subject, position, messageId } = issue;
  const source = run.sources[issue.sourceIndex];
  const location = [source && getSourceName(run, source, accounts), subject ? position : null];
  const title = subject === '' ? null : subject;
  return (
    <ListRow
      title={title ?? position ?? NO_SUBJECT_TEXT}
      subtitle={[...location, getErrorText(issue.errorCode).title].filter(Boolean).join(' · ')}
      numberOfLines={3}
      leading={
        issue.type === 'failed' ? (
          <Icon icon={CircleAlert} color="danger" />
        ) : (
          <Icon icon={ShieldCheck} color="warning" />
        )
      }
      hasChevron={messageId !== null}
      onPress={messageId === null ? undefined : () => router.push(`/message/${messageId}`)}
    />
  );
}

function LimitActionsSection() {
  return (
    <>
      <SectionHeader title="Make room" />
      <Group>
        <ListRow
          icon={ChartColumn}
          title="See what takes up room"
          subtitle="By year and by sender"
          hasChevron
          onPress={() => router.dismissTo('/settings/storage', { withAnchor: true })}
        />
        <ListRow
          icon={Share}
          title="Export a mailbox"
          subtitle="Save it as mbox, then delete it here"
          hasChevron
          onPress={() => router.push('/mailboxes')}
        />
      </Group>
    </>
  );
}
