import { plainText } from './typedText';

const NAMED = { noon: '12:00', midday: '12:00', midnight: '0:00' };
const TIME =
  /^(\d{1,2})(?:[:.,h ]?(\d\d)(?::00)?|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/**
 * Reads a time of day as people type it: 11pm, 11:00 PM, 23:00. Gives
 * `{ minute }` after midnight, or `{ problem }` with the cause.
 */
export function readTypedTime(typed) {
  const text = plainText(typed.normalize('NFKC')).toLowerCase();
  if (text === '') {
    return { problem: 'This is empty' };
  }
  const [, hours, minutes = '0', half] = TIME.exec(NAMED[text] ?? text) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  const isTime = half ? hour >= 1 && hour <= 12 : hour * 60 + minute <= 24 * 60;
  if (!isTime || minute > 59) {
    return { problem: 'That is not a time' };
  }
  if (/^([1-9]|1[0-2])$/.test(text)) {
    return { problem: `“${text}” could mean ${text} AM or ${text} PM` };
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
  return { minute: hourOfDay * 60 + minute };
}
