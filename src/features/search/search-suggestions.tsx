import { router } from 'expo-router';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Type from 'lucide-react-native/icons/type';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';

import { ErrorBanner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Section } from '../../ui/section';
import { useRecentSearches, useRecentSearchRemoval } from './queries';

const OPERATOR_HINTS = [
  { icon: UserRound, operator: 'from:', example: 'amara', meaning: 'Sender' },
  { icon: Send, operator: 'to:', example: 'elias', meaning: 'Recipient' },
  { icon: Type, operator: 'subject:', example: 'lease', meaning: 'Subject' },
  { icon: Paperclip, operator: 'filename:', example: 'pdf', meaning: 'Attachment' },
  { icon: CalendarArrowDown, operator: 'before:', example: '2020', meaning: 'Older than' },
  { icon: CalendarArrowUp, operator: 'after:', example: '2019/6/30', meaning: 'Newer than' },
  { icon: HardDrive, operator: 'larger:', example: '5M', meaning: 'Size' },
];

interface SearchSuggestionsProps {
  onSelectRecent: (query: string) => void;
  /** Receives the start of a query, which the user completes. */
  onSelectOperator: (text: string) => void;
}

export function SearchSuggestions({ onSelectRecent, onSelectOperator }: SearchSuggestionsProps) {
  const recentQueries = useRecentSearches().data ?? [];
  const removal = useRecentSearchRemoval();
  return (
    <ScreenScroll keyboardDismissMode="on-drag" automaticallyAdjustKeyboardInsets>
      {removal.isError && <ErrorBanner error={removal.error} />}
      {recentQueries.length > 0 && (
        <Section
          title="Recent searches"
          action={{ label: 'Clear', onPress: () => removal.mutate(null) }}
        >
          <Group variant="plain">
            {recentQueries.map((query) => (
              <ListRow
                key={query}
                icon={History}
                title={query}
                numberOfLines={1}
                onPress={() => onSelectRecent(query)}
                accessory={
                  <IconButton
                    label={`Remove ${query} from recent searches`}
                    icon={X}
                    size={18}
                    color="textSecondary"
                    onPress={() => removal.mutate(query)}
                  />
                }
              />
            ))}
          </Group>
        </Section>
      )}
      <Section
        title="Narrow a search"
        footnote="Put quotes around an exact phrase, and a minus sign before a word to leave it out."
      >
        <Group variant="plain">
          {OPERATOR_HINTS.map(({ icon, operator, example, meaning }) => (
            <ListRow
              key={operator}
              icon={icon}
              title={operator + example}
              value={meaning}
              onPress={() => onSelectOperator(operator)}
            />
          ))}
        </Group>
      </Section>
    </ScreenScroll>
  );
}

export function NothingToSearch() {
  return (
    <EmptyState
      icon={Search}
      title="Nothing to search yet"
      explanation="Once you archive or import mail, you can search every word of it, even offline."
    >
      <Button label="Go to Archive" variant="tonal" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
