import { PROFILE_FACTORIES } from './simulated-account';
import { simulateSchedules } from './simulation';

const SCHEDULE_COUNT = 6;
const TIMEOUT_MS = 60_000;

it.each(Object.keys(PROFILE_FACTORIES))(
  `loses no mail in ${SCHEDULE_COUNT} fault schedules on the %s profile`,
  (profileName) => simulateSchedules(profileName, 0, SCHEDULE_COUNT),
  TIMEOUT_MS,
);
