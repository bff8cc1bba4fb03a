import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Icon } from '../icon';
import { goBack } from '../navigation';
import { Text } from '../text';
import { IS_ANDROID, MIN_TARGET_SIZE, SPACING } from '../tokens';
import { Touchable } from '../touchable';
import { HeaderButton, HeaderButtons, type HeaderAction } from './header-button';

export interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** The text beside the back chevron on iOS: the previous screen's name. */
  backLabel?: string;
  /** Replaces the back button. Null leaves the position empty. */
  leadingAction?: HeaderAction | null;
  actions?: HeaderAction[];
}

export function StackHeader(props: StackHeaderProps) {
  return IS_ANDROID ? <AppBar {...props} /> : <NavigationBar {...props} />;
}

function AppBar({
  title,
  subtitle,
  leadingAction = { label: 'Back', icon: ArrowLeft, onPress: goBack },
  actions = [],
}: StackHeaderProps) {
  return (
    <View style={styles.appBar}>
      {leadingAction && <HeaderButton action={leadingAction} />}
      <View style={styles.appBarTitle}>
        {title !== undefined && (
          <Text role="heading" variant="title" weight="semibold" maxScale={1} numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" maxScale={1} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <HeaderButtons actions={actions} />
    </View>
  );
}

function NavigationBar({
  title,
  subtitle,
  backLabel,
  leadingAction,
  actions = [],
}: StackHeaderProps) {
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [trailingWidth, setTrailingWidth] = useState(0);
  // The spacers centre the title on the screen, and shrink when the title needs their width.
  const imbalance = leadingWidth - trailingWidth;
  return (
    <View style={styles.navigationBar}>
      <View onLayout={(event) => setLeadingWidth(getWidth(event))}>
        {leadingAction === undefined && <BackButton label={backLabel} />}
        {leadingAction && <HeaderButton action={leadingAction} />}
      </View>
      <View style={[styles.spacer, { maxWidth: Math.max(0, -imbalance) }]} />
      <View style={styles.navigationBarTitle}>
        {title !== undefined && (
          <Text role="heading" variant="headline" align="center" maxScale={1} numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxScale={1}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.spacer, { maxWidth: Math.max(0, imbalance) }]} />
      <View onLayout={(event) => setTrailingWidth(getWidth(event))} style={styles.trailing}>
        <HeaderButtons actions={actions} />
      </View>
    </View>
  );
}

function BackButton({ label }: { label?: string }) {
  return (
    <Touchable
      aria-label={label === undefined ? 'Back' : `Back to ${label}`}
      onPress={goBack}
      style={styles.backButton}
    >
      <Icon icon={ChevronLeft} size={26} strokeWidth={2} />
      <Text color="accent" maxScale={1} numberOfLines={1} style={styles.backLabel}>
        {label ?? 'Back'}
      </Text>
    </Touchable>
  );
}

function getWidth(event: LayoutChangeEvent): number {
  return event.nativeEvent.layout.width;
}

const styles = StyleSheet.create({
  appBar: { height: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  appBarTitle: { flex: 1, paddingHorizontal: SPACING.md },
  navigationBar: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  navigationBarTitle: { flexGrow: 1, flexShrink: 1 },
  // Keeps the screen margin after a long title.
  trailing: { minWidth: SPACING.md },
  spacer: { flexGrow: 1000 },
  backButton: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  backLabel: { maxWidth: 88 },
});
