import type { FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '../../ui/tokens';
import type { MessageListItem } from './list-items';
import { MonthHeader } from './month-header';
import type { Period } from './periods';

export interface PinnedMonthHeaderHandle {
  /** Call it when `list` has scrolled or changed its layout. */
  updatePosition: (list: FlashListRef<MessageListItem>) => void;
}

interface PinnedMonthHeaderProps {
  months: Period[];
  onPress: () => void;
  ref: Ref<PinnedMonthHeaderHandle>;
}

/**
 * Covers the top of a scrolled list until the next month's header pushes it out. It holds its own
 * state, so that scrolling does not render the list.
 */
export function PinnedMonthHeader({ months, onPress, ref }: PinnedMonthHeaderProps) {
  const [monthIndex, setMonthIndex] = useState(-1);
  const [translateY, setTranslateY] = useState(0);

  useImperativeHandle(ref, () => ({
    updatePosition(list) {
      const offsetY = list.getAbsoluteLastScrollOffset();
      let pinnedIndex = -1;
      let pinnedHeight = 0;
      let overlap = 0;
      for (const [index, { startIndex }] of months.entries()) {
        const layout = list.getLayout(startIndex + index);
        if (layout === undefined) break;
        if (layout.y >= offsetY) {
          overlap = Math.max(0, offsetY + pinnedHeight - layout.y);
          break;
        }
        pinnedIndex = index;
        pinnedHeight = layout.height;
      }
      setMonthIndex(pinnedIndex);
      setTranslateY(-overlap);
    },
  }));

  const month = months[monthIndex];
  return (
    month && (
      <View style={[styles.pinned, { transform: [{ translateY }] }]}>
        <View style={CONTENT_COLUMN}>
          <MonthHeader month={month} onPress={onPress} />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({ pinned: { position: 'absolute', top: 0, left: 0, right: 0 } });
