import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { RemovableMessage } from '../../core/archive/server-deletion/list-removable-messages';
import { startServerDeletion } from '../../core/archive/server-deletion/start-server-deletion';
import { assertOnline } from '../../core/archive/server/assert-online';
import type { Account } from '../../core/storage/accounts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { formatBytes, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { ExportSheet } from '../export/export-sheet';
import { useStartRun, type RunRequest } from '../runs/start-run';
import { groupByMailbox, sumBytes } from './removable-messages';

interface RemovalSheetProps {
  account: Account;
  /** Null while the sheet is closed. */
  messages: RemovableMessage[] | null;
  onClose: () => void;
}

/** Summarizes the messages to remove, offers an export, and starts the run. */
export function RemovalSheet({ account, messages, onClose }: RemovalSheetProps) {
  const start = useStartRun();
  const [isExporting, setIsExporting] = useState(false);
  const selectedMessages = messages ?? [];
  const messageIds = selectedMessages.map(({ id }) => id);
  const starredCount = selectedMessages.filter(({ isStarred }) => isStarred).length;
  const pronoun = messageIds.length === 1 ? 'It' : 'They';

  function removeMessages(): void {
    const request: RunRequest = {
      isRetryable: true,
      async startRun(archive) {
        await assertOnline(archive.ports.network);
        return startServerDeletion(archive, account, messageIds);
      },
    };
    start.mutate(request, { onSuccess: onClose });
  }

  return (
    <>
      <ConfirmationSheet
        isOpen={messages !== null && !isExporting}
        onClose={() => {
          start.reset();
          onClose();
        }}
        isDestructive
        icon={Trash}
        title={`Remove ${formatPlural(messageIds.length, 'message')} from the server?`}
        explanation={`${pronoun} will be deleted from ${account.username} for good, not moved to Trash. This phone may then hold the only copy.`}
        confirmLabel="Remove"
        onConfirm={removeMessages}
        isBusy={start.isPending}
        error={start.error}
      >
        <Group variant="plain">
          {groupByMailbox(selectedMessages).map(([name, group]) => (
            <ListRow
              key={name}
              title={name}
              numberOfLines={1}
              subtitle={formatPlural(group.length, 'message')}
              value={formatBytes(sumBytes(group))}
            />
          ))}
        </Group>
        {starredCount > 0 && (
          <Banner
            tone="warning"
            icon={Star}
            title={`Includes ${formatPlural(starredCount, 'starred message')}`}
          />
        )}
        <Button
          label="Export a copy first"
          variant="tonal"
          icon={Share}
          onPress={() => setIsExporting(true)}
        />
      </ConfirmationSheet>
      <ExportSheet
        scope={isExporting ? { type: 'messages', messageIds } : null}
        onClose={() => setIsExporting(false)}
      />
    </>
  );
}
