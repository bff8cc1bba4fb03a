import { PROFILE_FACTORIES } from '../deletion-simulation/simulated-account';
import { simulateSchedules } from '../deletion-simulation/simulation';

const SCHEDULES_PER_TEST = 50;
const FIRST_SEEDS = [0, 50, 100, 150, 200];

describe.each(Object.keys(PROFILE_FACTORIES))(
  'fault schedules on the %s profile',
  (profileName) => {
    it.each(FIRST_SEEDS)(
      `loses no mail in ${SCHEDULES_PER_TEST} schedules from seed %i`,
      (firstSeed) => simulateSchedules(profileName, firstSeed, SCHEDULES_PER_TEST),
    );
  },
);
