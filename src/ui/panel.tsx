import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { PanelThemeProvider } from './theme';
import { ON_PANEL_COLORS, RADIUS, SPACING } from './tokens';

/** Components inside take the panel's colours by their usual names. */
export function Panel({ children }: PropsWithChildren) {
  return (
    <PanelThemeProvider>
      <View style={styles.panel}>{children}</View>
    </PanelThemeProvider>
  );
}

interface FigureProps {
  value: string;
  caption: string;
  variant?: 'display' | 'largeTitle' | 'title';
}

/** A large number followed by its caption, such as "1.9 GB can be freed". */
export function Figure({ value, caption, variant = 'display' }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Text variant={variant} isTabular>
        {value}
      </Text>
      <Text variant="subhead" color="textSecondary" isTabular>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.panel,
    backgroundColor: ON_PANEL_COLORS.panel,
  },
  figure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
