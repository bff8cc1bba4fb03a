import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { accountOptionsSchema } from '../../core/archive/accounts/account-schema';
import {
  saveMailboxSelection,
  type MailboxSelection,
} from '../../core/archive/accounts/edit-account';
import type { Account } from '../../core/storage/accounts';
import { ErrorBanner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { createItem, ItemList } from '../../ui/screen/item-list';
import { StackScreen } from '../../ui/screen/screen';
import type { StackHeaderProps } from '../../ui/screen/stack-header';
import { DiscardSheet } from '../../ui/sheet/discard-sheet';
import { useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { useStartRun } from '../runs/start-run';
import { createSyncRequest } from '../runs/sync-request';
import { useArchive } from '../session/archive-context';
import { DeletionSheet, type DeletionAnswer } from './deletion-sheet';
import { FitEstimate } from './fit-estimate';
import { createMailboxItems } from './mailbox-items';
import { createMailboxRows } from './mailbox-rows';
import type { SelectionSource } from './queries';
import { SelectionOptions } from './selection-options';
import { groupByConfirmation, pruneConfirmation } from './selection-rules';
import { useEstimate } from './use-estimate';

/** Above this, the options precede the mailboxes, since nobody would find them at the end. */
const MAX_ROW_COUNT_ABOVE_OPTIONS = 15;

type SaveAction = 'saveOnly' | 'saveAndArchive';

interface SelectionFormProps {
  account: Account;
  source: SelectionSource;
  header: StackHeaderProps;
  /** Leaves the screen after "Save only". */
  onFinish: () => void;
}

export function SelectionForm({ account, source, header, onFinish }: SelectionFormProps) {
  const { mailboxes, archivedCount } = source;
  const archive = useArchive();
  const { isLargeText } = useTheme();
  const showToast = useToast();
  const start = useStartRun();
  const rows = useMemo(() => createMailboxRows(mailboxes), [mailboxes]);

  const [selection, setSelection] = useState(source.savedSelection);
  const [savedSelection, setSavedSelection] = useState(source.savedSelection);
  const changeSelection = (changes: Partial<MailboxSelection>) =>
    setSelection({ ...selection, ...changes });
  const rangeErrorText = accountOptionsSchema.validate(selection).error?.message;
  const { estimate, maxNewCount, countNewMessages } = useEstimate(
    account.id,
    mailboxes,
    selection,
    rangeErrorText === undefined,
  );

  const save = useMutation({
    mutationFn: (request: { selection: MailboxSelection; action: SaveAction }) =>
      saveMailboxSelection(archive, account.id, request.selection),
    onSuccess(_result, request) {
      setSelection(request.selection);
      setSavedSelection(request.selection);
      if (request.action === 'saveOnly') showToast('Mailboxes saved');
      else start.mutate({ ...createSyncRequest([account]), replacesScreen: true });
    },
  });
  // Leaving waits for a render in which DiscardSheet has no changes to guard.
  const isFinished = save.isSuccess && save.variables.action === 'saveOnly';
  useEffect(() => {
    if (isFinished) onFinish();
  }, [isFinished, onFinish]);

  const { confirmed, unconfirmed } = groupByConfirmation(mailboxes, selection);
  const unconfirmedPaths = unconfirmed.map(({ path }) => path);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [actionAfterSheet, setActionAfterSheet] = useState<SaveAction | null>(null);

  function askAboutDeletion(nextAction: SaveAction | null): void {
    setActionAfterSheet(nextAction);
    setIsSheetOpen(true);
  }

  function saveSelection(finalSelection: MailboxSelection, action: SaveAction): void {
    start.reset();
    save.mutate({ selection: pruneConfirmation(mailboxes, finalSelection), action });
  }

  function requestSave(action: SaveAction): void {
    if (selection.deleteAfterArchive && unconfirmed.length > 0) askAboutDeletion(action);
    else saveSelection(selection, action);
  }

  function applyAnswer(answer: DeletionAnswer): void {
    const deletionConfirmedPaths = [...selection.deletionConfirmedPaths, ...unconfirmedPaths];
    const answeredSelection =
      answer === 'delete'
        ? { ...selection, deleteAfterArchive: true, deletionConfirmedPaths }
        : selection;
    setSelection(answeredSelection);
    if (actionAfterSheet !== null) saveSelection(answeredSelection, actionAfterSheet);
  }

  const estimateView = (
    <FitEstimate
      estimate={estimate}
      archivedCount={archivedCount}
      archiveOrder={selection.archiveOrder}
      onChangeOrder={(archiveOrder) => changeSelection({ archiveOrder })}
    />
  );
  const mailboxItems = createMailboxItems(rows, selection, changeSelection);
  const optionsItem = createItem(
    'options',
    <SelectionOptions
      mailboxes={mailboxes}
      selection={selection}
      rangeErrorText={rangeErrorText}
      onChange={changeSelection}
      onRequestDeletion={() => askAboutDeletion(null)}
    />,
  );
  const items =
    rows.length > MAX_ROW_COUNT_ABOVE_OPTIONS
      ? [optionsItem, ...mailboxItems]
      : [...mailboxItems, optionsItem];
  if (isLargeText) {
    items.unshift(
      createItem('estimate', <View style={{ paddingBottom: SPACING.lg }}>{estimateView}</View>),
    );
  }

  const isValid = estimate.state !== 'noMailboxes' && estimate.state !== 'invalidRange';
  const mayExceedLimit = archivedCount + maxNewCount > archive.settings.messageLimit;
  const isBusy = save.isPending || start.isPending || start.isSuccess;
  const error = save.error ?? start.error;
  const footer = (
    <>
      {error === null ? (
        !isLargeText && estimateView
      ) : (
        <ErrorBanner
          error={error}
          explanation={
            start.isError ? 'Your choices are saved, but nothing was archived.' : undefined
          }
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
      <DiscardSheet hasChanges={selection !== savedSelection && !isFinished} />
    </StackScreen>
  );
}
