import { router } from 'expo-router';
import Joi from 'joi';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../core/errors/archive-error';
import { newPasswordSchema, repeatedPasswordSchema } from '../../core/vault/password';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SwitchRow } from '../../ui/choice-rows';
import { EmptyState } from '../../ui/empty-state';
import { formatBytes, formatPlural } from '../../ui/format';
import { Group, GroupContent } from '../../ui/group';
import { Figure, Panel } from '../../ui/panel';
import { QueryView } from '../../ui/query-view';
import { FormScreen, StackScreen } from '../../ui/screen/screen';
import { Footnote } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { NewPasswordFields, type NewPasswordValues } from '../settings/new-password-fields';
import { useStorageUsage } from '../storage/queries';
import { formatBackupStatus } from './backup-text';
import { useBackupStatus } from './queries';

const TITLE = 'Back up';

export interface BackupFormValues extends NewPasswordValues {
  hasPassword: boolean;
}

export const backupFormSchema = Joi.object<BackupFormValues>({
  hasPassword: Joi.boolean(),
  newPassword: Joi.when('hasPassword', { is: true, then: newPasswordSchema }),
  repeatedPassword: Joi.when('hasPassword', { is: true, then: repeatedPasswordSchema }),
});

interface BackupFormProps {
  error: unknown;
  onSubmit: (password: string | null) => void;
}

/** Belongs in a FormProvider with `BackupFormValues`. */
export function BackupForm({ error, onSubmit }: BackupFormProps) {
  const { handleSubmit } = useFormContext<BackupFormValues>();
  const usageQuery = useStorageUsage();
  const usage = usageQuery.data;
  const status = useBackupStatus().data;
  if (usage === undefined || usage.messageCount === 0) {
    return (
      <StackScreen title={TITLE}>
        <QueryView query={usageQuery}>{() => <EmptyBackup />}</QueryView>
      </StackScreen>
    );
  }

  function submitForm() {
    void handleSubmit((values) => onSubmit(values.hasPassword ? values.newPassword : null))();
  }

  const footer = (
    <>
      {error !== null && <ErrorBanner error={error} explanation={explainFailure(error)} />}
      <Button label="Create backup" onPress={submitForm} />
    </>
  );
  return (
    <FormScreen title={TITLE} background="background" footer={footer}>
      <Panel>
        <Figure
          variant="largeTitle"
          value={formatBytes(usage.attachmentBytes + usage.textBytes)}
          caption={`in ${formatPlural(usage.messageCount, 'message')}`}
        />
        <Text variant="subhead">
          One file with your mail, mailboxes, saved images and account settings. Account passwords
          are never included.
        </Text>
        {status && (
          <Text variant="footnote" color="textSecondary">
            {formatBackupStatus(status)}
          </Text>
        )}
      </Panel>
      <PasswordSection onSubmit={submitForm} />
    </FormScreen>
  );
}

/** The general texts of these errors say that partial work is kept, which a backup's is not. */
function explainFailure(error: unknown): string | undefined {
  const errorCode = getErrorCode(error);
  return errorCode === 'backgrounded' || errorCode === 'interrupted'
    ? 'No backup was made. Keep Email Archive open until it finishes.'
    : undefined;
}

function PasswordSection({ onSubmit }: { onSubmit: () => void }) {
  const { field } = useController<BackupFormValues, 'hasPassword'>({ name: 'hasPassword' });
  const { value: hasPassword, onChange } = field;
  return (
    <>
      <Group>
        <SwitchRow
          icon={Lock}
          title="Protect with a password"
          isChecked={hasPassword}
          onChange={onChange}
        />
        {hasPassword && (
          <GroupContent>
            <View style={styles.fields}>
              <NewPasswordFields label="Backup password" onSubmit={onSubmit} />
            </View>
          </GroupContent>
        )}
      </Group>
      {hasPassword ? (
        <Footnote>You’ll need this password to restore the backup. It can’t be recovered.</Footnote>
      ) : (
        <Banner
          isAnnounced
          tone="warning"
          title="Anyone with the file can read your mail"
          explanation="Without a password the backup isn’t encrypted, even if your archive is."
        />
      )}
    </>
  );
}

function EmptyBackup() {
  return (
    <EmptyState
      icon={HardDriveDownload}
      title="Nothing to back up yet"
      explanation="Once you archive mail, you can save all of it as one file."
    >
      <Button
        label="Restore a backup"
        variant="tonal"
        onPress={() => router.replace('/restore-backup')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md, marginTop: -SPACING.md } });
