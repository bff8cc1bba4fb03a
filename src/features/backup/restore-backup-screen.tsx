import FileArchive from 'lucide-react-native/icons/file-archive';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { getBackupTitle } from '../../core/archive/backup/backup-file';
import type { BackupRestorePlan } from '../../core/archive/backup/plan-backup-restore';
import { requiresEncryption } from '../../core/archive/backup/start-backup-restore';
import { getErrorCode, getErrorText } from '../../core/errors/archive-error';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { formatBytes, formatPlural } from '../../ui/format';
import { CANCEL_ACTION, FormScreen } from '../../ui/screen/screen';
import { Footnote } from '../../ui/section';
import { TextField } from '../../ui/text-field';
import { FileCard } from '../file-picker/file-card';
import { useArchive } from '../session/archive-context';
import { RefusalBanner } from '../settings/refusal-banner';
import { describeBackupFile } from './backup-text';
import { CheckProgress } from './check-progress';
import { PlanSummary } from './plan-summary';
import { RestoreIntroduction } from './restore-introduction';
import { useRestorePlan } from './use-restore-plan';
import { useStartBackupRestore } from './use-start-backup-restore';

const HEADER = { title: 'Restore a backup', leadingAction: CANCEL_ACTION };

function getRestoreLabel({ newCount, overLimitIds }: BackupRestorePlan): string {
  const restorableCount = newCount - overLimitIds.size;
  return restorableCount > 0 ? `Restore ${formatPlural(restorableCount, 'message')}` : 'Restore';
}

export function RestoreBackupScreen() {
  const { pickedBackup, pickFile, pickMutation, planMutation, percentage, keepFilesUntil } =
    useRestorePlan();
  const archive = useArchive();
  const { restoreBackup, isStarting, startError } = useStartBackupRestore(keepFilesUntil);
  const [password, setPassword] = useState('');

  const pickError = pickMutation.isError && <ErrorBanner error={pickMutation.error} />;
  const renderPickButton = (label: string) => (
    <Button label={label} isBusy={pickMutation.isPending} onPress={pickFile} />
  );
  if (pickedBackup === null) {
    return (
      <FormScreen {...HEADER} background="background" footer={renderPickButton('Choose backup')}>
        {pickError}
        <RestoreIntroduction />
      </FormScreen>
    );
  }

  const { file, hasPassword } = pickedBackup;
  const { data: plan, isPending: isChecking } = planMutation;
  const planErrorCode = planMutation.isError ? getErrorCode(planMutation.error) : null;
  const isPasswordIncorrect = planErrorCode === 'incorrectPassword';
  const rejectionCode = pickedBackup.errorCode ?? (isPasswordIncorrect ? null : planErrorCode);
  const needsPassword = hasPassword && !plan && !isChecking && rejectionCode === null;

  function submitPassword(): void {
    if (password !== '') planMutation.mutate({ file, password });
  }

  function renderFooter() {
    if (rejectionCode !== null) return renderPickButton('Choose another file');
    if (plan === undefined) {
      return (
        <Button
          label="Check backup"
          isBusy={isChecking}
          isDisabled={needsPassword && password === ''}
          onPress={submitPassword}
        />
      );
    }
    return (
      <>
        <RefusalBanner error={startError} />
        <Button
          label={requiresEncryption(archive, plan) ? 'Encrypt and restore' : getRestoreLabel(plan)}
          isBusy={isStarting}
          onPress={() => restoreBackup(plan, password)}
        />
      </>
    );
  }

  const fileAppearance = rejectionCode
    ? ({ icon: FileX, tone: 'danger', subtitle: formatBytes(file.sizeBytes) } as const)
    : {
        icon: hasPassword ? FileLock : FileArchive,
        subtitle: describeBackupFile(file.sizeBytes, hasPassword),
      };
  return (
    <FormScreen {...HEADER} background="background" footer={renderFooter()}>
      {pickError}
      <FileCard
        {...fileAppearance}
        title={getBackupTitle(file)}
        onChange={isChecking || isStarting ? undefined : pickFile}
      />
      {rejectionCode !== null && (
        <>
          <ErrorBanner code={rejectionCode} />
          <Footnote>Nothing in your archive has changed.</Footnote>
        </>
      )}
      {needsPassword && (
        <TextField
          isPassword
          autoFocus
          label="Backup password"
          hint="The one you chose when you made this backup."
          errorText={isPasswordIncorrect ? getErrorText(planErrorCode).title : undefined}
          autoComplete="current-password"
          returnKeyType="go"
          value={password}
          onChangeText={(text) => {
            setPassword(text);
            planMutation.reset();
          }}
          onSubmitEditing={submitPassword}
        />
      )}
      {isChecking && <CheckProgress percentage={percentage} />}
      {plan && <PlanSummary plan={plan} />}
    </FormScreen>
  );
}
