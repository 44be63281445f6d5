import { nameOf } from './values';

const PARTS_WITH_A_STREET = 4;

/**
 * The town in "street, town, state ZIP, country", counted from the end since a
 * street can hold commas. A shorter form may put a street there, so it has none.
 */
export function townOf(address) {
  const parts = typeof address === 'string' ? address.split(',') : [];
  const town = parts.length >= PARTS_WITH_A_STREET ? parts.at(-3) : null;
  return /\d/.test(town) ? null : nameOf(town);
}
