import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { ProviderPreset } from '../../../core/archive/server/providers';
import { useServices } from '../../../services/services';
import { ErrorBanner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { BottomSheet } from '../../../ui/sheet/bottom-sheet';

interface PasswordHelpSheetProps {
  preset: ProviderPreset;
  isOpen: boolean;
  onClose: () => void;
}

export function PasswordHelpSheet({ preset, isOpen, onClose }: PasswordHelpSheetProps) {
  const { device } = useServices();
  const { name, passwordInstructions, passwordUrl } = preset;
  const openUrl = useMutation({
    mutationFn: (url: string) => device.sharing.openUrl(url),
    onSuccess: onClose,
  });
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={openUrl.reset}
      icon={KeyRound}
      title={passwordUrl === null ? 'Which password to use' : `Get an app password for ${name}`}
      explanation={passwordInstructions}
      footer={
        <>
          {passwordUrl !== null && (
            <Button
              label="Open in browser"
              icon={ExternalLink}
              onPress={() => openUrl.mutate(passwordUrl)}
            />
          )}
          <Button label="Done" variant="neutral" onPress={onClose} />
        </>
      }
    >
      {openUrl.isError && <ErrorBanner error={openUrl.error} />}
    </BottomSheet>
  );
}
