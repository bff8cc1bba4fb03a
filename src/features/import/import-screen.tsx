import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';

import { startImport } from '../../core/archive/import/start-import';
import { flattenMailboxTree, type MailboxNode } from '../../core/archive/mailboxes/mailbox-tree';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { formatPlural } from '../../ui/format';
import { QueryView } from '../../ui/query-view';
import { CANCEL_ACTION, FormScreen, StackScreen } from '../../ui/screen/screen';
import { Footnote } from '../../ui/section';
import { DiscardSheet } from '../../ui/sheet/discard-sheet';
import { useTheme } from '../../ui/theme';
import { useMailboxTree } from '../mailboxes/queries';
import { useStartRun } from '../runs/start-run';
import { useArchive } from '../session/archive-context';
import { FileSummary } from './file-summary';
import {
  createImportSchema,
  DEFAULT_VALUES,
  type ImportFormValues,
  listImportableFiles,
  toImportOptions,
} from './import-form-values';
import { ImportIntroduction } from './import-introduction';
import { ImportOptionFields } from './import-option-fields';
import { TargetFields } from './target-fields';
import { usePickedFiles } from './use-picked-files';

const HEADER = { title: 'Import mbox', leadingAction: CANCEL_ACTION };

export function ImportScreen() {
  const treeQuery = useMailboxTree();
  if (treeQuery.data === undefined) {
    return (
      <StackScreen {...HEADER}>
        <QueryView query={treeQuery}>{() => null}</QueryView>
      </StackScreen>
    );
  }
  return <ImportForm mailboxTree={treeQuery.data} />;
}

function ImportForm({ mailboxTree }: { mailboxTree: MailboxNode[] }) {
  const { messageLimit } = useArchive().settings;
  const { isLargeText } = useTheme();
  const startRun = useStartRun();
  const form = useForm<ImportFormValues>({
    defaultValues: DEFAULT_VALUES,
    resolver: joiResolver(createImportSchema(mailboxTree.map(({ name }) => name))),
  });
  const { dirtyFields, isDirty } = form.formState;
  const { pickedFiles, pickFiles, pickMutation, keepFilesUntil } = usePickedFiles(
    ({ suggestedName }) => {
      if (!dirtyFields.name && !dirtyFields.mailboxId) {
        // A file that is named after a mailbox, such as an earlier export, most likely belongs there.
        const mailboxId = mailboxTree.find(({ name }) => name === suggestedName)?.id ?? null;
        const values = { ...DEFAULT_VALUES, name: suggestedName, mailboxId };
        form.reset(values, { keepDirtyValues: true });
      }
    },
  );

  const mailboxes = flattenMailboxTree(mailboxTree);
  const messageCount = mailboxes.reduce((count, node) => count + node.messageCount, 0);
  const remainingCapacity = messageLimit - messageCount;
  const canImport = pickedFiles !== null && listImportableFiles(pickedFiles).length > 0;

  function submitImport(values: ImportFormValues): void {
    if (pickedFiles === null) return;
    startRun.mutate({
      replacesScreen: true,
      startRun(archive) {
        const run = startImport(archive, toImportOptions(values, pickedFiles));
        keepFilesUntil(run.completion);
        return run;
      },
    });
  }

  const footer = canImport ? (
    <>
      {startRun.isError && <ErrorBanner error={startRun.error} />}
      {!isLargeText && <CapacityNote count={remainingCapacity} />}
      <Button
        label="Import"
        isBusy={startRun.isPending || pickMutation.isPending}
        onPress={() => void form.handleSubmit(submitImport)()}
      />
    </>
  ) : (
    <Button
      label={pickedFiles ? 'Choose another file' : 'Choose files'}
      isBusy={pickMutation.isPending}
      onPress={pickFiles}
    />
  );

  return (
    <FormScreen {...HEADER} background="background" footer={footer}>
      {pickMutation.isError && <ErrorBanner error={pickMutation.error} />}
      {pickedFiles && <FileSummary pickedFiles={pickedFiles} onChange={pickFiles} />}
      {canImport ? (
        <>
          {isLargeText && <CapacityNote count={remainingCapacity} />}
          <TargetFields form={form} mailboxes={mailboxes} />
          <ImportOptionFields form={form} pickedFiles={pickedFiles} />
        </>
      ) : (
        <ImportIntroduction hasHeading={pickedFiles === null} />
      )}
      <DiscardSheet hasChanges={canImport && isDirty} />
    </FormScreen>
  );
}

function CapacityNote({ count }: { count: number }) {
  return count > 0 ? (
    <Footnote isCentered>
      Duplicates are skipped. Room for {formatPlural(count, 'more message')}.
    </Footnote>
  ) : (
    <Footnote isCentered color="warning">
      Your archive is full, so no new message can be added. Delete some mail to make room.
    </Footnote>
  );
}
