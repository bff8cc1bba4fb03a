import { joiResolver } from '@hookform/resolvers/joi';
import { router } from 'expo-router';
import Joi from 'joi';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorCode, type ErrorCode } from '../../../core/errors/archive-error';
import type { Account } from '../../../core/storage/accounts';
import { useServices } from '../../../services/services';
import { Banner } from '../../../ui/banner';
import { Button, ButtonRow } from '../../../ui/button';
import { goBack } from '../../../ui/navigation';
import { CANCEL_ACTION, StackScreen } from '../../../ui/screen/screen';
import { FormScroll } from '../../../ui/screen/screen-scroll';
import { DiscardSheet } from '../../../ui/sheet/discard-sheet';
import { useToast } from '../../../ui/toast';
import { isCredentialError } from '../account-errors';
import { AccountFields } from './account-fields';
import { ConnectedBanner } from './connected-banner';
import { FormNotice } from './form-notice';
import {
  createAccountFormSchema,
  getInitialValues,
  isSavedLogin,
  suggestLabel,
  type AccountFormValues,
  type AccountInput,
} from './form-values';
import { useConnectionTest } from './use-connection-test';
import { useSaveAccount } from './use-save-account';
import { useScrollToOutcome } from './use-scroll-to-outcome';
import { useServerChoice } from './use-server-choice';

const SERVER_ERROR_CODES: (ErrorCode | null)[] = [
  'serverUnreachable',
  'tlsRequired',
  'untrustedCertificate',
  'notImapServer',
];

interface AccountFormProps {
  /** Null adds an account. */
  initialAccount: Account | null;
  accounts: Account[];
}

export function AccountForm({ initialAccount, accounts }: AccountFormProps) {
  const { device, settings } = useServices();
  const showToast = useToast();
  const isNew = initialAccount === null;
  // After the first save, returning from Mailbox Selection edits the saved account.
  const [account, setAccount] = useState(initialAccount);
  const [isFinished, setIsFinished] = useState(false);
  const otherAccounts = accounts.filter(({ id }) => id !== account?.id);

  const schema = createAccountFormSchema(account, otherAccounts);
  const form = useForm<AccountFormValues>({
    defaultValues: getInitialValues(initialAccount),
    resolver: joiResolver(schema),
  });
  const values = useWatch({ control: form.control }) as AccountFormValues;
  const { isDirty } = form.formState;
  const serverChoice = useServerChoice(form);
  const test = useConnectionTest(account, values);
  const save = useSaveAccount(account);

  const hasSavedLogin = isSavedLogin(account, values);
  const usesStoredSecret = hasSavedLogin && values.password === '';
  const isOnlyRenamed = usesStoredSecret && isDirty;
  const canSave = test.result !== null || isOnlyRenamed;
  const error = canSave ? save.error : test.error;
  const lastErrorCode = account?.lastErrorCode ?? null;
  const storedErrorCode =
    usesStoredSecret && isCredentialError(lastErrorCode) ? lastErrorCode : null;
  const errorCode = error === null ? storedErrorCode : getErrorCode(error);
  const scrollView = useScrollToOutcome(error ?? test.result ?? storedErrorCode);

  // Leaving waits for a render in which DiscardSheet has no changes to guard.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  function testInput(input: AccountInput): void {
    Keyboard.dismiss();
    save.reset();
    test.startTest(input, {
      onSuccess(result) {
        if (result === null || input.authMethod !== 'oauth') return;
        const options = { shouldDirty: true, shouldValidate: true };
        form.setValue('username', result.input.username, options);
      },
      onError: () => device.playHaptic('error'),
    });
  }

  function saveInput(input: AccountInput, onSaved: (account: Account) => void): void {
    const connection = { ...input, label: input.label || suggestLabel(input, otherAccounts) };
    save.mutate(
      { connection, secret: test.result?.secret ?? null },
      {
        onSuccess(savedAccount) {
          setAccount(savedAccount);
          form.reset(form.getValues());
          onSaved(savedAccount);
        },
      },
    );
  }

  function chooseMailboxes({ id }: Account): void {
    router.push({
      pathname: '/account/[id]/mailboxes',
      params: { id, after: isNew ? 'add' : 'edit' },
    });
  }
  function finishEditing(): void {
    showToast('Account saved');
    setIsFinished(true);
  }
  const submitForm = (onValid: (input: AccountInput) => void) =>
    void form.handleSubmit(() => onValid(Joi.attempt(form.getValues(), schema)))();
  const submitTest = () => submitForm(testInput);
  const submitSave = (onSaved: (account: Account) => void) =>
    submitForm((input) => saveInput(input, onSaved));

  const usesMicrosoft = values.authMethod === 'oauth';
  const footer = canSave ? (
    <ButtonRow>
      {!isNew && (
        <Button
          label="Save only"
          variant="neutral"
          isDisabled={save.isPending}
          onPress={() => submitSave(finishEditing)}
        />
      )}
      <Button
        label="Save and choose mailboxes"
        isBusy={save.isPending}
        onPress={() => submitSave(chooseMailboxes)}
      />
    </ButtonRow>
  ) : (
    <Button
      label={usesMicrosoft ? 'Sign in with Microsoft' : 'Test connection'}
      isDisabled={usesMicrosoft && settings.microsoftClientId === null}
      isBusy={test.isPending}
      onPress={submitTest}
    />
  );

  return (
    <StackScreen
      background="surface"
      title={isNew ? 'Add account' : 'Edit account'}
      subtitle={isNew ? 'Step 1 of 2' : account?.label}
      leadingAction={CANCEL_ACTION}
      footer={footer}
    >
      <FormScroll ref={scrollView}>
        <AccountFields
          form={form}
          values={values}
          serverChoice={serverChoice}
          suggestedLabel={suggestLabel(values, otherAccounts)}
          hasStoredPassword={hasSavedLogin && lastErrorCode !== 'credentialsMissing'}
          invalidFields={getInvalidFields(test.result ? null : errorCode)}
          onSubmit={submitTest}
        />
        {account?.deleteAfterArchive && !hasSavedLogin && (
          <Banner
            tone="warning"
            title="Deleting from the server will be turned off"
            explanation="Another host, port or username may be another account. Your archived mail is kept."
          />
        )}
        {test.result !== null && error === null ? (
          <ConnectedBanner mailboxes={test.result.mailboxes} />
        ) : (
          <FormNotice
            values={values}
            errorCode={errorCode}
            onChooseMicrosoft={() => serverChoice.chooseExchangeMethod('oauth')}
          />
        )}
      </FormScroll>
      <DiscardSheet hasChanges={isDirty && !isFinished} />
    </StackScreen>
  );
}

function getInvalidFields(errorCode: ErrorCode | null) {
  if (SERVER_ERROR_CODES.includes(errorCode)) return 'server';
  return isCredentialError(errorCode) ? 'password' : null;
}
