import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  RemovableMail,
  RemovableMessage,
} from '../../core/archive/server-deletion/list-removable-messages';
import type { Account } from '../../core/storage/accounts';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { CheckboxRow } from '../../ui/choice-rows';
import { StatusHeading } from '../../ui/empty-state';
import { formatBytes, formatCount, formatPlural, NO_SUBJECT_TEXT } from '../../ui/format';
import { formatShortMonth } from '../../ui/format-date';
import { GroupItem } from '../../ui/group';
import { ScreenList } from '../../ui/screen/screen-scroll';
import { Footnote, SectionHeader } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { FilterChips } from './filter-chips';
import { filterMessages, NO_FILTERS } from './filters';
import { FreeUpSpaceFrame } from './free-up-space-frame';
import { sumBytes } from './removable-messages';
import { RemovalSheet } from './removal-sheet';
import { SpacePanel } from './space-panel';

interface MessagePickerProps {
  account: Account;
  mail: RemovableMail & { loadedAt: number };
  banner: ReactElement | null;
}

function describeMessage({ fromName, fromAddress, date, isStarred }: RemovableMessage): string {
  const parts = [isStarred && 'Starred', fromName || fromAddress, formatShortMonth(date)];
  return parts.filter(Boolean).join(' · ');
}

export function MessagePicker({ account, mail, banner }: MessagePickerProps) {
  const { device } = useServices();
  const { isLargeText } = useTheme();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number>>(new Set());
  const [isConfirming, setIsConfirming] = useState(false);

  const messages = useMemo(
    () => filterMessages(mail.messages, filters, mail.loadedAt),
    [mail, filters],
  );
  // A message that a filter hides is never removed, even if it was selected earlier.
  const selectedMessages = messages.filter(({ id }) => selectedIds.has(id));
  const unstarredIds = messages.filter(({ isStarred }) => !isStarred).map(({ id }) => id);
  const unselectedIds = unstarredIds.filter((id) => !selectedIds.has(id));
  const starredCount = messages.length - unstarredIds.length;

  function changeSelection(ids: Iterable<number>): void {
    device.playHaptic('selection');
    setSelectedIds(new Set(ids));
  }

  function toggleMessage(id: number, isChecked: boolean): void {
    const otherIds = [...selectedIds].filter((selectedId) => selectedId !== id);
    changeSelection(isChecked ? [...otherIds, id] : otherIds);
  }

  function getSelectionAction() {
    if (unselectedIds.length > 0) {
      const onPress = () => changeSelection([...selectedIds, ...unselectedIds]);
      return { label: 'Select all', onPress };
    }
    const hasSelection = selectedMessages.length > 0;
    return hasSelection ? { label: 'Deselect all', onPress: () => changeSelection([]) } : undefined;
  }

  const header = (
    <>
      {banner && <View style={styles.banner}>{banner}</View>}
      <SpacePanel {...mail} />
      <FilterChips filters={filters} onChange={setFilters} />
      {messages.length > 0 && (
        <SectionHeader
          title="Largest first"
          detail={
            starredCount > 0 && unstarredIds.length > 0 && !isLargeText
              ? `“Select all” skips ${formatCount(starredCount)} starred`
              : undefined
          }
          action={getSelectionAction()}
        />
      )}
    </>
  );

  const noMatches = (
    <View style={styles.noMatches}>
      <StatusHeading
        icon={SearchX}
        title="No matching messages"
        explanation={`Without these filters, ${formatPlural(mail.messages.length, 'message')} can be removed.`}
      />
      <Button label="Clear filters" variant="tonal" onPress={() => setFilters(NO_FILTERS)} />
    </View>
  );

  return (
    <FreeUpSpaceFrame
      account={account}
      footer={<RemovalFooter messages={selectedMessages} onPress={() => setIsConfirming(true)} />}
    >
      <ScreenList
        data={messages}
        extraData={selectedIds}
        keyExtractor={({ id }) => String(id)}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatches}
        renderItem={({ item: message, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === messages.length - 1}>
            <CheckboxRow
              title={message.subject || NO_SUBJECT_TEXT}
              subtitle={describeMessage(message)}
              value={formatBytes(message.sizeBytes)}
              numberOfLines={1}
              isEmphasized
              isChecked={selectedIds.has(message.id)}
              onChange={(isChecked) => toggleMessage(message.id, isChecked)}
            />
          </GroupItem>
        )}
      />
      <RemovalSheet
        account={account}
        messages={isConfirming ? selectedMessages : null}
        onClose={() => setIsConfirming(false)}
      />
    </FreeUpSpaceFrame>
  );
}

interface RemovalFooterProps {
  messages: RemovableMessage[];
  onPress: () => void;
}

function RemovalFooter({ messages, onPress }: RemovalFooterProps) {
  const { isLargeText } = useTheme();
  const isEmpty = messages.length === 0;
  const effect = isEmpty ? '' : `Frees ${formatBytes(sumBytes(messages))}. `;
  return (
    <>
      {!isLargeText && (
        <Footnote
          isCentered
          icon={ShieldCheck}
        >{`${effect}Your archive keeps every copy.`}</Footnote>
      )}
      <Button
        label={
          isEmpty ? 'Remove from server…' : `Remove ${formatCount(messages.length)} from server…`
        }
        isDisabled={isEmpty}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  noMatches: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.xxxl },
});
