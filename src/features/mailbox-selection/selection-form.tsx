import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { accountOptionsSchema } from '../../core/archive/accounts/account-schema';
import type { Account } from '../../core/storage/accounts';
import { ErrorBanner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { createItem, ItemList } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import type { StackHeaderProps } from '../../ui/screen/stack-header';
import { Footnote } from '../../ui/section';
import { DiscardSheet } from '../../ui/sheet/discard-sheet';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useArchive } from '../session/archive-context';
import { CapacityEstimate } from './capacity-estimate';
import { DeletionSheet, type DeletionAnswer } from './deletion-sheet';
import { createMailboxItems } from './mailbox-items';
import { createMailboxRows } from './mailbox-rows';
import type { SelectionSource } from './queries';
import { SelectionOptions } from './selection-options';
import { groupByConfirmation, pruneConfirmation } from './selection-rules';
import { useEstimate } from './use-estimate';
import { useSelectionDraft, type SaveAction } from './use-selection-draft';

/** Above this, the options precede the mailboxes, since nobody would find them at the end. */
const MAX_ROW_COUNT_ABOVE_OPTIONS = 15;

interface SelectionFormProps {
  account: Account;
  source: SelectionSource;
  header: StackHeaderProps;
  /** Leaves the screen after "Save only". */
  onFinish: () => void;
}

export function SelectionForm({ account, source, header, onFinish }: SelectionFormProps) {
  const { mailboxes, archivedCount } = source;
  const { messageLimit } = useArchive().settings;
  const { isLargeText } = useTheme();
  const rows = useMemo(() => createMailboxRows(mailboxes), [mailboxes]);
  const draft = useSelectionDraft(account, source.savedSelection, onFinish);
  const { selection, changeSelection, saveSelection, isBusy, saveError, startError } = draft;
  const rangeErrorText = accountOptionsSchema.validate(selection).error?.message;
  const { estimate, maxNewCount, countNewMessages } = useEstimate(
    account.id,
    mailboxes,
    selection,
    rangeErrorText === undefined,
  );

  const { confirmed, unconfirmed } = groupByConfirmation(mailboxes, selection);
  const unconfirmedPaths = unconfirmed.map(({ path }) => path);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [actionAfterSheet, setActionAfterSheet] = useState<SaveAction | null>(null);

  function openDeletionSheet(nextAction: SaveAction | null): void {
    setActionAfterSheet(nextAction);
    setIsSheetOpen(true);
  }

  function requestSave(action: SaveAction): void {
    if (selection.deleteAfterArchive && unconfirmed.length > 0) openDeletionSheet(action);
    else saveSelection(pruneConfirmation(mailboxes, selection), action);
  }

  function applyAnswer(answer: DeletionAnswer): void {
    const deletionConfirmedPaths = [...selection.deletionConfirmedPaths, ...unconfirmedPaths];
    const answeredSelection =
      answer === 'delete'
        ? { ...selection, deleteAfterArchive: true, deletionConfirmedPaths }
        : selection;
    changeSelection(answeredSelection);
    if (actionAfterSheet !== null) {
      saveSelection(pruneConfirmation(mailboxes, answeredSelection), actionAfterSheet);
    }
  }

  const estimateView = (
    <CapacityEstimate
      estimate={estimate}
      archivedCount={archivedCount}
      archiveOrder={selection.archiveOrder}
      onChangeOrder={(archiveOrder) => changeSelection({ archiveOrder })}
    />
  );
  const mailboxItems = createMailboxItems(rows, draft);
  const optionsItem = createItem(
    'options',
    <SelectionOptions
      mailboxes={mailboxes}
      selection={selection}
      rangeErrorText={rangeErrorText}
      onChange={changeSelection}
      onRequestDeletion={() => openDeletionSheet(null)}
    />,
  );
  const items =
    rows.length > MAX_ROW_COUNT_ABOVE_OPTIONS
      ? [optionsItem, ...mailboxItems]
      : [...mailboxItems, optionsItem];
  // At large text sizes the estimate would fill the footer.
  if (isLargeText) {
    items.unshift(
      createItem('estimate', <View style={{ paddingBottom: SPACING.lg }}>{estimateView}</View>),
    );
  }

  const isValid = estimate.state !== 'noMailboxes' && estimate.state !== 'invalidRange';
  // The run must not start before the user could have seen the limit's warning.
  const mayExceedLimit = archivedCount + maxNewCount > messageLimit;
  const isOverLimit =
    estimate.state === 'counted' && archivedCount + estimate.newCount > messageLimit;
  const footerEstimate = isLargeText
    ? isOverLimit && <Footnote color="warning">Not all messages fit</Footnote>
    : estimateView;
  const error = saveError ?? startError;
  const footer = (
    <>
      {error === null ? (
        footerEstimate
      ) : (
        <ErrorBanner
          error={error}
          explanation={startError ? 'Your choices are saved, but nothing was archived.' : undefined}
        />
      )}
      <ButtonRow>
        <Button
          label="Save only"
          variant="neutral"
          isDisabled={!isValid || isBusy}
          onPress={() => requestSave('saveOnly')}
        />
        <Button
          label="Save and archive"
          isDisabled={!isValid || (estimate.state === 'counting' && mayExceedLimit)}
          isBusy={isBusy}
          onPress={() => requestSave('saveAndArchive')}
        />
      </ButtonRow>
    </>
  );

  return (
    <StackScreen {...header} footer={footer} isFooterRaised>
      <ItemList items={items} />
      <DeletionSheet
        isOpen={isSheetOpen}
        accountLabel={account.label}
        mailboxes={unconfirmed}
        newMessageCount={countNewMessages(unconfirmedPaths)}
        isExtension={confirmed.length > 0}
        onClose={() => setIsSheetOpen(false)}
        onAnswer={applyAnswer}
      />
      <DiscardSheet hasChanges={draft.hasChanges} />
    </StackScreen>
  );
}
