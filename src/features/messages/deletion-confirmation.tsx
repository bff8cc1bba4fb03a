import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import type { ExportScope } from '../../core/archive/export/export-plan';
import type { MessageTotals } from '../../core/storage/messages';
import { Banner } from '../../ui/banner';
import { formatCount } from '../../ui/format';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { ExportSheet } from '../export/export-sheet';
import { useScopeTotals } from './queries';

interface DeletionConfirmationProps {
  /** Null while the sheet is closed. */
  scope: ExportScope | null;
  title: string;
  describeDeletion: (totals: MessageTotals) => ReactNode;
  confirmLabel: string;
  /** Must be typed if the scope holds any message. */
  requiredText?: string;
  /** The caller closes the sheet when it has deleted. A rejection is shown in the sheet. */
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** Confirms a deletion from the archive. It counts the only copies, and offers an export first. */
export function DeletionConfirmation({
  scope,
  describeDeletion,
  requiredText,
  onDelete,
  onClose,
  title,
  confirmLabel,
}: DeletionConfirmationProps) {
  const [isExporting, setIsExporting] = useState(false);
  const deletion = useMutation({ mutationFn: onDelete });
  // The rows are gone before their files are, and the sheet would count zero messages meanwhile.
  const totalsQuery = useScopeTotals(scope, deletion.isPending);
  const totals = totalsQuery.isSuccess ? totalsQuery.data : null;
  const hasMessages = totals !== null && totals.messageCount > 0;

  return (
    <>
      <ConfirmationSheet
        title={title}
        confirmLabel={totals === null ? 'Retry' : confirmLabel}
        isOpen={scope !== null && !totalsQuery.isPending && !isExporting}
        isDestructive
        icon={Trash}
        explanation={totals && describeDeletion(totals)}
        action={
          hasMessages && !deletion.isPending
            ? { label: 'Export first', icon: Share, onPress: () => setIsExporting(true) }
            : undefined
        }
        requiredText={hasMessages ? requiredText : undefined}
        isBusy={deletion.isPending}
        error={deletion.error ?? totalsQuery.error}
        onConfirm={() => (totals ? deletion.mutate() : void totalsQuery.refetch())}
        onClose={() => {
          deletion.reset();
          onClose();
        }}
      >
        {hasMessages && <OnlyCopyBanner {...totals} />}
      </ConfirmationSheet>
      <ExportSheet scope={isExporting ? scope : null} onClose={() => setIsExporting(false)} />
    </>
  );
}

function OnlyCopyBanner({ messageCount, onlyCopyCount }: MessageTotals) {
  if (onlyCopyCount === 0) {
    return (
      <Banner
        tone="neutral"
        title={`${messageCount === 1 ? 'It was' : 'All were'} on the server at the last run`}
        explanation="Deleting here doesn’t change the server, and later runs skip what you delete."
      />
    );
  }
  const verb = onlyCopyCount === 1 ? 'exists' : 'exist';
  const countText = formatCount(onlyCopyCount);
  const allText = messageCount === 1 ? 'It' : `All ${countText}`;
  const subject = onlyCopyCount === messageCount ? allText : `${countText} of them`;
  return (
    <Banner
      tone="warning"
      title={`${subject} ${verb} only on this phone`}
      explanation="No copy is known on any of your mail servers."
    />
  );
}
