import { useIsFocused } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { SearchOrder } from '../../core/search/search-messages';
import { useAnnouncement } from '../../ui/announce';
import { RadioRow } from '../../ui/choice-rows';
import { formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { InlineIcon } from '../../ui/icon';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const ORDERS: SearchOrder[] = ['newest', 'bestMatch'];
const ORDER_TEXTS = {
  newest: { title: 'Newest first', subtitle: 'By the date of each message' },
  bestMatch: { title: 'Best match', subtitle: 'Subjects and senders count most' },
};

interface ResultSummaryProps {
  matchCount: number;
  /** Null if the results can only be in date order. */
  order: SearchOrder | null;
  onOrderChange: (order: SearchOrder) => void;
}

export function ResultSummary({ matchCount, order, onOrderChange }: ResultSummaryProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const countText = formatPlural(matchCount, 'message');
  // The tab stays mounted, and a run changes the count while another screen is in front.
  useAnnouncement(useIsFocused() ? `${countText} found` : null);

  return (
    <View style={styles.summary}>
      <SplitRow>
        <Text variant="footnote" weight="medium" color="textSecondary" isTabular>
          {countText}
        </Text>
        {order !== null && (
          <Touchable
            aria-label={`Sort: ${ORDER_TEXTS[order].title}`}
            onPress={() => {
              Keyboard.dismiss();
              setIsChoosing(true);
            }}
            style={styles.button}
          >
            <Text variant="footnote" weight="semibold" color="accent">
              {ORDER_TEXTS[order].title}
            </Text>
            <InlineIcon icon={ChevronDown} size={14} strokeWidth={2.2} />
          </Touchable>
        )}
      </SplitRow>
      <BottomSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} title="Sort by">
        <Group variant="plain" role="radiogroup" aria-label="Sort by">
          {ORDERS.map((choice) => (
            <RadioRow
              key={choice}
              {...ORDER_TEXTS[choice]}
              isChecked={choice === order}
              onSelect={() => {
                setIsChoosing(false);
                onOrderChange(choice);
              }}
            />
          ))}
        </Group>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
