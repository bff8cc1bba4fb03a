import Joi from 'joi';

import { getDayStartTime, toDay, type DateRange } from '../date-range';

const daySchema = Joi.string()
  .custom((day: string, helpers) =>
    toDay(getDayStartTime(day)) === day ? day : helpers.message({ custom: 'Enter a valid date.' }),
  )
  .allow(null)
  .required();

/** Spread into the schema of any input that has a date range. */
export const DATE_RANGE_KEYS = {
  fromDay: daySchema,
  toDay: daySchema.custom((day: string, helpers) => {
    const [{ fromDay }] = helpers.state.ancestors as [DateRange];
    return fromDay !== null && fromDay > day
      ? helpers.message({ custom: 'The From date must not be later than the To date.' })
      : day;
  }),
};
