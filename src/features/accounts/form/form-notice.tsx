import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { getPreset } from '../../../core/archive/server/providers';
import { getErrorText, type ErrorCode } from '../../../core/errors/archive-error';
import { Banner, ErrorBanner } from '../../../ui/banner';
import { InlineButton, type Action } from '../../../ui/button';
import { Footnote } from '../../../ui/section';
import { SPACING } from '../../../ui/tokens';
import { useArchive } from '../../session/archive-context';
import { isCredentialError } from '../account-errors';
import type { AccountFormValues } from './form-values';
import { PasswordHelpSheet } from './password-help-sheet';

/** The default explanations of these errors refer to a run, or to reading mail. */
const FORM_EXPLANATIONS: Partial<Record<ErrorCode, string>> = {
  offline: 'Connect to the internet, then try again. What you entered is kept.',
  keychainUnavailable:
    'The account wasn’t saved, because this phone’s secure storage can’t be used right now. Unlock the phone and try again.',
  connectionLost: 'Check your connection and try again.',
  serverTimeout: 'Check the host, the port and your connection, then try again.',
  serverDisconnected: 'Try again later.',
  serverUnavailable: 'Try again later.',
  serverRefused: 'Try again later.',
  serverThrottled: 'Try again in a few minutes.',
  invalidResponse: 'Check the host and the port, then try again.',
};

interface FormNoticeProps {
  values: AccountFormValues;
  errorCode: ErrorCode | null;
  onChooseMicrosoft: () => void;
}

/** Shows the last error, or else how to sign in to the chosen provider. */
export function FormNotice({ values, errorCode, onChooseMicrosoft }: FormNoticeProps) {
  const { microsoftClientId } = useArchive().settings;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const preset = getPreset(values);
  const usesPassword = values.authMethod === 'password';
  const openHelp = () => setIsHelpOpen(true);

  function getErrorAction(code: ErrorCode): Action | undefined {
    if (code === 'microsoftSignInRequired') {
      return { label: 'Use Sign in with Microsoft', onPress: onChooseMicrosoft };
    }
    const needsAppPassword =
      usesPassword && preset.provider !== 'exchange' && isCredentialError(code);
    return needsAppPassword
      ? { label: 'How to get an app password', onPress: openHelp }
      : undefined;
  }

  function renderNotice() {
    if (!usesPassword && microsoftClientId === null) {
      return (
        <Banner
          tone="warning"
          {...getErrorText('microsoftSignInUnavailable')}
          action={{ label: 'Import mbox', onPress: () => router.push('/import') }}
        />
      );
    }
    if (errorCode !== null) {
      return (
        <ErrorBanner
          code={errorCode}
          explanation={FORM_EXPLANATIONS[errorCode]}
          action={getErrorAction(errorCode)}
        />
      );
    }
    if (!usesPassword) {
      return (
        <Footnote>
          For Outlook.com, Hotmail and Microsoft 365. You sign in on Microsoft’s own page, and this
          app never sees your password.
        </Footnote>
      );
    }
    if (preset.provider === 'exchange') return <Footnote>{preset.passwordInstructions}</Footnote>;
    return (
      <View style={{ alignItems: 'flex-start', padding: SPACING.xs }}>
        <InlineButton label="How to get an app password" onPress={openHelp} />
      </View>
    );
  }

  return (
    <>
      {renderNotice()}
      <PasswordHelpSheet preset={preset} isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </>
  );
}
