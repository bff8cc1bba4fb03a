import { CrashSimulator } from '../../../test/crash-simulator';
import { createVaultPorts } from '../../../test/test-session';
import { Lockout } from './lockout';

const acceptPassword = () => Promise.resolve('key');
const rejectPassword = () => Promise.reject(new Error('incorrect'));

let simulator;
let clock;
let lockout;

async function loadLockout(ports) {
  lockout = new Lockout(ports);
  await lockout.load();
}

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(lockout.attemptPassword(rejectPassword)).rejects.toThrow('incorrect');
  }
}

beforeEach(async () => {
  simulator = new CrashSimulator(createVaultPorts());
  clock = simulator.ports.clock;
  await loadLockout(simulator.ports);
});

it('allows the fifth attempt', async () => {
  await failAttempts(4);

  expect(await lockout.attemptPassword(acceptPassword)).toBe('key');
});

it('refuses the correct password until 30 s after the fifth failure', async () => {
  await failAttempts(5);

  clock.advanceTime(29_999);
  await expect(lockout.attemptPassword(acceptPassword)).rejects.toMatchObject({
    code: 'lockedOut',
  });
  clock.advanceTime(1);
  expect(await lockout.attemptPassword(acceptPassword)).toBe('key');
});

it('locks out again after five more failures', async () => {
  await failAttempts(5);
  clock.advanceTime(30_000);

  await failAttempts(5);

  expect(lockout.getRemainingSeconds()).toBe(30);
});

it('counts from zero after a success', async () => {
  await failAttempts(4);
  await lockout.attemptPassword(acceptPassword);

  await loadLockout(await simulator.restartProcess());
  await failAttempts(4);

  expect(lockout.getRemainingSeconds()).toBe(0);
});

it('counts an attempt during which the power was cut', async () => {
  await failAttempts(4);
  await new Promise((onCheckStarted) => {
    void lockout.attemptPassword(() => new Promise(onCheckStarted));
  });

  await loadLockout(await simulator.restartAfterPowerLoss());

  expect(lockout.getRemainingSeconds()).toBe(30);
});

it.each([
  ['forward', 1e10],
  ['back', -1e10],
])('lasts 30 s after a restart with the clock set %s', async (_direction, offsetMs) => {
  await failAttempts(5);
  const changedClock = { ...clock, getTime: () => clock.getTime() + offsetMs };

  await loadLockout({ ...(await simulator.restartProcess()), clock: changedClock });

  clock.advanceTime(29_000);
  expect(lockout.getRemainingSeconds()).toBe(1);
  clock.advanceTime(1_000);
  expect(lockout.getRemainingSeconds()).toBe(0);
});

describe('when the disk is full', () => {
  beforeEach(() => {
    jest.spyOn(simulator.ports.fileSystem, 'appendFile').mockRejectedValue(new Error('ENOSPC'));
  });

  it('accepts the correct password', async () => {
    expect(await lockout.attemptPassword(acceptPassword)).toBe('key');
  });

  it('still locks out', async () => {
    await failAttempts(5);

    expect(lockout.getRemainingSeconds()).toBe(30);
  });
});
