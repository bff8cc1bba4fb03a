import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function OpeningScreen({ text = 'Opening your archive…' }: { text?: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="subhead" color="textSecondary" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
