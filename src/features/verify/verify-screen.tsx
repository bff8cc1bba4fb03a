import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import DatabaseSearch from 'lucide-react-native/icons/database-search';
import MailCheck from 'lucide-react-native/icons/mail-check';

import type { Run } from '../../core/archive/runs/run';
import { startVerify } from '../../core/archive/verify/start-verify';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ScreenHeading } from '../../ui/empty-state';
import { capitalizeText } from '../../ui/format';
import { formatRecentTime } from '../../ui/format-date';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/screen';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Section } from '../../ui/section';
import { TONES } from '../../ui/tokens';
import { OUTCOME_ICONS } from '../runs/outcome-icons';
import { getOutcomeStatus, summarizeRun } from '../runs/run-outcome';
import { showRun, useStartRun } from '../runs/start-run';
import { useArchive } from '../session/archive-context';
import { useLastVerification } from './queries';

const STEPS = [
  {
    icon: MailCheck,
    title: 'Reads all your mail back',
    subtitle: 'Each message and image must match what was saved.',
  },
  {
    icon: DatabaseSearch,
    title: 'Checks the database and search',
    subtitle: 'A faulty index is rebuilt.',
  },
  {
    icon: CloudDownload,
    title: 'Repairs what it can',
    subtitle: 'Damaged mail is fetched again if a server still has it.',
  },
];

export function VerifyScreen() {
  const start = useStartRun();
  const lastRun = useLastVerification().data;
  const footer =
    lastRun?.state === 'running' ? (
      <Button label="Show progress" onPress={() => showRun(lastRun.id)} />
    ) : (
      <>
        {start.isError && <ErrorBanner error={start.error} />}
        <Button
          label="Verify now"
          isBusy={start.isPending}
          onPress={() => start.mutate({ startRun: startVerify, isRetryable: true })}
        />
      </>
    );
  return (
    <StackScreen title="Verify archive" backLabel="Settings" footer={footer}>
      <ScreenScroll>
        <ScreenHeading
          icon={BadgeCheck}
          title="Check every message"
          explanation="It works offline and deletes no mail."
        />
        {lastRun && lastRun.state !== 'running' && <LastRunSection run={lastRun} />}
        <Section title="What it does">
          <Group>
            {STEPS.map((step) => (
              <ListRow key={step.title} {...step} />
            ))}
          </Group>
        </Section>
      </ScreenScroll>
    </StackScreen>
  );
}

function LastRunSection({ run }: { run: Run }) {
  const { clock } = useArchive().ports;
  const { icon, tone } = OUTCOME_ICONS[getOutcomeStatus(run)];
  return (
    <Section title="Last check">
      <Group>
        <ListRow
          hasChevron
          leading={<Icon icon={icon} color={TONES[tone].foreground} />}
          title={summarizeRun(run)}
          subtitle={capitalizeText(formatRecentTime(run.startedAt, clock.getTime()))}
          onPress={() => showRun(run.id)}
        />
      </Group>
    </Section>
  );
}
