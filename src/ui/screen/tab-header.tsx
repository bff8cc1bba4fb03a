import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Text } from '../text';
import { DURATION_MS, IS_ANDROID, SPACING } from '../tokens';
import { HeaderButtons, type HeaderAction } from './header-button';

interface TabHeaderProps {
  title: string;
  actions: HeaderAction[];
  isScrolled: boolean;
}

/** On iOS the large title collapses to a centred one while the content is scrolled. */
export function TabHeader({ title, actions, isScrolled }: TabHeaderProps) {
  const isCollapsed = isScrolled && !IS_ANDROID;
  return (
    <View style={styles.header}>
      {isCollapsed && (
        <View aria-hidden style={styles.collapsedTitle}>
          <Text variant="headline" maxScale={1}>
            {title}
          </Text>
        </View>
      )}
      <Animated.View
        style={{
          flex: 1,
          opacity: isCollapsed ? 0 : 1,
          transitionProperty: 'opacity',
          transitionDuration: DURATION_MS.fade,
        }}
      >
        <Text
          role="heading"
          variant={IS_ANDROID ? 'title' : 'largeTitle'}
          maxScale={1}
          numberOfLines={1}
        >
          {title}
        </Text>
      </Animated.View>
      <HeaderButtons actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: IS_ANDROID ? 64 : 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  collapsedTitle: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
