import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-keyhole-open';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';

import { getErrorCode } from '../../core/errors/archive-error';
import type { ConversionResult, ConversionStep } from '../../core/vault/convert-store';
import { useServices } from '../../services/services';
import { useAnnouncement } from '../../ui/announce';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatPercent, formatPlural } from '../../ui/format';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Figure, Panel } from '../../ui/panel';
import { ProgressBar } from '../../ui/progress-bar';
import { StackScreen } from '../../ui/screen/screen';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { Footnote } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import type { ConversionKind } from './session-context';
import type { Conversion } from './use-conversion';

const KIND_TEXTS = {
  encrypt: {
    activity: 'Encrypting',
    icon: Lock,
    successTitle: 'Your archive is encrypted',
    successExplanation: 'Everything in it now needs your password. Keep it somewhere safe.',
    failureTitle: 'Encryption wasn’t turned on',
  },
  decrypt: {
    activity: 'Turning off encryption',
    icon: LockOpen,
    successTitle: 'Encryption is off',
    successExplanation: 'Your archive now opens without a password.',
    failureTitle: 'Encryption is still on',
  },
};

const STEP_TEXTS: Record<ConversionStep, string> = {
  copyingFiles: 'Copying messages',
  savingFiles: 'Saving messages',
  verifyingFiles: 'Checking every message',
  copyingDatabase: 'Copying mailboxes and search',
  verifyingDatabase: 'Finishing',
};

const STEPS = Object.keys(STEP_TEXTS) as ConversionStep[];

interface ConversionScreenProps {
  conversion: Conversion;
  onDone: () => void;
}

export function ConversionScreen({ conversion, onDone }: ConversionScreenProps) {
  const { kind, outcome } = conversion;
  if (outcome === null) return <ProgressScreen {...conversion} />;
  return (
    <StackScreen leadingAction={null} footer={<Button label="Done" onPress={onDone} />}>
      {'result' in outcome ? (
        <Success kind={kind} result={outcome.result} />
      ) : (
        <Failure kind={kind} error={outcome.error} />
      )}
    </StackScreen>
  );
}

function ProgressScreen({ kind, progress: { step, fraction }, cancel }: Conversion) {
  const { device } = useServices();
  const [isCancelling, setIsCancelling] = useState(false);
  const { activity } = KIND_TEXTS[kind];
  const percent = formatPercent(fraction);
  useAnnouncement(`${activity}, ${formatPercent(Math.floor(fraction * 10) / 10)}`);
  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);

  function cancelConversion() {
    setIsCancelling(true);
    cancel();
  }

  return (
    <StackScreen
      title={activity}
      leadingAction={null}
      footer={
        <Button label="Cancel" variant="neutral" isBusy={isCancelling} onPress={cancelConversion} />
      }
    >
      <ScreenScroll>
        <Panel>
          <Text variant="subhead" color="textSecondary">
            Step {STEPS.indexOf(step) + 1} of {STEPS.length}
          </Text>
          <Figure value={percent} caption="done" />
          <ProgressBar
            label={`${percent} done`}
            segments={[{ value: fraction * 100 }]}
            total={100}
          />
        </Panel>
        <StepList currentStep={step} />
        <Footnote isCentered>
          Keep Email Archive open until this finishes. Your archive stays as it is until the new
          copy has been checked, so you can cancel at any time.
        </Footnote>
      </ScreenScroll>
    </StackScreen>
  );
}

function StepList({ currentStep }: { currentStep: ConversionStep }) {
  return (
    <Group>
      {STEPS.map((step, index) => {
        const isDone = index < STEPS.indexOf(currentStep);
        const icon = isDone ? (
          <Icon icon={CircleCheck} />
        ) : (
          <Icon icon={CircleDashed} color="outline" />
        );
        const isCurrent = step === currentStep;
        return (
          <ListRow
            key={step}
            title={STEP_TEXTS[step]}
            leading={isCurrent ? <Spinner /> : icon}
            isEmphasized={isCurrent}
            color={isDone || isCurrent ? undefined : 'textSecondary'}
          />
        );
      })}
    </Group>
  );
}

function Success({ kind, result }: { kind: ConversionKind; result: ConversionResult }) {
  const { icon, successTitle, successExplanation } = KIND_TEXTS[kind];
  useAnnouncement(successTitle);
  return (
    <EmptyState icon={icon} title={successTitle} explanation={successExplanation}>
      {result.damagedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatPlural(result.damagedCount, 'message was', 'messages were')} already damaged`}
          explanation="What was left is kept. Verify archive in Settings can try to repair the damage."
        />
      )}
    </EmptyState>
  );
}

function Failure({ kind, error }: { kind: ConversionKind; error: unknown }) {
  const { failureTitle } = KIND_TEXTS[kind];
  const isCancelled = getErrorCode(error) === 'cancelled';
  useAnnouncement(failureTitle);
  return (
    <EmptyState
      icon={isCancelled ? X : CircleAlert}
      tone={isCancelled ? 'neutral' : 'danger'}
      title={failureTitle}
      explanation={`${isCancelled ? 'You cancelled. ' : ''}Your archive is unchanged.`}
    >
      {!isCancelled && <ErrorBanner error={error} />}
    </EmptyState>
  );
}
