import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleStop from 'lucide-react-native/icons/circle-stop';

import type { RunKind, RunSource } from '../../core/archive/runs/run';
import { getErrorText } from '../../core/errors/archive-error';
import { formatBytes, formatCount } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Spinner } from '../../ui/spinner';
import { describeSourceCounts } from './run-outcome';

const STATE_ICONS = {
  pending: { icon: CircleDashed, color: 'outline' },
  completed: { icon: CircleCheck, color: 'accent' },
  stopped: { icon: CircleStop, color: 'outline' },
  failed: { icon: CircleAlert, color: 'danger' },
  excluded: { icon: CircleMinus, color: 'outline' },
} as const;

const STATE_LABELS = {
  pending: 'waiting',
  running: 'in progress',
  completed: 'done',
  stopped: 'stopped',
  failed: 'failed',
  excluded: 'not selected',
};

interface SourceRowProps {
  name: string;
  source: RunSource;
}

export function SourceProgressRow({ name, source }: SourceRowProps) {
  const { state, errorCode } = source;
  const formatAmount = source.unit === 'bytes' ? formatBytes : formatCount;
  const total = formatAmount(source.totalAmount);
  const value = state === 'running' ? `${formatAmount(source.completedAmount)} of ${total}` : total;
  const hasAmount = source.totalAmount > 0;
  // "183 KB of 10.3 MB" would leave a file's name no room.
  const isValueBelow = hasAmount && source.unit === 'bytes';
  const errorTitle = state === 'failed' && errorCode ? getErrorText(errorCode).title : undefined;
  return (
    <ListRow
      role="group"
      aria-label={`${name}, ${STATE_LABELS[state]}${hasAmount ? `, ${value}` : ''}`}
      title={name}
      subtitle={errorTitle ?? (isValueBelow ? value : undefined)}
      value={hasAmount && !isValueBelow ? value : undefined}
      numberOfLines={1}
      isEmphasized={state === 'running'}
      color={state === 'pending' ? 'textSecondary' : undefined}
      leading={state === 'running' ? <Spinner /> : <Icon {...STATE_ICONS[state]} />}
    />
  );
}

export function ExcludedSourceRow({ name, onPress }: { name: string; onPress?: () => void }) {
  return (
    <ListRow
      role={onPress ? 'button' : 'group'}
      aria-label={`${name}, ${STATE_LABELS.excluded}`}
      title={name}
      leading={<Icon {...STATE_ICONS.excluded} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

interface SourceResultRowProps extends SourceRowProps {
  kind: RunKind;
  /** False when the summary's heading already gives the source's error. */
  isErrorShown: boolean;
  onPress?: () => void;
}

export function SourceResultRow({
  name,
  source,
  kind,
  isErrorShown,
  onPress,
}: SourceResultRowProps) {
  const error = isErrorShown && source.errorCode ? getErrorText(source.errorCode) : null;
  const counts = describeSourceCounts(kind, source);
  // A source stays `running` in the report of an interrupted run.
  const { icon, color } = STATE_ICONS[source.state === 'running' ? 'stopped' : source.state];
  const hasWarning =
    source.state === 'completed' && (error !== null || source.counts.failedCount > 0);
  return (
    <ListRow
      title={name}
      subtitle={error ? `${counts}\n${error.title}. ${error.explanation}` : counts}
      leading={
        hasWarning ? (
          <Icon icon={CircleAlert} color="warning" />
        ) : (
          <Icon icon={icon} color={color} />
        )
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
