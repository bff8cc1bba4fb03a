import { ZERO_COUNTS } from '../../core/archive/runs/run';
import { describeOutcome, describeSourceCounts, summarizeRun } from './run-outcome';
import { computeProgress, describeStep, describeTimeLeft, getPollDelay } from './run-progress';

function createSource({ counts = {}, ...fields } = {}) {
  return {
    name: 'Inbox',
    state: 'completed',
    errorCode: null,
    unit: 'messages',
    totalAmount: 0,
    completedAmount: 0,
    counts: { ...ZERO_COUNTS, ...counts },
    ...fields,
  };
}

function createRun(sources, fields = {}) {
  const times = { startedAt: 0, endedAt: 420_000 };
  return { kind: 'sync', state: 'completed', errorCode: null, ...times, sources, ...fields };
}

describe('describeStep', () => {
  it('says "Connecting…" until a mailbox is being scanned', () => {
    expect(describeStep(createRun([createSource()], { phase: 'connecting' }))).toBe('Connecting…');
  });

  it('says that it looks for new mail during the scan', () => {
    const run = createRun([createSource({ state: 'running' })], { phase: 'connecting' });

    expect(describeStep(run)).toBe('Looking for new mail…');
  });
});

describe('describeOutcome', () => {
  it('says that an import stopped before the end of the file at the limit', () => {
    const run = createRun([createSource({ counts: { addedCount: 5 } })], {
      kind: 'import',
      state: 'limitReached',
      errorCode: 'limitReached',
    });

    expect(describeOutcome(run)).toEqual({
      title: 'Archive limit of 10,000 messages reached',
      explanation: '5 were added. The rest of the file was not imported.',
    });
  });

  it('says how many messages a sync removed from the server and how many it kept', () => {
    const run = createRun([createSource({ counts: { removedCount: 9, retainedCount: 1 } })]);

    expect(describeOutcome(run).explanation).toBe(
      'Finished in 7 minutes.\n9 were removed from the server, and 1 kept there.',
    );
  });

  it('points to the warning of a mailbox that completed', () => {
    const run = createRun([createSource({ accountId: 'a', errorCode: 'mailboxTruncated' })]);

    expect(describeOutcome(run).explanation).toContain('1 mailbox has a warning. See below.');
  });

  it('does not say "No new messages" when a mailbox failed', () => {
    const run = createRun([createSource({ state: 'failed', errorCode: 'mailboxUnavailable' })]);

    expect(describeOutcome(run).title).toBe('0 messages added');
  });
});

describe('summarizeRun', () => {
  it('counts damaged messages even when their repair failed too', () => {
    const sources = [
      createSource({ counts: { succeededCount: 238, failedCount: 2 } }),
      createSource({ state: 'failed', errorCode: 'offline' }),
    ];

    expect(summarizeRun(createRun(sources, { kind: 'verify' }))).toBe(
      '238 verified · 2 failed · No connection',
    );
  });

  it('names the error of a failed source in a run that completed', () => {
    const run = createRun([
      createSource({ counts: { addedCount: 3 } }),
      createSource({ state: 'failed', errorCode: 'authenticationFailed' }),
    ]);

    expect(summarizeRun(run)).toBe('3 added · Authentication failed');
  });
});

describe('describeSourceCounts', () => {
  it('accounts for every message', () => {
    const source = createSource({
      state: 'stopped',
      totalAmount: 15,
      completedAmount: 10,
      counts: {
        addedCount: 4,
        duplicateCount: 1,
        outOfRangeCount: 3,
        failedCount: 2,
        overLimitCount: 5,
      },
    });

    expect(describeSourceCounts('sync', source)).toBe(
      '4 added · 1 duplicate · 3 outside the date range · 5 over the limit · 2 failed',
    );
  });
});

describe('computeProgress', () => {
  it('takes the ratio of a file from bytes and its count from messages', () => {
    const source = createSource({
      unit: 'bytes',
      totalAmount: 1000,
      completedAmount: 250,
      counts: { addedCount: 7 },
    });

    expect(computeProgress(createRun([source]))).toEqual({
      ratio: 0.25,
      completedCount: 7,
      totalCount: null,
    });
  });
});

describe('describeTimeLeft', () => {
  it.each([
    [0.5, 1000, null],
    [0, 10_000, null],
    [0.5, 10_000, 'Less than a minute left'],
    [0.25, 60_000, 'About 3 minutes left'],
  ])('at ratio %d after %d ms returns %s', (ratio, elapsedMs, expected) => {
    expect(describeTimeLeft(ratio, elapsedMs)).toBe(expected);
  });
});

it.each([
  [10, 250],
  [300, 1200],
  [60_000, 2000],
])('after a render of %i ms, polls the run again in %i ms', (renderDurationMs, expectedDelayMs) => {
  expect(getPollDelay(renderDurationMs)).toBe(expectedDelayMs);
});
