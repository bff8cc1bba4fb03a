import { StatusBar } from 'expo-status-bar';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { LockReason } from '../../core/vault/session';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { PanelThemeProvider, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { EraseSheet } from '../session/erase-sheet';
import { UnlockForm } from './unlock-form';

const MARK_SIZE = 80;
/** Keeps the error text and the Unlock button above the keyboard. */
const KEYBOARD_OFFSET = 120;
const TALL_WINDOW_HEIGHT = 760;

export function UnlockScreen({ lockReason }: { lockReason: LockReason }) {
  const { colors, isLargeText } = useTheme();
  const hasExtraHeight = useWindowDimensions().height >= TALL_WINDOW_HEIGHT && !isLargeText;
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.panel }]}>
      <StatusBar style="light" />
      <PanelThemeProvider>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.heading, hasExtraHeight && styles.loweredHeading]}>
            {!isLargeText && (
              <View style={[styles.mark, { backgroundColor: colors.panelAccent }]}>
                <Icon icon={Archive} size={42} color="panel" />
              </View>
            )}
            <Text role="heading" variant="largeTitle" align="center">
              Email Archive
            </Text>
            <Text variant="subhead" color="textSecondary" align="center">
              Enter your password to open your archive.
            </Text>
          </View>
          <UnlockForm lockReason={lockReason} />
          <View style={styles.footer}>
            <Text variant="footnote" color="textSecondary" align="center">
              Your password can’t be reset or recovered.{'\n'}A lost password means a lost archive.
            </Text>
            <Button
              isCompact
              label="Forgot your password?"
              variant="text"
              onPress={() => setIsEraseOpen(true)}
            />
          </View>
        </KeyboardAwareScrollView>
      </PanelThemeProvider>
      <EraseSheet
        isOpen={isEraseOpen}
        onClose={() => setIsEraseOpen(false)}
        title="Erase and start over?"
        explanation="Without the password, nobody can open this archive. You can erase it, then restore a backup or archive your accounts again. Mail that exists only here will be gone for good."
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: SPACING.xxxl,
    paddingHorizontal: SPACING.xxxl,
    paddingTop: SPACING.lg,
  },
  heading: { alignItems: 'center', gap: SPACING.xs },
  loweredHeading: { marginTop: 54 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.panel,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
});
