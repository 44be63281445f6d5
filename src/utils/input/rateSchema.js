import * as yup from 'yup';
import { ALL_MONTHS, MAX_RATE_WINDOWS, WINDOW_DAYS } from '@/config/constants';
import { timeOfDay } from '../wording/rates';
import { kwhPrice, monthlyAmount } from './schemas';
import { readTypedTime } from './typedTime';

const LONGEST_TIME = 40;

const readTime = typed =>
  readTypedTime(String(typed ?? '').slice(0, LONGEST_TIME));

const typedTime = yup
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
  fromMinute: typedTime,
  toMinute: typedTime,
  days: yup.string().oneOf(Object.keys(WINDOW_DAYS)).default('all'),
  months: yup
    .array(yup.number().oneOf(ALL_MONTHS))
    .min(1, 'Choose at least one month.')
    .default(ALL_MONTHS),
});

/** Takes what was typed and gives a Rate. */
export const rateSchema = yup.object({
  usdPerKwh: kwhPrice,
  usdPerMonth: monthlyAmount,
  firstDay: yup.string().nullable().default(null),
  windows: yup
    .array(windowSchema)
    .max(MAX_RATE_WINDOWS, `A rate has up to ${MAX_RATE_WINDOWS} time windows.`)
    .default([]),
});

/** A Rate, or part of one, as the editor's fields hold it. */
export const asTyped = ({
  usdPerKwh = '',
  usdPerMonth,
  firstDay,
  windows = [],
}) => ({
  usdPerKwh: String(usdPerKwh),
  usdPerMonth: String(usdPerMonth || ''),
  firstDay,
  windows: windows.map(each => ({
    ...each,
    usdPerKwh: String(each.usdPerKwh),
    fromMinute: timeOfDay(each.fromMinute),
    toMinute: timeOfDay(each.toMinute),
  })),
});

const FIELDS = Object.keys({ ...rateSchema.fields, ...windowSchema.fields });

/** Throws unless the editor would take a stored rate, and save it as it is. */
export function checkStoredRate(rate) {
  const saved = rateSchema.validateSync(asTyped(rate));
  if (JSON.stringify(saved, FIELDS) !== JSON.stringify(rate, FIELDS)) {
    throw new TypeError('A rate holds what could not have been typed.');
  }
}
