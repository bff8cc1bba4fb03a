import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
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
  { example: 'from:amara', meaning: 'Sender', text: 'from:' },
  { example: 'to:elias', meaning: 'Recipient', text: 'to:' },
  { example: 'subject:lease', meaning: 'In the subject', text: 'subject:' },
  { example: 'filename:pdf', meaning: 'Attachment name', text: 'filename:' },
  { example: 'before:2020', meaning: 'Or after:2019/6/30', text: 'before:' },
  { example: 'larger:5M', meaning: 'Size', text: 'larger:' },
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
          {OPERATOR_HINTS.map(({ example, meaning, text }) => (
            <ListRow
              key={text}
              icon={Search}
              title={example}
              value={meaning}
              onPress={() => onSelectOperator(text)}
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
