import { StyleSheet, View } from 'react-native';

import { InlineButton } from '../../ui/button';
import { Group } from '../../ui/group';
import type { IconComponent } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING, type Tone } from '../../ui/tokens';

interface FileCardProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** Adds a Change button. */
  onChange?: () => void;
}

export function FileCard({ icon, tone, title, subtitle, onChange }: FileCardProps) {
  const { isLargeText, isNarrow } = useTheme();
  const hasIcon = !isLargeText && !(isNarrow && onChange);
  return (
    <Group>
      <View style={[styles.card, isLargeText && styles.stacked]}>
        {hasIcon && <IconTile icon={icon} tone={tone} />}
        <View accessible style={isLargeText ? styles.stackedTexts : styles.texts}>
          <Text variant="headline" numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
        {onChange && <InlineButton label="Change" onPress={onChange} />}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flex: 1 },
  stackedTexts: { alignSelf: 'stretch' },
});
