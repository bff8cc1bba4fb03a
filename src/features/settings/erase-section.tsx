import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { MessageTotals } from '../../core/storage/messages';
import { Banner } from '../../ui/banner';
import { formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { EraseSheet } from '../session/erase-sheet';
import { useArchiveTotals } from './queries';

export function EraseSection({ onExport }: { onExport: () => void }) {
  const totalsQuery = useArchiveTotals();
  const totals = totalsQuery.data;
  const [isOpen, setIsOpen] = useState(false);

  function exportFirst() {
    setIsOpen(false);
    onExport();
  }

  return (
    <Section footnote="Email Archive collects no data about you.">
      <Group>
        <ListRow
          icon={Trash}
          title="Erase archive…"
          color="danger"
          isDisabled={totalsQuery.isPending}
          onPress={() => setIsOpen(true)}
        />
      </Group>
      <EraseSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Erase the whole archive?"
        explanation={`This removes ${totals?.messageCount ? formatPlural(totals.messageCount, 'message') : 'your mailboxes'}, your accounts and their passwords from this phone. Mail on your servers isn’t touched.`}
      >
        {totals?.messageCount !== 0 && <OnlyCopyBanner totals={totals} onExport={exportFirst} />}
      </EraseSheet>
    </Section>
  );
}

interface OnlyCopyBannerProps {
  /** Undefined if the messages could not be counted. */
  totals: MessageTotals | undefined;
  onExport: () => void;
}

function OnlyCopyBanner({ totals, onExport }: OnlyCopyBannerProps) {
  const action = { label: 'Export all mail first', onPress: onExport };
  if (totals?.onlyCopyCount === 0) {
    return (
      <Banner
        tone="neutral"
        title="All mail was on a server at the last run"
        explanation="Some may have been deleted there since."
        action={action}
      />
    );
  }
  const subject = totals
    ? formatPlural(totals.onlyCopyCount, 'message exists', 'messages exist')
    : 'Some messages may exist';
  return (
    <Banner
      tone="warning"
      title={`${subject} only here`}
      explanation="Without a backup or an export, this can’t be undone."
      action={action}
    />
  );
}
