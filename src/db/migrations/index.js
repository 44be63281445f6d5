import firstFormat from './001-first-format';
import secondFormat from './002';
import thirdFormat from './003';

// A migration's place in this list is its format number. Released ones never change.
export default [firstFormat, secondFormat, thirdFormat];
