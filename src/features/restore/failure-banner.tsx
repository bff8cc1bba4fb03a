import type { RunIssue } from '../../core/archive/runs/run';
import { getErrorText, type ErrorCode } from '../../core/errors/archive-error';
import { Banner, ErrorBanner } from '../../ui/banner';
import { formatCount, formatPlural } from '../../ui/format';
import { Strong, Text } from '../../ui/text';
import { explainFailure } from './restore-text';
import type { RestoreResult } from './use-restore';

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

function describeIssues([firstIssue, ...otherIssues]: RunIssue[]): string {
  const subject = firstIssue?.subject ? `“${firstIssue.subject}”` : 'a message with no subject';
  if (otherIssues.length === 0) return subject;
  return `${subject} and ${formatCount(otherIssues.length)} more, listed in Run history`;
}
