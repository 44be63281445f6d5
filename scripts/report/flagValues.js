import dayjs from 'dayjs';
import { PERIODS } from '@/config/constants';
import { windowSchema } from '@/utils/input/rateSchema';
import {
  monthlyAmount,
  priceSchema,
  settingsSchema,
} from '@/utils/input/schemas';

// Each reader takes a flag's text, and gives its value or throws the cause.

const WINDOW = /^(.+?)(?:[-–—]|\bto\b)(.+?)=(.*)$/s;

export const oneOf = (choices, problem) => typed => {
  const choice = choices.find(
    name => name.toLowerCase() === typed.trim().toLowerCase(),
  );
  if (!choice) {
    throw new Error(problem);
  }
  return choice;
};

export const readPeriod = oneOf(
  Object.keys(PERIODS),
  'The period must be 3M, 1Y or forever.',
);

// Dates roll over, so February 30 would otherwise pass as a day in March.
const isDay = text =>
  /^20\d\d-\d\d-\d\d$/.test(text) && dayjs(text).format('YYYY-MM-DD') === text;

export function readDay(typed) {
  if (!isDay(typed.trim())) {
    throw new Error(
      'The day must be YYYY-MM-DD, from 2000 to 2099, such as 2026-11-12.',
    );
  }
  return typed.trim();
}

export function readInstant(typed) {
  const text = typed.trim();
  if (!isDay(text.split(/[T ]/)[0]) || Number.isNaN(Date.parse(text))) {
    throw new Error(
      'The time must be ISO 8601, such as 2026-06-30T08:00:00-07:00.',
    );
  }
  return dayjs(text).valueOf();
}

export const readPrice = usdPerKwh =>
  priceSchema.validateSync({ usdPerKwh }).usdPerKwh;

const isAutomatic = typed => /^\s*auto(matic)?\s*$/i.test(typed);

export const readDefaultPrice = typed =>
  isAutomatic(typed) ? null : readPrice(typed);

export const readMonthly = typed => monthlyAmount.validateSync(typed);

export const readRegion = typed =>
  settingsSchema.validateSync({
    fuelRegion: isAutomatic(typed) ? null : typed,
  });

export const readGrade = fuelGrade =>
  settingsSchema.validateSync({ fuelGrade });

export function readWindow(typed) {
  const [, fromMinute, toMinute, usdPerKwh] = WINDOW.exec(typed) ?? [];
  if (usdPerKwh === undefined) {
    throw new Error('Give hours and their price, such as 23:00-07:00=0.12.');
  }
  return windowSchema.validateSync({ fromMinute, toMinute, usdPerKwh });
}
