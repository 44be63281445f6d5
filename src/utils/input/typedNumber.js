import { plainText } from './typedText';

const UNITS = /us\$|usd|\$|(\/|per)\s*(kwh|month|mo)$|mpg$/g;
const CENTS = /\s*(¢|c|cents?)$/;

const PLAIN = /^(\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA = /^\d*,\d*$/;
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}([,. '’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,](\d*))?$/;

function readDigits(text) {
  if (AMBIGUOUS.test(text)) {
    return {
      problem: `“${text}” could mean ${text.replace(',', '')} or ${text.replace(',', '.')}`,
    };
  }
  if (PLAIN.test(text) || (DECIMAL_COMMA.test(text) && text !== ',')) {
    return { digits: text.replace(',', '.') };
  }
  const grouped = GROUPED.exec(text);
  if (!grouped) {
    return { problem: 'That is not a number' };
  }
  const [, separator, fraction = ''] = grouped;
  return {
    digits: `${text.split(separator).join('').split(/[.,]/)[0]}.${fraction}`,
  };
}

/**
 * Reads a number as people type or paste it: with a decimal comma, grouping,
 * spaces or a unit. Gives `{ value, decimals }`, or `{ problem }` with the cause.
 */
export function readTypedNumber(typed, { mayBeNegative = false } = {}) {
  const signed = plainText(typed.normalize('NFKC'))
    .toLowerCase()
    .replace(UNITS, '')
    .trim()
    .replace(/^\+/, '');
  const text = signed.replace(/^[-−–]\s*|^\((.*)\)$/, '$1');
  if (signed === '') {
    return { problem: 'This is empty' };
  }
  if (text !== signed && !mayBeNegative) {
    return { problem: 'It cannot be negative' };
  }
  const { digits, problem } = readDigits(text.replace(CENTS, ''));
  if (problem) {
    return { problem };
  }
  const shift = CENTS.test(text) ? 2 : 0;
  const size = Number(`0${digits}e-${shift}`);
  const value = text === signed ? size : 0 - size;
  const decimals =
    (digits.split('.')[1] ?? '').replace(/0+$/, '').length + shift;
  return { value, decimals };
}
