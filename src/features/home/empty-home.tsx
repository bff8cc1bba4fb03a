import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/button';
import { StatusHeading } from '../../ui/empty-state';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Footnote } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { LabelledUsageBar } from '../../ui/usage-bar';
import { ActiveRunButton } from '../runs/active-run-button';
import { useActiveRunId, useArchive } from '../session/archive-context';
import { EmptyIllustration } from './empty-illustration';
import type { MainAction } from './use-main-action';

/** Below this window height, the illustration shrinks so that the buttons stay in view. */
const MIN_TALL_WINDOW_HEIGHT = 740;

interface EmptyHomeProps {
  mainAction: MainAction;
  banner: ReactNode;
}

export function EmptyHome({ mainAction, banner }: EmptyHomeProps) {
  const { messageLimit } = useArchive().settings;
  const activeRunId = useActiveRunId();
  const { isLargeText } = useTheme();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <ScreenScroll isFilling>
      <LabelledUsageBar label="Messages archived" messageCount={0} messageLimit={messageLimit} />
      {banner}
      <View style={styles.content}>
        {!isLargeText && <EmptyIllustration width={isTall ? 240 : 120} />}
        <StatusHeading
          title="No mail archived yet"
          explanation="Keep your own copy of your mail, safe from deleted messages and lost accounts."
        />
        <View style={styles.actions}>
          {activeRunId === null ? (
            <>
              <Button {...mainAction} />
              <Button
                label="Import mbox"
                icon={FileInput}
                variant="tonal"
                onPress={() => router.push('/import')}
              />
              <Button
                label="Restore a backup"
                variant="text"
                isCompact
                onPress={() => router.push('/restore-backup')}
              />
            </>
          ) : (
            <ActiveRunButton runId={activeRunId} />
          )}
        </View>
      </View>
      <Footnote icon={Lock} isCentered>
        Your archive stays on this phone
      </Footnote>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.xs },
});
