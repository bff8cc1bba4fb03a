import { joiResolver } from '@hookform/resolvers/joi';
import { FormProvider, useForm } from 'react-hook-form';

import { QueryView } from '../../ui/query-view';
import { StackScreen } from '../../ui/screen/screen';
import { DiscardSheet } from '../../ui/sheet/discard-sheet';
import { useRunSnapshot } from '../runs/queries';
import { RunProgressView } from '../runs/run-progress-view';
import { BackupForm, backupFormSchema, type BackupFormValues } from './backup-form';
import { BackupResult } from './backup-result';
import { useBackup } from './use-backup';

const DISCARD_TEXT = {
  title: 'Leave without a backup?',
  explanation: 'This backup hasn’t been saved, so it will be discarded. Your archive is kept.',
  cancelLabel: 'Stay',
};

/** The form, the run and saving share one screen, because the file is useless until it is saved. */
export function BackupScreen() {
  const { runId, prepareMutation, saveMutation } = useBackup();
  const form = useForm<BackupFormValues>({
    resolver: joiResolver(backupFormSchema),
    defaultValues: { hasPassword: true, newPassword: '', repeatedPassword: '' },
  });
  const backup = prepareMutation.data;
  const isRunning = runId !== null && prepareMutation.isPending;
  const isSaved = saveMutation.data === true;

  function renderStep() {
    if (isRunning) return <BackupProgress runId={runId} />;
    if (backup && runId !== null) {
      return (
        <BackupResult
          backup={backup}
          runId={runId}
          hasPassword={prepareMutation.variables !== null}
          isSaved={isSaved}
          isSaving={saveMutation.isPending}
          saveError={saveMutation.error}
          onSave={() => saveMutation.mutate(backup)}
        />
      );
    }
    return <BackupForm error={prepareMutation.error} onSubmit={prepareMutation.mutate} />;
  }

  return (
    <FormProvider {...form}>
      {renderStep()}
      <DiscardSheet hasChanges={isRunning || (Boolean(backup) && !isSaved)} text={DISCARD_TEXT} />
    </FormProvider>
  );
}

function BackupProgress({ runId }: { runId: string }) {
  const query = useRunSnapshot(runId);
  return query.data ? (
    <RunProgressView {...query.data} />
  ) : (
    <StackScreen title="Back up">
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}
