import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ScreenHeading } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const STEPS = [
  {
    icon: ShieldCheck,
    title: 'The file is checked first',
    subtitle: 'Nothing changes until all of it has passed.',
  },
  {
    icon: CopyCheck,
    title: 'Mail on this phone is kept',
    subtitle: 'The backup is added to it, without duplicates.',
  },
  {
    icon: KeyRound,
    title: 'You sign in again',
    subtitle: 'A backup never holds account passwords.',
  },
];

export function RestoreIntroduction() {
  return (
    <>
      <ScreenHeading
        icon={ArchiveRestore}
        title="Bring your archive back"
        explanation="Choose the .emailarchive file that you saved with Back up, on this phone or another."
      />
      <Section title="What happens">
        <Group>
          {STEPS.map((step) => (
            <ListRow key={step.title} {...step} />
          ))}
        </Group>
      </Section>
    </>
  );
}
