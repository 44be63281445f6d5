import { MASK } from '@/config/labels';
import { nameOf } from './values';

const PARTS_WITH_A_STREET = 4;

const STREET_WORDS =
  `street st avenue ave av road rd drive dr lane ln court ct boulevard blvd way place pl
  circle cir terrace ter trail trl parkway pkwy highway hwy freeway expressway turnpike pike route loop
  alley crescent square plaza cove path row run walk broadway calle camino avenida paseo via rue`.split(
    /\s+/,
  );
const STREET = new RegExp(`\\b(${STREET_WORDS.join('|')})\\b|stra(ss|ß)e`, 'i');
// "St. Louis" is a town, and "Main St" is not.
const namesAStreet = text =>
  STREET.test(text.replace(/\bst\.? (?=\w{3})/i, ''));

const TOWN_LIKE_A_STREET = /^\D+ (Way|Place|Cove|Square|Terrace)$/;

// A short number before several words, as in "24 Hour Fitness", needs a street's word too.
const HOUSE_NUMBER =
  /^\W*([NSEW]?\d{3}\S*,? \S|\d+[a-z]?,? ([NSEW]{1,2}\.? )?[^\s,]+(,|$))/i;

const isStreetAddress = text =>
  HOUSE_NUMBER.test(text) || (/\d/.test(text) && STREET.test(text));

export const unlessStreet = town =>
  /\d/.test(town) || namesAStreet(town) ? null : town;

/**
 * The town in "street, town, state ZIP, country", counted from the end since a
 * street can hold commas. Other forms may put a street there, so they have none.
 */
export function townOf(address) {
  const parts = typeof address === 'string' ? address.split(',') : [];
  const town =
    parts.length >= PARTS_WITH_A_STREET ? nameOf(parts.at(-3)) : null;
  const followsStreet = town && isStreetAddress(parts.at(-4).trim());
  return followsStreet && TOWN_LIKE_A_STREET.test(town)
    ? town
    : town && unlessStreet(town);
}

// So few values that one tells neighbours apart, and cannot be turned back into an address.
const MASKS = 65521;

/** A saved location as it is stored. A street address becomes a number, which still joins its sessions. */
export const maskedIfAddress = label =>
  label && isStreetAddress(label)
    ? MASK +
      [...label].reduce(
        (mask, letter) => (mask * 257 + letter.codePointAt(0)) % MASKS,
        0,
      )
    : label;
