const COMMAND_NAMES = [
  'EXAMINE',
  'SELECT',
  'SELECT',
  'UID FETCH',
  'UID FETCH',
  'UID SEARCH',
  'UID SEARCH',
  'UID STORE',
  'UID MOVE',
  'UID EXPUNGE',
  'EXPUNGE',
];

/** Chooses the command at which a fault happens. */
function pickTrigger(random) {
  const command = random.pickItem(COMMAND_NAMES);
  const isFrequent = !/STORE|MOVE|EXPUNGE/.test(command);
  return { command, skipCount: random.nextInteger(0, isFrequent ? 6 : 1) };
}

function addServerFault({ random, account }, hook, timing = random.pickItem(['before', 'after'])) {
  account.server.addFault({ ...pickTrigger(random), [timing]: hook });
}

function addWriteFault({ random, writeFaults }, type) {
  writeFaults.set(random.nextInteger(0, 6), type);
}

const FAULTS = [
  function dropConnection(simulation) {
    addServerFault(simulation, { type: 'drop', afterBytes: simulation.random.nextInteger(0, 400) });
  },
  function dropEveryConnection({ random, account }) {
    const skipCount = random.nextInteger(3, 50);
    account.server.addFault({ command: /./, skipCount, times: Infinity, after: { type: 'drop' } });
  },
  function refuseCommand(simulation) {
    addServerFault(simulation, { type: 'no', text: 'Refused' });
  },
  function failWrite(simulation) {
    addWriteFault(simulation, 'failed');
  },
  function truncateWrite(simulation) {
    addWriteFault(simulation, 'truncated');
  },
  function crashAtWriteStep({ random, simulator }) {
    simulator.crashAfterSteps(random.nextInteger(0, 40));
  },
  function crashAtCommand(simulation) {
    addServerFault(simulation, () => simulation.simulator.crashAfterSteps(0));
  },
  function cancelRun(simulation) {
    addServerFault(simulation, () => simulation.archive.runs.cancelActiveRun());
  },
  function changeUidValidity(simulation) {
    addServerFault(simulation, () => simulation.account.changeUidValidity(), 'before');
  },
  function deliverMessage(simulation) {
    addServerFault(simulation, () => simulation.account.deliverMessage());
  },
  function flagMessage({ random, account }) {
    // No client can see a flag that is set between its last SEARCH and a plain EXPUNGE.
    const command = random.pickItem(['EXAMINE', 'SELECT', 'UID STORE', 'UID EXPUNGE']);
    account.server.addFault({ command, before: () => account.flagNewMessage() });
  },
];

/** Schedules one to five faults for the next run. */
export function addFaults(simulation) {
  const { random } = simulation;
  for (let count = random.nextInteger(1, 5); count > 0; count -= 1) {
    random.pickItem(FAULTS)(simulation);
  }
}
