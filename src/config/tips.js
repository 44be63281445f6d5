import { DAY } from './constants';

/** The consumable products to create in both stores, cheapest first. */
export const TIP_IDS = ['tip.small', 'tip.medium', 'tip.large', 'tip.generous'];

/**
 * How long the store is asked about a tip that it does not list. Apple lists
 * nothing while a parent or a bank decides, and says nothing if they refuse.
 */
export const TIP_WATCH = 3 * DAY;

export const TIP_THANKS = 'Thank you for your support!';
