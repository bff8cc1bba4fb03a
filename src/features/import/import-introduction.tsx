import FileInput from 'lucide-react-native/icons/file-input';

import { ScreenHeading } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const SOURCES = [
  { title: 'Gmail', subtitle: 'Download your mail from Google Takeout.' },
  { title: 'Apple Mail', subtitle: 'Use Export Mailbox, then zip the folder.' },
  { title: 'Thunderbird', subtitle: 'Copy a mail file, such as Inbox, from your profile.' },
  { title: 'Outlook', subtitle: 'Download messages as .eml files.' },
];

export function ImportIntroduction({ hasHeading }: { hasHeading: boolean }) {
  return (
    <>
      {hasHeading && (
        <ScreenHeading
          icon={FileInput}
          title="Bring in your old mail"
          explanation="Choose mbox or .eml files, or a zip that holds them. Your files aren’t changed."
        />
      )}
      <Section title="Where to get your mail">
        <Group>
          {SOURCES.map((source) => (
            <ListRow key={source.title} {...source} />
          ))}
        </Group>
      </Section>
    </>
  );
}
