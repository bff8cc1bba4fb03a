import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../core/errors/archive-error';
import type { Account } from '../../core/storage/accounts';
import { capitalizeText, formatCount } from '../../ui/format';
import { formatRecentTime, formatShortDate } from '../../ui/format-date';
import { InlineIcon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, type TextColorName } from '../../ui/tokens';
import { useArchive } from '../session/archive-context';
import { getErrorTone } from './account-errors';

/** The result of the last run, and whether the account deletes from its server. */
export function AccountStatus({ account }: { account: Account }) {
  return (
    <>
      <RunStatus account={account} />
      {account.deleteAfterArchive && (
        <StatusLine icon={Trash} color="textSecondary">
          Deletes from server after archiving
        </StatusLine>
      )}
    </>
  );
}

function RunStatus({ account }: { account: Account }) {
  const currentTime = useArchive().ports.clock.getTime();
  const { status, lastRunAt, lastErrorCode, lastAddedCount } = account;
  if (status === 'running') {
    return <StatusLine icon={RefreshCw}>Archiving…</StatusLine>;
  }
  if (lastErrorCode !== null) {
    const color = getErrorTone(lastErrorCode);
    return (
      <StatusLine icon={color === 'warning' ? TriangleAlert : CircleAlert} color={color}>
        <Text variant="footnote" weight="semibold" color={color}>
          {getErrorText(lastErrorCode).title}
        </Text>
        {lastRunAt !== null && ` · ${formatShortDate(lastRunAt, currentTime)}`}
      </StatusLine>
    );
  }
  if (lastRunAt === null) {
    return (
      <StatusLine icon={CircleDashed} color="textSecondary">
        Not archived yet
      </StatusLine>
    );
  }
  const time = capitalizeText(formatRecentTime(lastRunAt, currentTime));
  return status === 'ok' ? (
    <StatusLine icon={CircleCheck}>
      {time} · {lastAddedCount > 0 ? `${formatCount(lastAddedCount)} added` : 'Nothing new'}
    </StatusLine>
  ) : (
    <StatusLine icon={CircleStop} color="textSecondary">
      {time} · Didn’t finish
    </StatusLine>
  );
}

interface StatusLineProps extends PropsWithChildren {
  icon: IconComponent;
  color?: TextColorName;
}

function StatusLine({ icon, color, children }: StatusLineProps) {
  return (
    <View style={styles.line}>
      <InlineIcon icon={icon} size={15} color={color} />
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.sm },
  text: { flex: 1 },
});
