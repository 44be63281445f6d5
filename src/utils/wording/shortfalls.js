import { date } from './format';

/** What a figure lacks, to stand beside it, or null. */
export function coverageNote({ complete, throughDay }) {
  if (!complete) {
    return 'not fully read';
  }
  return throughDay ? `through ${date(throughDay)}` : null;
}
