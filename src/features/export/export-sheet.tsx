import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import type { ExportPlan, ExportScope } from '../../core/archive/export/export-plan';
import type { ExportFormat } from '../../core/archive/export/start-export';
import { type ErrorCode, getErrorCode } from '../../core/errors/archive-error';
import { ErrorBanner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { formatBytes, formatPlural } from '../../ui/format';
import { SHARE_ICON } from '../../ui/platform-icons';
import { BottomSheet, type SheetContentProps } from '../../ui/sheet/bottom-sheet';
import { RunCountBar } from '../runs/run-count-bar';
import { PlaintextNote, SkippedMessagesBanner, TransferStatus } from './export-notices';
import { FormatRadioGroup } from './format-radio-group';
import { useExportPlan } from './queries';
import { type ExportResult, useExport } from './use-export';

/** The general texts of these codes say that what was saved is kept, but an export keeps nothing. */
const FAILURE_EXPLANATIONS: Partial<Record<ErrorCode, string>> = {
  cancelled: 'No file was made. Your archive is unchanged.',
  backgrounded: 'No file was made. Keep Email Archive open until the export finishes.',
};

interface ExportSheetProps {
  /** Null while the sheet is closed. */
  scope: ExportScope | null;
  /** Closing during an export cancels it. */
  onClose: () => void;
}

export function ExportSheet({ scope, onClose }: ExportSheetProps) {
  const planQuery = useExportPlan(scope);
  const { runId, writeMutation, transferMutation, exportScope } = useExport(scope !== null);
  const [singleMessageFormat, setSingleMessageFormat] = useState<ExportFormat>('mbox');
  const plan = planQuery.data;
  const isSingleMessage = scope?.type === 'messages' && scope.messageIds.length === 1;

  // A transfer is pending from the request for the system's dialog until that dialog closes. If the
  // sheet closed meanwhile, iOS would dismiss the dialog instead and leave the sheet's modal over
  // the screen.
  function closeUnlessTransferring(): void {
    if (!transferMutation.isPending) onClose();
  }

  function getConfirmationContent(): SheetContentProps {
    const error = writeMutation.error ?? planQuery.error;
    const format = isSingleMessage ? singleMessageFormat : 'mbox';
    return {
      icon: Share,
      title: getTitle(scope, plan),
      explanation: plan ? describePlan(plan, isSingleMessage) : 'Counting messages…',
      children: (
        <>
          {isSingleMessage && (
            <FormatRadioGroup format={format} onChange={setSingleMessageFormat} />
          )}
          {error === null ? (
            <PlaintextNote />
          ) : (
            <ErrorBanner error={error} explanation={FAILURE_EXPLANATIONS[getErrorCode(error)]} />
          )}
        </>
      ),
      footer: (
        <ButtonRow>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
          <Button
            label={error === null ? 'Export and share' : 'Retry'}
            isDisabled={planQuery.isPending}
            onPress={() => scope && exportScope(scope, format)}
          />
        </ButtonRow>
      ),
    };
  }

  function getEmptyContent(): SheetContentProps {
    return {
      icon: Share,
      tone: 'neutral',
      title: 'Nothing to export',
      explanation: 'There are no messages here yet. Archive or import some mail first.',
      footer: <Button label="Done" variant="neutral" onPress={onClose} />,
    };
  }

  function getProgressContent(): SheetContentProps {
    return {
      icon: Share,
      title: 'Exporting…',
      explanation: 'Keep Email Archive open until this finishes.',
      children: <RunCountBar runId={runId} totalCount={plan?.messageIds.length ?? 0} />,
      footer: <Button label="Cancel" variant="neutral" onPress={onClose} />,
    };
  }

  function getResultContent(result: ExportResult): SheetContentProps {
    const { file, sizeBytes, exportedCount, issues } = result;
    const pendingMethod = transferMutation.isPending ? transferMutation.variables.method : null;
    return {
      icon: issues.length === 0 ? Check : TriangleAlert,
      tone: issues.length === 0 ? 'accent' : 'warning',
      title: `${formatPlural(exportedCount, 'message')} exported`,
      explanation: `${file.path.slice(file.path.lastIndexOf('/') + 1)} · ${formatBytes(sizeBytes)}`,
      action: pendingMethod === null ? { label: 'Done', onPress: onClose } : undefined,
      children: (
        <>
          {issues.length > 0 && <SkippedMessagesBanner issues={issues} />}
          <TransferStatus isSaved={transferMutation.data} hasFailed={transferMutation.isError} />
        </>
      ),
      footer: (
        <ButtonRow>
          <Button
            label="Save to Files"
            variant="tonal"
            icon={Download}
            isBusy={pendingMethod === 'save'}
            isDisabled={pendingMethod === 'share'}
            onPress={() => transferMutation.mutate({ file, method: 'save' })}
          />
          <Button
            label="Share"
            icon={SHARE_ICON}
            isBusy={pendingMethod === 'share'}
            isDisabled={pendingMethod === 'save'}
            onPress={() => transferMutation.mutate({ file, method: 'share' })}
          />
        </ButtonRow>
      ),
    };
  }

  function getContent(): SheetContentProps {
    if (writeMutation.isSuccess) return getResultContent(writeMutation.data);
    if (writeMutation.isPending) return getProgressContent();
    return plan?.messageIds.length === 0 ? getEmptyContent() : getConfirmationContent();
  }

  return (
    <BottomSheet isOpen={scope !== null} onClose={closeUnlessTransferring} {...getContent()} />
  );
}

function getTitle(scope: ExportScope | null, plan: ExportPlan | undefined): string {
  if (scope?.type === 'messages') {
    const { length } = scope.messageIds;
    return length === 1 ? 'Export this message' : `Export ${formatPlural(length, 'message')}`;
  }
  if (scope?.type === 'archive') {
    return 'Export the whole archive';
  }
  return plan ? `Export “${plan.title}”` : 'Export this mailbox';
}

function describePlan({ title, messageIds, sizeBytes }: ExportPlan, isSingleMessage: boolean) {
  return isSingleMessage
    ? `${title} · ${formatBytes(sizeBytes)}`
    : `${formatPlural(messageIds.length, 'message')}, about ${formatBytes(sizeBytes)}, in one mbox file that Apple Mail and Thunderbird can import.`;
}
