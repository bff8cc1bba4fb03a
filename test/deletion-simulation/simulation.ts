import { Random } from '../../dev/sample-mail/random';
import { closeArchive } from '../../src/core/archive/archive';
import { startServerDeletion } from '../../src/core/archive/server-deletion/start-server-deletion';
import { startSync } from '../../src/core/archive/sync/start-sync';
import { CrashSimulator } from '../crash-simulator';
import { createInProcessTls } from '../imap-server/in-process-tls';
import { createManualClock } from '../manual-clock';
import { enableDeletion, runServerDeletion } from '../server-deletion';
import { addTestAccount, runSync, saveTestSelection } from '../test-account';
import { createTestPorts, listMessages, openTestArchive } from '../test-archive';
import { addFaults } from './add-faults';
import { SimulatedAccount, toContent } from './simulated-account';

const MAX_CLEAN_RUN_COUNT = 10;

/** Names each message by its body, which is unique. */
const getMessageNames = (contents) =>
  [...contents].map((content) => /Message \d+/.exec(content)?.[0]);

/** One phone and one account. The seed decides the mail, the faults and the restarts. */
class Simulation {
  /** The fault of the next run's nth file write. */
  writeFaults = new Map();
  writeCount = 0;

  constructor(profileName, seed) {
    this.random = new Random(seed);
    this.account = new SimulatedAccount(profileName, this.random);
    const tls = createInProcessTls(this.account.server);
    this.simulator = new CrashSimulator(createTestPorts({ tls, clock: createManualClock() }));
    /** Otherwise the mail is archived first and Free up space deletes it. */
    this.deletesAfterArchiving = this.random.nextBoolean(0.75);
  }

  async startApp() {
    const { ports } = this.simulator;
    const writeFile = (path, bytes) => {
      const fault = this.writeFaults.get(this.writeCount++);
      if (fault === 'failed') return Promise.reject(new Error('ENOSPC'));
      return ports.fileSystem.writeFile(path, fault === 'truncated' ? bytes.slice(0, -9) : bytes);
    };
    const fileSystem = { ...ports.fileSystem, writeFile };
    this.archive = await openTestArchive({ ports: { ...ports, fileSystem } });
  }

  async addAccount() {
    const { archive, account } = this;
    this.archiveAccount = await addTestAccount(archive);
    const selection = { selectedPaths: [account.excludedMailbox] };
    await (this.deletesAfterArchiving
      ? enableDeletion({ archive, account: this.archiveAccount, user: account.user }, selection)
      : saveTestSelection(archive, this.archiveAccount, selection));
  }

  async executeFaultyRun(kind) {
    const { archive, archiveAccount, random, simulator } = this;
    const messageIds = (await listMessages(archive)).map(({ id }) => id);
    this.writeCount = 0;
    addFaults(this);
    const { completion } =
      kind === 'sync'
        ? startSync(archive, [archiveAccount])
        : startServerDeletion(archive, archiveAccount, messageIds);
    const { errorCode, error } = await completion;
    if (errorCode === 'unexpected' && !simulator.hasCrashed) throw error;

    this.account.server.clearFaults();
    this.writeFaults.clear();
    if (simulator.hasCrashed || random.nextBoolean(0.3)) await this.restartApp();
    else simulator.crashAfterSteps(Infinity);
  }

  /** Loses all, some or none of what was not fsynced. */
  async restartApp(lossProbability = this.random.pickItem([1, 0.5, 0])) {
    await this.simulator.restartAfterPowerLoss(() => this.random.nextBoolean(lossProbability));
    await this.startApp();
  }

  async readIntactContents() {
    const { archive } = this;
    const files = (await listMessages(archive)).map((message) => archive.files.readFile(message));
    const results = await Promise.allSettled(files);
    return results.flatMap(({ value }) => (value ? toContent(value) : []));
  }

  async expectNothingLost() {
    const { deliveredContents, excludedContents, excludedMailbox, user } = this.account;
    const keptContents = [
      ...this.account.listServerContents(),
      ...(await this.readIntactContents()),
    ];
    const lostContents = [...deliveredContents].filter(
      (content) => !keptContents.includes(content),
    );
    expect({ lost: getMessageNames(lostContents) }).toEqual({ lost: [] });
    expect(
      getMessageNames(this.account.listServerContents([user.getMailbox(excludedMailbox)])),
    ).toEqual(expect.arrayContaining(getMessageNames(excludedContents)));
  }

  /** Several, because Yahoo shows older mail only after newer mail has gone. */
  async repeatCleanRuns(executeRun) {
    for (let runCount = 0; runCount < MAX_CLEAN_RUN_COUNT; runCount += 1) {
      const { errorCode, fetchedCount, removedCount } = await executeRun();
      expect({ errorCode }).toEqual({ errorCode: null });
      if (fetchedCount + removedCount === 0) return;
    }
    throw new Error(`${MAX_CLEAN_RUN_COUNT} clean runs did not converge`);
  }

  listRemainingContents() {
    const { excludedContents, hasChangedUidValidity, isGmail, excludedMailbox, user } =
      this.account;
    // A UIDVALIDITY change discards the record of what was moved to Trash, which Gmail empties.
    const mailboxes = user.mailboxes.filter(
      ({ name }) => !(isGmail && hasChangedUidValidity && name === excludedMailbox),
    );
    return this.account
      .listServerContents(mailboxes)
      .filter((content) => !excludedContents.has(content));
  }

  async expectCompletion() {
    const { archive, archiveAccount, account } = this;
    const syncAccount = () => runSync(archive, archiveAccount);
    await this.repeatCleanRuns(syncAccount);
    // What a later run meets as a duplicate was archived earlier, and is left to Free up space.
    if (this.deletesAfterArchiving && !account.hasChangedUidValidity) {
      const remaining = this.listRemainingContents().filter(
        (content) => !account.duplicatedContents.has(content),
      );
      expect({ remainingAfterSync: getMessageNames(remaining) }).toEqual({
        remainingAfterSync: [],
      });
    }
    await this.repeatCleanRuns(async () => {
      await syncAccount();
      return runServerDeletion(archive, archiveAccount);
    });
    expect({ remaining: getMessageNames(this.listRemainingContents()) }).toEqual({ remaining: [] });
  }
}

/** Checks that no schedule of faults loses mail, and that clean runs then finish the deletion. */
async function simulateSchedule(profileName, seed) {
  const simulation = new Simulation(profileName, seed);
  try {
    await simulation.startApp();
    await simulation.addAccount();
    const { random, deletesAfterArchiving } = simulation;
    for (let index = 0, runCount = random.nextInteger(2, 4); index < runCount; index += 1) {
      const isSync = index === 0 || random.nextBoolean(deletesAfterArchiving ? 0.85 : 0.3);
      await simulation.executeFaultyRun(isSync ? 'sync' : 'serverDeletion');
      await simulation.expectNothingLost();
      if (random.nextBoolean(0.5)) simulation.account.deliverMessage();
    }
    await simulation.expectCompletion();
    await simulation.restartApp(1);
    await simulation.expectNothingLost();
    await closeArchive(simulation.archive);
  } catch (error) {
    error.message = `profileName ${profileName}, seed ${seed}: ${error.message}`;
    throw error;
  }
}

/** Runs the schedules `firstSeed` to `firstSeed + scheduleCount - 1`. */
export async function simulateSchedules(profileName, firstSeed, scheduleCount) {
  for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed += 1) {
    await simulateSchedule(profileName, seed);
  }
}
