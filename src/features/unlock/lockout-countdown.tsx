import { StyleSheet, View } from 'react-native';

import { LOCKOUT_SECONDS } from '../../core/vault/lockout';
import { useAnnouncement } from '../../ui/announce';
import { formatCountdown, formatPlural } from '../../ui/format';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

export function LockoutCountdown({ remainingSeconds }: { remainingSeconds: number }) {
  useAnnouncement(`Too many attempts. Try again in ${LOCKOUT_SECONDS} seconds.`);
  return (
    <View style={styles.countdown}>
      <Text variant="subhead" color="textSecondary" align="center">
        Too many attempts. Try again in
      </Text>
      <Text variant="display" align="center" isTabular>
        {formatCountdown(remainingSeconds * 1000)}
      </Text>
      <View style={styles.bar}>
        <ProgressBar
          size="secondary"
          label={`${formatPlural(remainingSeconds, 'second')} left`}
          segments={[{ value: remainingSeconds }]}
          total={LOCKOUT_SECONDS}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: SPACING.xs, marginTop: SPACING.xxxl },
  bar: { width: 160, alignSelf: 'center', marginTop: SPACING.sm },
});
