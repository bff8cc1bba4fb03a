import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { ActionBar } from '../../ui/action-bar';
import { ExportSheet } from '../export/export-sheet';

export function MessageActions({ messageId }: { messageId: number }) {
  const [openSheet, setOpenSheet] = useState<'export' | null>(null);
  return (
    <>
      <ActionBar
        actions={[{ label: 'Export', icon: Share, onPress: () => setOpenSheet('export') }]}
      />
      <ExportSheet
        scope={openSheet === 'export' ? { type: 'messages', messageIds: [messageId] } : null}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
