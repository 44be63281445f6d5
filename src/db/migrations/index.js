import firstFormat from './001-first-format';

// A migration's place in this list is its format number. Released ones never change.
export default [firstFormat];
