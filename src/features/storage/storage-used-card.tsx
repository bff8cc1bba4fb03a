import { ErrorBanner } from '../../ui/banner';
import { formatBytes } from '../../ui/format';
import { GroupContent } from '../../ui/group';
import { Figure } from '../../ui/panel';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useStorageUsage } from './queries';
import { StorageBar } from './storage-bar';

/** A padded cell of a Group. */
export function StorageUsedCard() {
  const { data: usage, isError, error, refetch } = useStorageUsage();
  if (isError) {
    return (
      <GroupContent>
        <ErrorBanner error={error} action={{ label: 'Retry', onPress: () => void refetch() }} />
      </GroupContent>
    );
  }
  return (
    <GroupContent>
      <SplitRow>
        <Figure
          variant="title"
          value={usage ? formatBytes(usage.totalBytes) : '…'}
          caption="used on this phone"
        />
        {usage && (
          <Text variant="footnote" color="textSecondary" isTabular>
            {formatBytes(usage.freeBytes)} free
          </Text>
        )}
      </SplitRow>
      <StorageBar usage={usage} />
    </GroupContent>
  );
}
