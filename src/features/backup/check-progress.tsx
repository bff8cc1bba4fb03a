import { formatPercent } from '../../ui/format';
import { Group, GroupContent } from '../../ui/group';
import { ProgressBar } from '../../ui/progress-bar';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';

export function CheckProgress({ percentage }: { percentage: number }) {
  const label = 'Checking the backup…';
  return (
    <Group>
      <GroupContent>
        <SplitRow>
          <Text variant="subhead">{label}</Text>
          <Text variant="subhead" color="textSecondary" isTabular>
            {formatPercent(percentage / 100)}
          </Text>
        </SplitRow>
        <ProgressBar label={label} segments={[{ value: percentage }]} total={100} />
      </GroupContent>
    </Group>
  );
}
