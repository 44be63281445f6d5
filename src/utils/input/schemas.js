import * as yup from 'yup';
import { CAR_CATEGORIES, FUEL_GRADES } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { KEY_NAMES } from '@/config/providers';
import { plainText } from './typedText';
import { readTypedNumber } from './typedNumber';

const LONGEST_NUMBER = 40;
const LONGEST_KEY = 2000;
const LONGEST_LABEL = 40;

const readWithin = (typed, { lowest, blank }) =>
  readTypedNumber(plainText(typed) || blank || '', {
    mayBeNegative: lowest < 0,
  });

function numberProblem(typed, limits) {
  const { lowest, highest, decimals } = limits;
  if (typed.length > LONGEST_NUMBER) {
    return 'That is too long';
  }
  const read = readWithin(typed, limits);
  if (read.problem) {
    return read.problem;
  }
  if (read.value < lowest || read.value > highest) {
    return `${read.value} is too ${read.value < lowest ? 'low' : 'high'}`;
  }
  return read.decimals > decimals
    ? `That has more than ${decimals} decimal places`
    : null;
}

/** Takes text and gives a number. A refusal names the cause, then the range. */
const typedNumber = (limits, advice) =>
  yup
    .mixed()
    .transform(
      typed =>
        readWithin(String(typed).slice(0, LONGEST_NUMBER), limits).value ?? NaN,
    )
    .test((_value, { originalValue, createError }) => {
      const problem = numberProblem(String(originalValue ?? ''), limits);
      return (
        problem === null ||
        createError({ message: () => `${problem}. ${advice}` })
      );
    });

export const kwhPrice = typedNumber(
  { lowest: 0, highest: 2, decimals: 6 },
  'Enter dollars per kWh from 0 to 2, such as 0.15 for 15¢.',
);

export const monthlyAmount = typedNumber(
  { lowest: -500, highest: 500, decimals: 2, blank: '0' },
  'Enter dollars a month from −500 to 500, such as 25.',
).default(0);

// A pasted key may carry spaces, line ends, quotes or the header's own words.
const pastedKey = name =>
  yup
    .string()
    .default('')
    .transform(text =>
      text
        .replace(/[\u200B-\u200D\u2060\uFEFF"'“”‘’]/g, '')
        .replace(/^\s*(authorization:\s*)?bearer\s+/i, '')
        .replace(/\s/g, ''),
    )
    .max(
      LONGEST_KEY,
      `That is too long for the ${KEY_NAMES[name]}: over ${LONGEST_KEY} characters.`,
    )
    .matches(
      /^[!-~]*$/,
      `The ${KEY_NAMES[name]} has a character that no key has. Copy it again.`,
    );

/** The context says whether the token may be left out. */
export const keysSchema = yup.object({
  vehicleToken: pastedKey('vehicleToken').test(
    'present',
    'Enter your Tessie token.',
    (token, { options }) => Boolean(token || options.context.tokenOptional),
  ),
  fuelKey: pastedKey('fuelKey'),
});

export const overrideSchema = yup.object({
  usd: typedNumber(
    { lowest: 0, highest: 10000, decimals: 2 },
    'Enter dollars from 0 to 10000, such as 12.50.',
  ),
});

export const priceSchema = yup.object({ usdPerKwh: kwhPrice });

const typedLabel = yup
  .string()
  .transform(plainText)
  .max(
    LONGEST_LABEL,
    `That is too long. Use up to ${LONGEST_LABEL} characters.`,
  );

export const placeNameSchema = yup.object({ name: typedLabel });

export const carSchema = yup.object({
  category: yup.string().required().oneOf(Object.keys(CAR_CATEGORIES)),
  label: typedLabel.required('Give the car a label.'),
  mpg: typedNumber(
    { lowest: 1, highest: 150, decimals: 2 },
    'Enter MPG from 1 to 150.',
  ),
});

const choice = (name, choices) =>
  yup
    .string()
    .trim()
    .oneOf(choices, `The ${name} must be one of ${choices.join(', ')}.`);

export const settingsSchema = yup
  .object({
    fuelRegion: choice('region', Object.keys(FUEL_REGIONS))
      .uppercase()
      .nullable(),
    fuelGrade: choice('grade', Object.keys(FUEL_GRADES)).lowercase(),
    units: choice('unit', ['mi', 'km']),
  })
  .exact('There is no such preference: ${properties}.');
