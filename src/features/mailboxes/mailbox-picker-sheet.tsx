import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { ErrorBanner } from '../../ui/banner';
import { formatCount, formatPlural } from '../../ui/format';
import { Icon, type IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { getMailboxIcon } from '../../ui/mailbox-icon';
import { QueryView } from '../../ui/query-view';
import { SearchField } from '../../ui/search-field';
import { BottomSheet, type BottomSheetProps } from '../../ui/sheet/bottom-sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useMailboxesById, useMailboxTree } from './queries';

/** A longer list gets a search field. */
const MAX_COUNT_WITHOUT_SEARCH = 15;

interface MailboxPickerProps {
  onSelect: (mailbox: MailboxNode) => void;
  /** The marked mailbox. Null marks `firstRow`. */
  currentId?: string | null;
  /** Hidden, with its descendants. */
  excluded?: MailboxNode;
  /** A choice above the mailboxes, such as "All mailboxes". */
  firstRow?: { title: string; icon: IconComponent; onPress: () => void };
  /** The failure of the last choice, or null. */
  error?: unknown;
}

type MailboxPickerSheetProps = MailboxPickerProps &
  Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title'>;

export function MailboxPickerSheet({ isOpen, onClose, title, ...picker }: MailboxPickerSheetProps) {
  const treeQuery = useMailboxTree();
  return (
    <BottomSheet
      hasList
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      action={{ label: 'Cancel', onPress: onClose }}
    >
      <QueryView query={treeQuery}>{() => <MailboxPicker {...picker} />}</QueryView>
    </BottomSheet>
  );
}

function MailboxPicker({
  onSelect,
  currentId,
  excluded,
  firstRow,
  error = null,
}: MailboxPickerProps) {
  const mailboxesById = useMailboxesById();
  const [searchText, setSearchText] = useState('');
  const term = searchText.trim().toLowerCase();
  const mailboxes = [...mailboxesById.values()].filter(
    ({ name, pathNames }) =>
      name.toLowerCase().includes(term) &&
      !excluded?.pathNames.every((pathName, index) => pathName === pathNames[index]),
  );

  function renderMailbox({ item: mailbox }: { item: MailboxNode }) {
    const { id, name, pathNames, role, children, messageCount } = mailbox;
    const parentPath = pathNames.slice(0, -1).join(' / ');
    const hasCount = id !== currentId && messageCount > 0;
    const labelParts = [
      pathNames.join(' / '),
      id === currentId && 'current',
      hasCount && formatPlural(messageCount, 'message'),
    ];
    return (
      <ListRow
        aria-label={labelParts.filter(Boolean).join(', ')}
        icon={getMailboxIcon(role, children.length > 0)}
        title={name}
        subtitle={term !== '' && parentPath !== '' ? parentPath : undefined}
        depth={term === '' ? pathNames.length - 1 : 0}
        value={hasCount ? formatCount(messageCount) : undefined}
        numberOfLines={1}
        isEmphasized={id === currentId}
        accessory={id === currentId && <CurrentMark />}
        onPress={() => onSelect(mailbox)}
      />
    );
  }

  return (
    <>
      {mailboxesById.size > MAX_COUNT_WITHOUT_SEARCH && (
        <View style={styles.inset}>
          <SearchField label="Find a mailbox" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      {error !== null && (
        <View style={styles.inset}>
          <ErrorBanner error={error} />
        </View>
      )}
      <FlashList
        data={mailboxes}
        keyExtractor={({ id }) => id}
        renderItem={renderMailbox}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          firstRow && (
            <ListRow
              {...firstRow}
              color="accent"
              accessory={currentId === null && <CurrentMark />}
            />
          )
        }
        ListEmptyComponent={
          <Text variant="subhead" color="textSecondary" align="center" style={styles.empty}>
            {term === '' ? 'There are no other mailboxes.' : 'No mailbox has that name.'}
          </Text>
        }
      />
    </>
  );
}

function CurrentMark() {
  return (
    <View style={styles.mark}>
      <Icon icon={Check} size={20} strokeWidth={2.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  empty: { padding: SPACING.xxl },
  mark: { paddingRight: SPACING.lg },
});
