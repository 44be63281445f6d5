import * as yup from 'yup';
import { ALL_MONTHS, MAX_RATE_WINDOWS, WINDOW_DAYS } from '@/config/constants';
import { kwhPrice } from './schemas';
import { readTypedTime } from './typedTime';

const LONGEST_TIME = 40;

const readTime = typed =>
  readTypedTime(String(typed ?? '').slice(0, LONGEST_TIME));

const timeOfDay = yup
  .mixed()
  .transform(typed => readTime(typed).minute ?? NaN)
  .test((_minute, { originalValue, createError }) => {
    const { problem } = readTime(originalValue);
    return (
      !problem ||
      createError({
        message: () => `${problem}. Enter a time such as 11pm or 23:00.`,
      })
    );
  });

export const windowSchema = yup.object({
  usdPerKwh: kwhPrice,
  fromMinute: timeOfDay,
  toMinute: timeOfDay,
  days: yup.string().oneOf(Object.keys(WINDOW_DAYS)).default('all'),
  months: yup.array().min(1, 'Choose at least one month.').default(ALL_MONTHS),
});

/** Takes what was typed and gives a Rate. */
export const rateSchema = yup.object({
  usdPerKwh: kwhPrice,
  firstDay: yup.string().nullable().default(null),
  windows: yup
    .array(windowSchema)
    .max(MAX_RATE_WINDOWS, `A rate has up to ${MAX_RATE_WINDOWS} time windows.`)
    .default([]),
});
