import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { SPACING, type Tone } from './tokens';

interface StatusHeadingProps {
  icon?: IconComponent;
  tone?: Tone;
  title: string;
  explanation: ReactNode;
}

/** A centred icon, title and explanation, at the top of a summary or a form. */
export function StatusHeading({ icon, tone, title, explanation }: StatusHeadingProps) {
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} shape="circle" />
        </View>
      )}
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      <Text variant="subhead" color="textSecondary" align="center" style={styles.text}>
        {explanation}
      </Text>
    </View>
  );
}

/** Fills the free space of a screen. `children` are the next actions. */
export function EmptyState({ children, ...heading }: PropsWithChildren<StatusHeadingProps>) {
  return (
    <ScrollView contentContainerStyle={styles.emptyState} keyboardShouldPersistTaps="handled">
      <StatusHeading {...heading} />
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  icon: { marginBottom: SPACING.sm },
  text: { width: '100%', maxWidth: 340 },
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  actions: { alignSelf: 'center', minWidth: 132, maxWidth: '100%', gap: SPACING.sm },
});
