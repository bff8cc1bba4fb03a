import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { SwitchRow } from '../../ui/choice-rows';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useArchive } from '../session/archive-context';
import { useSession } from '../session/session-context';
import { AutoLockRow } from './auto-lock-row';
import { BiometricRow } from './biometric-row';
import { PasswordSheet } from './password-sheet';

export function SecuritySection() {
  const { isEncrypted } = useArchive().files;
  const { session, convertArchive } = useSession();
  const [isDecryptOpen, setIsDecryptOpen] = useState(false);

  return (
    <Section
      title="Security"
      footnote={
        isEncrypted
          ? 'A lost password means a lost archive.'
          : 'Without encryption, anyone who can unlock this phone can read your archive.'
      }
    >
      <Group>
        <SwitchRow
          icon={Lock}
          title="Encrypt archive"
          isChecked={isEncrypted}
          onChange={() => (isEncrypted ? setIsDecryptOpen(true) : router.navigate('/encrypt'))}
        />
        {isEncrypted && (
          <>
            <ListRow
              hasChevron
              icon={KeyRound}
              title="Change password"
              onPress={() => router.push('/change-password')}
            />
            <BiometricRow />
            <AutoLockRow />
            <ListRow
              icon={ShieldCheck}
              title="Lock now"
              color="accent"
              onPress={() => void session.lock('user')}
            />
          </>
        )}
      </Group>
      <PasswordSheet
        isOpen={isDecryptOpen}
        onClose={() => setIsDecryptOpen(false)}
        icon={LockOpen}
        tone="warning"
        title="Turn off encryption?"
        explanation="Anyone who can unlock this phone will be able to read your archive."
        confirmLabel="Turn off"
        onConfirm={(password) => convertArchive('decrypt', password)}
      />
    </Section>
  );
}
